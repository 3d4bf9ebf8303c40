import { apiClient } from './client';

/** Rejects with the code `under_age` after the server has erased the account. */
export async function checkAge(birthDate) {
  await apiClient.post('/players/age-check', birthDate);
}

/** Rejects with the field errors that `createPlayer` would give, such as a taken gamer tag. */
export async function checkProfile(profile) {
  await apiClient.post('/players/check', profile);
}

/** Resolves to the body of `GET /me`. */
export async function createPlayer(body) {
  const { data } = await apiClient.post('/players', body);
  return data;
}
