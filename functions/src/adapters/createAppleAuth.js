const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

/** Returns a client of the Sign in with Apple REST API, or null when a setting is missing. */
export function createAppleAuth(settings, baseUrl = APPLE_ORIGIN) {
  const { APPLE_SERVICES_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_SERVICES_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
    return null;
  }

  async function createClientSecret() {
    const { importPKCS8, SignJWT } = await import('jose');
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuer(APPLE_TEAM_ID)
      .setSubject(APPLE_SERVICES_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY.trim(), 'ES256'));
  }

  async function postForm(path, fields) {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: APPLE_SERVICES_ID,
        client_secret: await createClientSecret(),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`Apple ${path} returned HTTP ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  return {
    /**
     * Exchanges the authorization `code`, which proves that Apple authorized the subject of
     * `idToken`. Firebase Auth verifies the token's signature when the app signs in with it.
     */
    async exchangeAuthorization({ code, idToken, redirectUri }) {
      const { decodeJwt } = await import('jose');
      const { sub, nonce } = decodeJwt(idToken);
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const tokens = await response.json();
      if (decodeJwt(tokens.id_token).sub !== sub) {
        throw new Error('code and id_token belong to different Apple subjects');
      }
      return { subject: sub, hashedNonce: nonce, refreshToken: tokens.refresh_token };
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
