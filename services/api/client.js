import { onlineManager } from '@tanstack/react-query';
import { AxiosError, create, isAxiosError, isCancel } from 'axios';

import { useSessionStore } from '../../stores/session';
import { recheckConnectivity } from '../connectivity';
import { createOfflineError, createResponseError, createTimeoutError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Sends the session token and rejects with ApiError. App sets `baseURL`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

let handleUnauthorized = null;

/** `handler(error)` runs when the server answers 401 to the current session's token. */
export function setUnauthorizedHandler(handler) {
  handleUnauthorized = handler;
}

function getAuthorizationHeader() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : null;
}

function prepareRequest(config) {
  if (!onlineManager.isOnline()) throw createOfflineError();
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

function convertError(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;

  if (!error.response) {
    recheckConnectivity();
    throw error.code === AxiosError.ETIMEDOUT ? createTimeoutError() : createOfflineError();
  }

  const apiError = createResponseError(error.response.status, error.response.data);
  // A late 401 for a replaced token must not end the session that replaced it.
  const sentHeader = error.config.headers.Authorization;
  if (apiError.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
    handleUnauthorized?.(apiError);
  }
  throw apiError;
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(null, convertError);
