import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '../stores/session';
import { resetUserStores } from '../stores/userStore';
import { setUnauthorizedHandler } from './api/client';
import { ApiError } from './api/errors';
import { renewToken, revokeToken } from './api/session';
import { clearQueryCache, CURRENT_USER_QUERY_KEY, queryClient } from './queryClient';

export const RENEWED_AT_STORAGE_KEY = 'session-renewed-at';
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** @type {import('../hooks/useServices').Services} */
let services;

async function clearUserData() {
  const { fileCache, crashReporter } = services;
  await Promise.all([
    clearQueryCache(),
    resetUserStores(),
    fileCache.clear().catch(crashReporter.reportError),
  ]);
}

function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}

/** Starts the session from the stored token, without the network. App calls it once. */
export async function restoreSession(appServices) {
  services = appServices;
  setUnauthorizedHandler(endSession);

  let token = null;
  try {
    token = await services.tokenStorage.getToken();
  } catch (error) {
    services.crashReporter.reportError(error);
  }
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut', token });
}

/** Replaces the cached `GET /me`. A changed `role` switches the navigator. */
export function setCurrentUser(user) {
  queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
}

/** Refetches `GET /me`, after a change to the user's name, score, role or status. */
export function refreshCurrentUser() {
  return queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY, exact: true });
}

async function storeToken(token) {
  await Promise.all([
    services.tokenStorage.setToken(token),
    AsyncStorage.setItem(RENEWED_AT_STORAGE_KEY, String(Date.now())),
  ]);
}

/** Takes the reply of a sign-in route. */
export async function signIn({ token, user }) {
  // Removes whatever a late reply or an interrupted sign-out left of the previous user.
  await clearUserData();
  await storeToken(token);
  setCurrentUser(user);
  useSessionStore.setState({ status: 'signedIn', token, signOutReason: null });
}

/** Renews a token that is over a day old. After a failure the next call tries again. */
export async function renewSessionIfDue() {
  const { token: previousToken } = useSessionStore.getState();
  const renewedAt = Number(await AsyncStorage.getItem(RENEWED_AT_STORAGE_KEY));
  if (!previousToken || Date.now() - renewedAt < RENEWAL_INTERVAL_MS) return;

  const session = await renewToken().catch(ignoreApiError);
  if (!session || useSessionStore.getState().token !== previousToken) return;

  useSessionStore.setState({ token: session.token });
  setCurrentUser(session.user);
  await storeToken(session.token);
}

/**
 * Ends the session on this device only, for when the server has already ended it.
 *
 * @param {{ code: string, message: string }} [reason] Shown on the Welcome screen.
 */
export async function endSession(reason) {
  const signOutReason = reason ? { code: reason.code, message: reason.message } : null;
  useSessionStore.setState({ status: 'signedOut', token: null, signOutReason });
  await Promise.all([services.tokenStorage.clearToken(), clearUserData()]);
}

/** Signs out at once, online or not, and then asks the server to revoke the token. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  await endSession();
  await revokeToken(token).catch(ignoreApiError);
}
