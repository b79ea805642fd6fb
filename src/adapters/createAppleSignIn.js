import { APPLE_RETURN_URL } from '@setward/domain/schemas/signIn';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

/** Returns null when `appleServicesId` is not set. */
export function createAppleSignIn({ settings: { appleServicesId, publicBaseUrl }, backend }) {
  if (!appleServicesId) {
    return null;
  }
  return {
    /** Resolves to `{ idToken, rawNonce, suggestedName }`, or to null when the user cancels. */
    async requestCredential() {
      const rawNonce = randomUUID();
      const request = new AuthRequest({
        clientId: appleServicesId,
        redirectUri: `${publicBaseUrl}/receiveAppleCallback`,
        responseType: 'code id_token',
        scopes: ['name', 'email'],
        state: randomUUID(),
        usePKCE: false,
        extraParams: {
          response_mode: 'form_post',
          // Apple receives the hash, and Firebase Auth checks it against the raw value.
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
        },
      });
      // Apple requires the spaces in `scope` to be encoded as %20.
      const url = (await request.makeAuthUrlAsync(APPLE_DISCOVERY)).replaceAll('+', '%20');
      // promptAsync would wait for redirectUri, but the callback function redirects to the app.
      const result = await openAuthSessionAsync(url, APPLE_RETURN_URL);
      if (result.type !== 'success') {
        return null;
      }
      // `error` is also set when the returned state differs from the request's.
      const { params, error } = request.parseReturnUrl(result.url);
      if (params.error === 'user_cancelled_authorize') {
        return null;
      }
      if (error) {
        throw error;
      }
      const reply = await backend.callFunction('redeemAppleHandle', {
        handle: params.handle,
        raw_nonce: rawNonce,
      });
      return { idToken: reply.id_token, rawNonce, suggestedName: reply.suggested_name };
    },
  };
}
