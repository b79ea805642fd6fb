export function createTestBillingGateway() {
  return {};
}
