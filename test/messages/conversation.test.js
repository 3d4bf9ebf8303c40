import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { openScreen } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { messagingKeys } from '../../services/realtime/messageCache';
import { buildPlayerMember } from '../fake-api/handlers/messages';
import {
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  fillField,
  freezeDate,
  getCurrentRoute,
  press,
  runAction,
  setOffline,
} from '../support';
import { createConversation, createMessage, openConversation, receiveMessage } from './arrange';

const getListedBodies = () => screen.getByTestId('message-list').props.data.map((row) => row.body);

let conversation;
beforeEach(() => {
  conversation = createConversation();
});
afterEach(() => focusManager.setFocused(undefined));

it('shows the verified recruiter, the safety note and one separator per day', async () => {
  freezeDate();
  createMessage(conversation, { sent_at: '2020-03-05T12:00:00Z' });
  createMessage(conversation);
  createMessage(conversation);
  await openConversation(conversation);

  expect(await screen.findByText(/FirstPick verified this recruiter/)).toBeOnTheScreen();
  expect(screen.getByText('Head coach · Lakemont State')).toBeOnTheScreen();
  expect(screen.getByText('Mar 5, 2020')).toBeOnTheScreen();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

it('prompts a recruiter to write the first message', async () => {
  const withPlayer = createConversation({ member: buildPlayerMember() });
  await openConversation(withPlayer, { user: buildRecruiterUser() });

  expect(await screen.findByText(/Introduce your program/)).toBeOnTheScreen();
});

it('shows an incoming message and marks it read', async () => {
  await openConversation(conversation);

  const message = await receiveMessage(conversation, 'Tryout on the 24th?');

  expect(await screen.findByText('Tryout on the 24th?')).toBeOnTheScreen();
  await waitFor(() => expect(message.read_at).not.toBeNull());
});

it('leaves a message unread until the app is in the foreground', async () => {
  await openConversation(conversation);
  await runAction(() => focusManager.setFocused(false));

  const message = await receiveMessage(conversation, 'Hello');
  expect(message.read_at).toBeNull();

  await runAction(() => focusManager.setFocused(true));
  await waitFor(() => expect(message.read_at).not.toBeNull());
});

it('refetches when a message skips a sequence number', async () => {
  await openConversation(conversation);
  await screen.findByText('Start the conversation');
  createMessage(conversation, { body: 'Missed' });

  await receiveMessage(conversation, 'Received');

  await waitFor(() => expect(getListedBodies()).toEqual(['Received', 'Missed']));
});

it('keeps a message that arrives while an older reply is on its way', async () => {
  let sendStaleReply;
  const restore = fakeApi.override(
    'GET /conversations/{id}/messages',
    () => new Promise((resolve) => (sendStaleReply = () => resolve({ results: [], next: null }))),
  );
  await openConversation(conversation);
  restore();

  await receiveMessage(conversation, 'Just now');
  await runAction(sendStaleReply);

  expect(await screen.findByText('Just now')).toBeOnTheScreen();
});

it('pages backwards, and caches only the first page after leaving', async () => {
  for (let index = 1; index <= 30; index += 1)
    createMessage(conversation, { body: `No. ${index}` });
  await openConversation(conversation);
  await screen.findByText('No. 30');

  await runAction(() => fireEvent(screen.getByTestId('message-list'), 'endReached'));
  await waitFor(() => expect(getListedBodies().at(-1)).toBe('No. 1'));
  await press('Back');

  const getCachedPages = () =>
    queryClient.getQueryData(messagingKeys.messages(conversation.id)).pages;
  await waitFor(() => expect(getCachedPages()).toHaveLength(1));
});

it('does not render the message list while the user types', async () => {
  createMessage(conversation, { body: 'Hi Maya', read_at: new Date().toISOString() });
  await openConversation(conversation);
  await screen.findByText('Hi Maya');
  const { props } = screen.getByTestId('message-list');

  await fillField('Message', 'Thank you');

  expect(screen.getByTestId('message-list').props).toBe(props);
});

it('keeps a draft after leaving the screen', async () => {
  await openConversation(conversation);
  await fillField('Message', 'Half a thought');

  await press('Back');
  await runAction(() => openScreen('Conversation', { conversationId: conversation.id }));

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('counts an emoji as one of the 2,000 characters', async () => {
  await openConversation(conversation);

  await fillField('Message', '🎮'.repeat(2000));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

  await fillField('Message', '🎮'.repeat(2001));
  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('replaces the composer with the reason when the member is deleted', async () => {
  Object.assign(conversation.member, {
    display_name: 'Deleted user',
    is_deleted: true,
    recruiter: null,
  });
  conversation.send_refusal = 'This account was deleted.';
  await openConversation(conversation);

  expect(await screen.findByText('This account was deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Message')).toBeNull();
});

it('hides the text of a message that an organizer removes', async () => {
  const message = createMessage(conversation, { body: 'Rude' });
  await openConversation(conversation);
  await screen.findByText('Rude');

  message.body = '';
  await emitSocketFrame({ type: 'conversations.changed' });

  expect(await screen.findByText('Removed by FirstPick')).toBeOnTheScreen();
});

it('copies a message', async () => {
  createMessage(conversation, { body: 'Room 204' });
  await openConversation(conversation);

  await press('Coach Bell: Room 204');
  await press(/Copy text/);

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Room 204');
});

it('reports a received message', async () => {
  const message = createMessage(conversation, { body: 'Rude' });
  await openConversation(conversation);

  await press('Coach Bell: Rude');
  await press(/Report message/);

  expect(getCurrentRoute().params).toEqual({ targetType: 'message', targetId: message.id });
});

it('reports the other member', async () => {
  await openConversation(conversation);

  await press('More options');
  await press(/^Report/);

  expect(getCurrentRoute().params).toEqual({
    targetType: 'user',
    targetId: conversation.member.id,
  });
});

it('offers Retry when the conversation does not load', async () => {
  const restore = fakeApi.refuse('GET /conversations/{id}');
  await openConversation(conversation);
  await screen.findByRole('button', { name: 'Retry' });
  restore();

  await press('Retry');

  expect(await screen.findByText('Coach Bell')).toBeOnTheScreen();
});

it('blocks after a confirmation and leaves the conversation', async () => {
  await openConversation(conversation);

  await press('More options');
  await press(/^Block/);
  await press('Block');

  expect(fakeApi.state.blocks[0].user.id).toBe(conversation.member.id);
  await waitFor(() => expect(getCurrentRoute().name).not.toBe('Conversation'));
});

it('stays and says why when blocking fails', async () => {
  await openConversation(conversation);
  await press('More options');
  await press(/^Block/);
  await setOffline(true);

  await press('Block');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Conversation');
});
