import { createStore } from 'zustand';

import { ACK_TIMEOUT_MS, MAX_SERVER_ERROR_COUNT, Outbox } from '../../services/realtime/outbox';
import { SocketClient } from '../../services/realtime/socketClient';
import { fakeSocket } from '../fake-api/socket';

const getSentIds = () => fakeSocket.getSentFrames('message.send').map((frame) => frame.client_id);
const acknowledge = (client_id) => fakeSocket.emit({ type: 'message.ack', client_id, message: {} });
const buildError = (client_id, code) => ({ type: 'error', client_id, code, message: 'Refused.' });

let socket;
let store;
let outbox;
let stopOutbox;
beforeEach(async () => {
  jest.useFakeTimers();
  fakeSocket.override('message.send', () => null);
  socket = new SocketClient();
  store = createStore(() => ({ entries: [] }));
  outbox = new Outbox(socket, store);
  stopOutbox = outbox.start({ onDelivered: jest.fn(), onRefused: jest.fn() });
  for (const client_id of ['a', 'b'])
    outbox.enqueue({ client_id, conversation_id: 'c', body: 'Hi' });
  socket.connect({ url: 'wss://api.firstpick.test/ws', getToken: () => 'token' });
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  stopOutbox();
  socket.disconnect();
});

it('sends the next entry only after the ack of the one before', () => {
  expect(getSentIds()).toEqual(['a']);

  acknowledge('a');

  expect(getSentIds()).toEqual(['a', 'b']);
});

it('sends the same entry again when no ack arrives', async () => {
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  expect(getSentIds()).toEqual(['a', 'a']);
});

it('sends the same entry again after reconnecting', async () => {
  fakeSocket.drop();
  await jest.advanceTimersByTimeAsync(500);

  expect(getSentIds()).toEqual(['a', 'a']);
});

it('does not take a repeated ack for the ack of the next entry', () => {
  acknowledge('a');
  acknowledge('a');

  expect(getSentIds()).toEqual(['a', 'b']);
  expect(store.getState().entries).toMatchObject([{ client_id: 'b' }]);
});

it('keeps a refused entry and goes on to the next', () => {
  fakeSocket.emit(buildError('a', 'blocked'));

  expect(store.getState().entries[0]).toMatchObject({ client_id: 'a', refusal: 'Refused.' });
  expect(getSentIds()).toEqual(['a', 'b']);
});

it('retries after a server error, and gives up only after several', async () => {
  fakeSocket.override('message.send', ({ client_id }) =>
    client_id === 'a' ? buildError('a', 'server_error') : null,
  );

  await jest.advanceTimersByTimeAsync(MAX_SERVER_ERROR_COUNT * ACK_TIMEOUT_MS);

  expect(getSentIds()).toEqual([...Array(MAX_SERVER_ERROR_COUNT + 1).fill('a'), 'b']);
});
