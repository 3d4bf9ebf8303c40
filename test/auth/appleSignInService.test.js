import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';

import { appleSignIn } from '../../services/device/appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest('hex'),
    randomUUID: crypto.randomUUID,
  };
});

const buildError = (code) => Object.assign(new Error(code), { code });

it("gives Apple the nonce's digest and returns the nonce", async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `token:${nonce}` }));

  const { identityToken, nonce } = await appleSignIn.requestCredential();

  expect(identityToken).toBe(`token:${createHash('sha256').update(nonce).digest('hex')}`);
});

it('returns the authorization code', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

  expect((await appleSignIn.requestCredential()).authorizationCode).toBe('code');
});

it('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue(buildError('ERR_REQUEST_CANCELED'));

  await expect(appleSignIn.requestCredential()).resolves.toBeNull();
});

it('rejects on any other failure', async () => {
  signInAsync.mockRejectedValue(buildError('ERR_REQUEST_FAILED'));

  await expect(appleSignIn.requestCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
});
