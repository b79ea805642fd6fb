const getPermission = async () => ({ granted: false });

/** Returns the adapters of a device on which nearby alerts were never turned on. */
export function createAlertAdapters() {
  return {
    backgroundLocation: { getPermission, defineTask() {}, async stopUpdates() {} },
    pushGateway: { getPermission, onReceive: () => () => {}, onOpen() {} },
  };
}
