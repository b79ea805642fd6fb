export function createFakePushGateway() {
  return null;
}
