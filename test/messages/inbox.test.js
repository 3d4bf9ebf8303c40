import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDraft } from '../../stores/drafts';
import { buildRecruiterMember } from '../fake-api/handlers/messages';
import {
  buildPlayerUser,
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  restartApp,
  runAction,
  setOffline,
} from '../support';
import { createConversation, createMessage, receiveMessage } from './arrange';

const openInbox = (user = buildPlayerUser()) => renderApp({ user, route: 'Inbox' });

it.each([
  [buildPlayerUser(), 'Browse schools', 'Schools'],
  [buildRecruiterUser(), 'Find players', 'Players'],
])('links an empty inbox to the next step (%#)', async (user, label, routeName) => {
  await openInbox(user);

  await press(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

it('adds a row and a badge when a message arrives', async () => {
  await openInbox();

  await receiveMessage(createConversation(), 'Hi Maya');

  expect(await screen.findByRole('button', { name: /1 unread.*Hi Maya/ })).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

it('clears the badge when another device reads the message', async () => {
  const message = createMessage(createConversation());
  await openInbox();
  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });

  message.read_at = new Date().toISOString();
  await emitSocketFrame({ ...message, type: 'message.read', reader_id: fakeApi.state.user.id });

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});

it('previews a draft', async () => {
  const conversation = createConversation();
  createMessage(conversation, { read_at: new Date().toISOString() });
  setDraft(conversation.id, 'Dear coach');

  await openInbox();

  expect(await screen.findByText('Draft: Dear coach')).toBeOnTheScreen();
});

it('opens the inbox and a composer after a cold start offline', async () => {
  createMessage(createConversation(), { body: 'Hi Maya' });
  const { services } = await openInbox();
  await screen.findByText('Hi Maya');
  await setOffline(true);

  await restartApp(services);
  await press(/^Inbox/, 'tab');
  expect(await screen.findByText(/You're offline\. Last updated/)).toBeOnTheScreen();
  await press(/Coach Bell/);

  expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
});

it('unblocks from Blocked users after a confirmation', async () => {
  fakeApi.state.blocks.push({ user: buildRecruiterMember(), created_at: new Date().toISOString() });
  await renderApp({ user: buildPlayerUser(), route: 'BlockedUsers' });

  await press('Unblock Coach Bell');
  const confirmButton = screen.getByLabelText('Unblock');
  await runAction(() => fireEvent.press(confirmButton));

  await waitFor(() => expect(fakeApi.state.blocks).toEqual([]));
  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
