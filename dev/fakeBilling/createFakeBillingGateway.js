export function createFakeBillingGateway() {
  return null;
}
