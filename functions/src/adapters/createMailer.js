export function createMailer() {
  return null;
}
