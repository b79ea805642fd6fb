export function createBillingGateway() {
  return null;
}
