import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { queryClient, restartQueries } from '../../services/queryClient';
import { messagingKeys } from '../../services/realtime/messageCache';
import { SESSION_ENDED_CLOSE_CODE, socketClient } from '../../services/realtime/socketClient';
import { refreshCurrentUser } from '../../services/session';
import { useSessionStore } from '../../stores/session';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useSocketEvent } from './useSocketEvent';

const getToken = () => useSessionStore.getState().token;
const refetchEverything = () => queryClient.invalidateQueries();

function reconnectOnForeground() {
  let hasBeenInBackground = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') hasBeenInBackground = true;
    if (appState !== 'active' || !hasBeenInBackground) return;
    hasBeenInBackground = false;
    socketClient.reconnect();
  });
  return () => subscription.remove();
}

/** Keeps the socket open while the user is signed in and online, and refetches after each gap. */
export function useSocketConnection() {
  const { socketUrl } = useServices().config;
  const isOnline = useIsOnline();
  const hasBeenReadyRef = useRef(false);

  useSocketEvent('ready', () => {
    // At launch the screens have only just fetched, and only messages cannot afford a short gap.
    if (hasBeenReadyRef.current) refetchEverything();
    else restartQueries(messagingKeys.all);
    hasBeenReadyRef.current = true;
  });
  useSocketEvent('pong', (frame) => {
    if (frame.should_refetch) refetchEverything();
  });
  useSocketEvent('account.updated', refetchEverything);
  useSocketEvent('close', ({ code }) => {
    // The API's 401 signs out with the reason. A token that was merely renewed passes.
    if (code === SESSION_ENDED_CLOSE_CODE) refreshCurrentUser();
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    socketClient.connect({ url: socketUrl, getToken });
    return () => socketClient.disconnect();
  }, [socketUrl, isOnline]);

  useEffect(() => reconnectOnForeground(), []);
}
