import { openAuthSessionAsync } from 'expo-web-browser';
import { createAppleSignIn } from './createAppleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
  randomUUID: () => 'abc',
}));

const settings = { appleServicesId: 'app.setward.web', publicBaseUrl: 'https://setward.test' };
const backend = {
  callFunction: jest.fn(async () => ({ id_token: 'token', suggested_name: 'Sam' })),
};

function requestCredential(type, query) {
  jest.clearAllMocks();
  openAuthSessionAsync.mockResolvedValue({ type, url: `setward://apple-callback?${query}` });
  return createAppleSignIn({ settings, backend }).requestCredential();
}

test('returns null without appleServicesId', () => {
  expect(createAppleSignIn({ settings: {}, backend })).toBeNull();
});

test('sends the hashed nonce to Apple and returns the raw nonce for Firebase', async () => {
  const credential = await requestCredential('success', 'handle=h1&state=abc');

  const [authorizationUrl, returnUrl] = openAuthSessionAsync.mock.calls[0];
  expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toEqual({
    client_id: 'app.setward.web',
    redirect_uri: 'https://setward.test/receiveAppleCallback',
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name email',
    state: 'abc',
    nonce: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
  expect(authorizationUrl).not.toContain('+');
  expect(returnUrl).toBe('setward://apple-callback');
  expect(backend.callFunction).toHaveBeenCalledWith('redeemAppleHandle', {
    handle: 'h1',
    raw_nonce: 'abc',
  });
  expect(credential).toEqual({ idToken: 'token', rawNonce: 'abc', suggestedName: 'Sam' });
});

test.each([
  ['cancel', ''],
  ['locked', ''],
  ['success', 'error=user_cancelled_authorize&state=abc'],
])('resolves to null for result type %s with query "%s"', async (type, query) => {
  await expect(requestCredential(type, query)).resolves.toBeNull();
});

test.each(['handle=h1&state=other', 'error=server_error&state=abc'])(
  'rejects the query "%s" without redeeming a handle',
  async (query) => {
    await expect(requestCredential('success', query)).rejects.toThrow();
    expect(backend.callFunction).not.toHaveBeenCalled();
  },
);
