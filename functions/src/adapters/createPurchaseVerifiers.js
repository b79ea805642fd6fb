export function createPurchaseVerifiers() {
  return null;
}
