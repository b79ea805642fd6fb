export function createMediaStore() {
  return null;
}
