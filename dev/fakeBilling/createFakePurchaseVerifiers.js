export function createFakePurchaseVerifiers() {
  return null;
}
