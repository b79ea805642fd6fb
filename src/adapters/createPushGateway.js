export function createPushGateway() {
  return null;
}
