import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const OFFLINE_RECHECK_INTERVAL_MS = 3_000;

let configuredApiUrl = null;

/** Points NetInfo's check at the API. NetInfo drops its listeners each time it is configured. */
export function configureReachability(apiUrl) {
  if (apiUrl === configuredApiUrl) return;
  configuredApiUrl = apiUrl;

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any reply proves the connection. A failing server is an error state, not an offline one.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: OFFLINE_RECHECK_INTERVAL_MS,
    useNativeReachability: false,
  });
}

/** Feeds network and foreground changes to react-query. Returns the unsubscribe function. */
export function watchConnectivity(apiUrl) {
  configureReachability(apiUrl);

  // Both values are null until measured, which counts as online.
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS delivers no network events to a suspended app.
    if (appState === 'active') recheckConnectivity();
  });

  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}

export function recheckConnectivity() {
  NetInfo.refresh();
}
