import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { persistOptions, queryClient } from '../../services/queryClient';
import { RENEWED_AT_STORAGE_KEY, setCurrentUser } from '../../services/session';
import { useSessionStore } from '../../stores/session';
import { fakeApi } from '../fake-api';
import { createFakeServices } from '../fakes';
import { flushUpdates, runAction } from './actions';

export const SESSION_TOKEN = 'session-token';

async function mountApp(services) {
  render(<App services={services} />);
  // The first render compiles its screens, which must not count against the timeout of waitFor.
  await flushUpdates();
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  await flushUpdates();
}

/**
 * Renders the whole app against the fake API, signed in as `user` or else signed out, and opens the
 * screen named `route` with `params`. `services` replace the fakes of the same name.
 */
export async function renderApp({ user, route, params, services: serviceOverrides } = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };

  if (user) {
    fakeApi.state.user = user;
    setCurrentUser(JSON.parse(JSON.stringify(user)));
    await services.tokenStorage.setToken(SESSION_TOKEN);
    await AsyncStorage.setItem(RENEWED_AT_STORAGE_KEY, String(Date.now()));
  }

  await mountApp(services);
  if (route) await runAction(() => openScreen(route, params));
  return { services };
}

/** A cold start: only the token and the persisted queries survive. Other stores keep their state. */
export async function restartApp(services) {
  await runAction(() => persistQueryClientSave({ queryClient, ...persistOptions }));
  screen.unmount();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  await mountApp(services);
}

/** The `{ name, params }` of the focused screen. */
export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
