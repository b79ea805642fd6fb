import { createLocalPlayVerifier } from '../../functions/src/premium/testing/playFixtures.js';

export function createFakePurchaseVerifiers({ devServerUrl, functionsUrl }) {
  const verifier = createLocalPlayVerifier({ storeUrl: `${devServerUrl}/billing`, functionsUrl });
  return { loadVerifier: async () => verifier };
}
