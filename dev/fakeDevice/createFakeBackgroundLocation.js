export function createFakeBackgroundLocation() {
  return null;
}
