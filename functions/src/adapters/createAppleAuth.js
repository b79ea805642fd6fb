export function createAppleAuth() {
  return null;
}
