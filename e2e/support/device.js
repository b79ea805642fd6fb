/** Changes the simulated phone. With a `position`, it resolves after the alert check, if any. */
export function updateDevice(page, changes) {
  return page.evaluate((values) => window.setwardDev.fakeDevice.updateState(values), changes);
}

export function waitForBackgroundTask(page) {
  return page.waitForFunction(() => window.setwardDev.fakeDevice.getState().isTaskRunning);
}
