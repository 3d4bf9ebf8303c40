import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { ConfirmHost } from './components/ui/ConfirmHost';
import { ToastHost } from './components/ui/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { apiClient } from './services/api/client';
import { watchConnectivity } from './services/connectivity';
import { persistOptions, queryClient } from './services/queryClient';
import { restoreSession } from './services/session';
import { useSessionStore } from './stores/session';
import { colors } from './styles';
import { fontAssets } from './styles/fontAssets';

SplashScreen.preventAutoHideAsync();

/** @param {{ services: import('./hooks/useServices').Services }} props */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((session) => session.status !== 'restoring');
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    apiClient.defaults.baseURL = services.config.apiUrl;
    restoreSession(services);
    return watchConnectivity(services.config.apiUrl);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary onError={services.crashReporter.reportError}>
              {isReady && (
                <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                  <RootNavigator />
                  <ConfirmHost />
                  <ToastHost />
                </PersistQueryClientProvider>
              )}
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
