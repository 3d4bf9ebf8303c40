import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import { ApiError } from '../../services/api/errors';
import { queryClient } from '../../services/queryClient';
import {
  refreshCurrentUser,
  RENEWED_AT_STORAGE_KEY,
  signIn,
  signOut,
} from '../../services/session';
import { useSessionStore } from '../../stores/session';
import { createUserStore } from '../../stores/userStore';
import { createFakeServices } from '../fakes';
import {
  buildPlayerUser,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  restartApp,
  runAction,
  SESSION_TOKEN,
  setOffline,
} from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function returnToForeground() {
  await runAction(() => focusManager.setFocused(false));
  await runAction(() => focusManager.setFocused(true));
}

function cacheQuery(name, meta) {
  return runAction(() =>
    queryClient.prefetchQuery({ queryKey: [name], queryFn: () => name, meta }),
  );
}

describe('sign-in', () => {
  it('stores the token, opens Home and identifies the user in crash reports', async () => {
    const { services } = await renderApp();
    const user = buildPlayerUser();
    fakeApi.state.user = user;

    await runAction(() => signIn({ token: 'new-token', user }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(await services.tokenStorage.getToken()).toBe('new-token');
    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(user.id);
  });

  it('keeps the token out of AsyncStorage', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });

    await restartApp(services);

    expect(await readStorage()).not.toContain(SESSION_TOKEN);
  });
});

describe('cold start', () => {
  it('opens from the cache with no network', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    await setOffline(true);

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Varsity Score 1,385' })).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(/You're offline/);
  });

  it('restores only the queries marked persist', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    await cacheQuery('persisted', { persist: true });
    await cacheQuery('transient');

    await restartApp(services);

    expect(queryClient.getQueryData(['persisted'])).toBe('persisted');
    expect(queryClient.getQueryData(['transient'])).toBeUndefined();
  });

  it.each([
    ['restores', 500, 'profile'],
    ['drops', 404, undefined],
  ])('%s a query whose last refetch answered %i', async (_verb, status, expectedData) => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    await cacheQuery('profile', { persist: true });
    await runAction(() =>
      queryClient.prefetchQuery({
        queryKey: ['profile'],
        queryFn: () => Promise.reject(new ApiError({ status, message: 'No.' })),
        meta: { persist: true },
        staleTime: 0,
        retry: false,
      }),
    );

    await restartApp(services);

    expect(queryClient.getQueryData(['profile'])).toBe(expectedData);
  });

  it('keeps the session and offers Retry when the user cannot be loaded', async () => {
    const services = createFakeServices();
    await services.tokenStorage.setToken(SESSION_TOKEN);
    fakeApi.state.user = buildPlayerUser();
    const restoreRoute = fakeApi.refuse('GET /me');
    render(<App services={services} />);
    await screen.findByText("Couldn't load this");

    restoreRoute();
    await press('Retry');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens Welcome and reports the error when the token cannot be read', async () => {
    const error = new Error('Keystore failure');
    const tokenStorage = { getToken: () => Promise.reject(error) };

    const { services } = await renderApp({ services: { tokenStorage } });

    expect(getCurrentRoute().name).toBe('Welcome');
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});

describe('renewal', () => {
  it('replaces a token that is over a day old', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    await AsyncStorage.setItem(RENEWED_AT_STORAGE_KEY, String(Date.now() - DAY_MS));

    await returnToForeground();

    expect(await services.tokenStorage.getToken()).toBe('renewed-token');
    expect(useSessionStore.getState().token).toBe('renewed-token');
  });

  it('leaves a newer token alone', async () => {
    await renderApp({ user: buildPlayerUser() });

    await returnToForeground();

    expect(fakeApi.getRequests('POST /auth/renew')).toHaveLength(0);
  });

  it('keeps the session when it fails', async () => {
    await renderApp({ user: buildPlayerUser() });
    await AsyncStorage.removeItem(RENEWED_AT_STORAGE_KEY);
    fakeApi.refuse('POST /auth/renew');

    await returnToForeground();

    expect(fakeApi.getRequests('POST /auth/renew')).toHaveLength(1);
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', token: SESSION_TOKEN });
  });

  it('does not store a token that arrives after sign-out', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    await AsyncStorage.removeItem(RENEWED_AT_STORAGE_KEY);
    const releaseReply = fakeApi.hold('POST /auth/renew');
    await returnToForeground();

    await runAction(signOut);
    await runAction(releaseReply);

    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});

describe('sign-out', () => {
  it('revokes the token and opens Welcome', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });

    await runAction(signOut);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
    expect(fakeApi.getRequests('POST /auth/sign-out')).toMatchObject([{ token: SESSION_TOKEN }]);
    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
  });

  it('works offline', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    await setOffline(true);

    await runAction(signOut);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it("leaves none of the user's data in memory or storage", async () => {
    const useNoteStore = createUserStore(() => ({ note: '' }), { name: 'notes' });
    await renderApp({ user: buildPlayerUser() });
    await cacheQuery('private-query', { persist: true });
    useNoteStore.setState({ note: 'private-note' });
    await AsyncStorage.setItem('unloaded-store', 'private-draft');
    expect(await readStorage()).toMatch(/private-query/);

    await runAction(signOut);

    expect(useNoteStore.getState().note).toBe('');
    expect(queryClient.getQueryData(['private-query'])).toBeUndefined();
    expect(await readStorage()).not.toMatch(/private|mayflick/);
  });

  it("deletes the user's files", async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });

    await runAction(signOut);

    expect(services.fileCache.clear).toHaveBeenCalledTimes(1);
  });

  it('reports files that cannot be deleted, and still revokes the token', async () => {
    const { services } = await renderApp({ user: buildPlayerUser() });
    const error = new Error('Directory is locked');
    services.fileCache.clear.mockRejectedValue(error);

    await runAction(signOut);

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
    expect(fakeApi.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  it("follows a 401, and keeps the server's reason for Welcome", async () => {
    const reason = { code: 'account_suspended', message: 'Your account is suspended.' };
    const { services } = await renderApp({ user: buildPlayerUser() });
    fakeApi.refuse('GET /me', { status: 401, ...reason });

    await runAction(refreshCurrentUser);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
    expect(useSessionStore.getState().signOutReason).toEqual(reason);
    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});
