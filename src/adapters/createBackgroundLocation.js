export function createBackgroundLocation() {
  return null;
}
