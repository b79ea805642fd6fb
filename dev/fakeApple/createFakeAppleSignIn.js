export function createFakeAppleSignIn() {
  return null;
}
