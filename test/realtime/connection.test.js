import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useTournamentSubscription } from '../../hooks/realtime/useTournamentSubscription';
import { useSessionStore } from '../../stores/session';
import { createConversation, createMessage } from '../messages/arrange';
import {
  buildPlayerUser,
  emitSocketFrame,
  fakeApi,
  fakeSocket,
  renderApp,
  runAction,
} from '../support';

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return runAction(() => listeners.forEach(([, listener]) => listener(appState)));
}

beforeEach(async () => {
  await renderApp({ user: buildPlayerUser(), route: 'Inbox' });
  await screen.findByText('No messages yet');
});

it.each([
  ['a reconnect', () => runAction(() => fakeSocket.drop())],
  ['a pong that reports a gap', () => emitSocketFrame({ type: 'pong', should_refetch: true })],
  ['account.updated', () => emitSocketFrame({ type: 'account.updated' })],
  [
    'a return to the foreground',
    () => changeAppState('background').then(() => changeAppState('active')),
  ],
])('fetches a missed message after %s', async (_, causeRefetch) => {
  createMessage(createConversation(), { body: 'Missed' });

  await causeRefetch();

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it("signs out with the API's reason when the server ends the session", async () => {
  const reason = { code: 'account_suspended', message: 'Your account is suspended.' };
  fakeApi.refuse('GET /me', { status: 401, ...reason });

  await runAction(() => fakeSocket.drop(4401));

  await waitFor(() => expect(useSessionStore.getState().signOutReason).toEqual(reason));
  expect(fakeSocket.getOpenCount()).toBe(0);
});

it('stays signed in when the socket refuses a token that the API accepts', async () => {
  await runAction(() => fakeSocket.drop(4401));

  await waitFor(() => expect(fakeSocket.getSentFrames('auth')).toHaveLength(2));
  expect(useSessionStore.getState().status).toBe('signedIn');
});

it('subscribes to a tournament while the hook is mounted', async () => {
  const { unmount } = renderHook(() => useTournamentSubscription('winter-open'));
  await waitFor(() => expect(fakeSocket.getSentFrames('subscribe')).toHaveLength(1));

  unmount();

  expect(fakeSocket.getSentFrames('unsubscribe')).toMatchObject([{ tournament_id: 'winter-open' }]);
});
