export function createAppleSignIn() {
  return null;
}
