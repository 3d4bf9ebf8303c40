import { apiClient } from './client';

export async function requestSignInCode(email) {
  await apiClient.post('/auth/code/request', { email });
}

/** @returns {Promise<{ token: string, user: object }>} */
export async function verifySignInCode({ email, code }) {
  const { data } = await apiClient.post('/auth/code/verify', { email, code });
  return data;
}

/** @returns {Promise<{ token: string, user: object }>} */
export async function verifyAppleToken({ identityToken, authorizationCode, nonce }) {
  const { data } = await apiClient.post('/auth/apple', {
    identity_token: identityToken,
    authorization_code: authorizationCode,
    nonce,
  });
  return data;
}
