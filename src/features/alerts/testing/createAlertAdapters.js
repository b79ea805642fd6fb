export function createAlertAdapters() {
  return {};
}
