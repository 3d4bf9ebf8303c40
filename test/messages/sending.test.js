import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { openScreen } from '../../navigation/navigationRef';
import { signIn, signOut } from '../../services/session';
import {
  buildPlayerUser,
  emitSocketFrame,
  fakeApi,
  fakeSocket,
  fillField,
  press,
  runAction,
  setOffline,
} from '../support';
import { createConversation, createMessage, openConversation } from './arrange';

const getStoredBodies = () => fakeApi.state.messages.map((message) => message.body);

async function sendMessage(text) {
  await fillField('Message', text);
  await press('Send');
}

async function sendRefusedMessage(text) {
  const restore = fakeSocket.override('message.send', ({ client_id }) => ({
    type: 'error',
    client_id,
    code: 'rate_limited',
    message: 'You can send 30 messages a minute.',
  }));
  await sendMessage(text);
  restore();
}

let conversation;
let services;
beforeEach(async () => {
  conversation = createConversation();
  createMessage(conversation, { body: 'Hi Maya' });
  ({ services } = await openConversation(conversation));
  await screen.findByRole('button', { name: 'Coach Bell: Hi Maya' });
});

it('shows Delivered after the ack, and Read after message.read', async () => {
  await sendMessage(' Thank you! ');
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Message')).toHaveDisplayValue('');

  await emitSocketFrame({
    type: 'message.read',
    conversation_id: conversation.id,
    reader_id: conversation.member.id,
    sequence: 2,
    read_at: new Date().toISOString(),
  });

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

it('queues messages while offline and sends them in order after reconnecting', async () => {
  await setOffline(true);
  await sendMessage('One');
  await sendMessage('Two');
  expect(screen.getAllByText('Sending')).toHaveLength(2);

  await setOffline(false);

  expect(await screen.findAllByText('Delivered')).toHaveLength(2);
  expect(getStoredBodies()).toEqual(['Hi Maya', 'One', 'Two']);
});

it('shows a message once when its ack is lost', async () => {
  fakeSocket.override('message.send', ({ client_id, body }) => ({
    type: 'message.new',
    notice: null,
    message: createMessage(conversation, { client_id, body, sender_id: fakeApi.state.user.id }),
  }));

  await sendMessage('Once');

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'You: Once' })).toHaveLength(1);
});

it('keeps a refused message with its reason, and sends it on Try again', async () => {
  await sendRefusedMessage('Too fast');
  expect(screen.getByText(/Not sent\. You can send 30 messages a minute/)).toBeOnTheScreen();

  await press('You: Too fast');
  await press(/Try again/);

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

it('moves a refused message in front of the draft on Edit', async () => {
  await sendRefusedMessage('Too fast');
  await fillField('Message', 'Next thought');

  await press('You: Too fast');
  await press(/Edit/);

  expect(screen.getByPlaceholderText('Message').props.value).toBe('Too fast\nNext thought');
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

it('removes a refused message on Discard', async () => {
  await sendRefusedMessage('Too fast');

  await press('You: Too fast');
  await press(/Discard/);

  expect(screen.queryByText('Too fast')).toBeNull();
});

it('reports a refusal that arrives after the user has left, and marks the inbox row', async () => {
  fakeSocket.override('message.send', () => null);
  await sendMessage('Late');
  await runAction(() => openScreen('Inbox'));
  const [{ client_id }] = fakeSocket.getSentFrames('message.send');

  await emitSocketFrame({ type: 'error', client_id, code: 'blocked', message: 'Refused.' });

  expect(screen.getByText('Message not sent. Refused.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Not sent: Late/ })).toBeOnTheScreen();
});

it("leaves the next user none of the last user's queue, drafts, messages or notices", async () => {
  await setOffline(true);
  await sendMessage('Private queue');
  await fillField('Message', 'Private draft');

  await runAction(signOut);
  await setOffline(false);
  Object.assign(fakeApi.state, { user: buildPlayerUser(), conversations: [], messages: [] });
  await runAction(() => signIn({ token: 'next-token', user: fakeApi.state.user }));
  await press('Inbox', 'tab');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(fakeSocket.getSentFrames('auth').at(-1).token).toBe('next-token');
  expect(fakeSocket.getSentFrames('message.send')).toEqual([]);
  expect(services.pushService.clearNotices).toHaveBeenCalled();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toMatch(/Private|Hi Maya/);
});
