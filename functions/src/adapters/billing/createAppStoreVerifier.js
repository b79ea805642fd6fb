import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { createInvalidPurchaseError, createStoreUnavailableError } from './storeErrors.js';

// A sandbox notification has no app id, which the production verifier checks first.
const SANDBOX_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

function createEnvironment(settings, name, apiUrl, { isOcspEnabled, timeoutMs }) {
  // The library's own request has no timeout.
  class ApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      const signal = AbortSignal.timeout(timeoutMs);
      return fetch(`${apiUrl}${path}?${query}`, { method, body, headers, signal });
    }
  }
  return {
    client: new ApiClient(
      settings.APP_STORE_PRIVATE_KEY,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_ID,
      name,
    ),
    verifier: new SignedDataVerifier(
      settings.APP_STORE_ROOT_CERTIFICATES.map((text) => Buffer.from(text, 'base64')),
      isOcspEnabled,
      name,
      settings.APP_ID,
      settings.APP_STORE_APP_ID,
    ),
  };
}

async function fetchSubscription({ client, verifier }, storeId) {
  const { data: groups } = await client.getAllSubscriptionStatuses(storeId);
  const { status, signedTransactionInfo, signedRenewalInfo } = groups
    .flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === storeId);
  const [transaction, renewal] = await Promise.all([
    verifier.verifyAndDecodeTransaction(signedTransactionInfo),
    verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
  ]);
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  return {
    platform: 'ios',
    storeId,
    state: status === Status.ACTIVE || isInGracePeriod ? 'active' : 'inactive',
    expiresAtMs: isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
    isRenewing: renewal.autoRenewStatus === AutoRenewStatus.ON,
    isTest: transaction.environment === Environment.SANDBOX,
    accountToken: transaction.appAccountToken?.toLowerCase(),
  };
}

function toStoreError(error) {
  if (!(error instanceof VerificationException)) {
    return createStoreUnavailableError(
      `App Store request failed: ${error.httpStatusCode ?? error.message}`,
    );
  }
  const message = `App Store verification status ${VerificationStatus[error.status]}`;
  return error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? createStoreUnavailableError(message)
    : createInvalidPurchaseError(message);
}

export function createAppStoreVerifier(settings, { productionUrl, sandboxUrl, ...options }) {
  const production = createEnvironment(settings, Environment.PRODUCTION, productionUrl, options);
  const sandbox = createEnvironment(settings, Environment.SANDBOX, sandboxUrl, options);

  /** `decodeTransaction(verifier)` gives the transaction. Resolves to null for another product. */
  async function findSubscription(decodeTransaction, environment = production) {
    try {
      const transaction = await decodeTransaction(environment.verifier);
      return transaction?.productId === settings.PREMIUM_PRODUCT_ID
        ? await fetchSubscription(environment, transaction.originalTransactionId)
        : null;
    } catch (error) {
      // App Review and TestFlight make sandbox purchases against the production server.
      if (environment === production && SANDBOX_STATUSES.includes(error.status)) {
        return findSubscription(decodeTransaction, sandbox);
      }
      throw toStoreError(error);
    }
  }

  return {
    verifyToken: (token) =>
      findSubscription((verifier) => verifier.verifyAndDecodeTransaction(token)),

    verifyNotification: ({ body }) =>
      findSubscription(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(body?.signedPayload);
        return data?.signedTransactionInfo
          ? verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)
          : null;
      }),
  };
}
