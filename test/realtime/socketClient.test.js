import {
  HEARTBEAT_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
  SocketClient,
} from '../../services/realtime/socketClient';
import { fakeSocket } from '../fake-api/socket';

const getAttemptCount = () => fakeSocket.getSentFrames('auth').length;

let client;
let token;
beforeEach(async () => {
  jest.useFakeTimers();
  token = 'first-token';
  client = new SocketClient();
  client.connect({ url: 'wss://api.firstpick.test/ws', getToken: () => token });
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  client.disconnect();
  jest.restoreAllMocks();
});

it('keeps one socket while pings are answered', async () => {
  await jest.advanceTimersByTimeAsync(4 * HEARTBEAT_INTERVAL_MS);

  expect(fakeSocket.getSentFrames('ping')).toHaveLength(4);
  expect(getAttemptCount()).toBe(1);
});

it('replaces a socket whose ping is not answered', async () => {
  fakeSocket.override('ping', () => null);

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + 500);

  expect(getAttemptCount()).toBe(2);
  expect(fakeSocket.getOpenCount()).toBe(1);
});

it('reconnects with the current token', async () => {
  token = 'renewed-token';

  fakeSocket.drop();
  await jest.advanceTimersByTimeAsync(500);

  expect(fakeSocket.getSentFrames('auth').at(-1).token).toBe('renewed-token');
  expect(client.isReady).toBe(true);
});

it.each([
  [0, [250, 500, 1000, 2000, 4000, 7500, 7500]],
  [1, [500, 1000, 2000, 4000, 8000, 15000, 15000]],
])('doubles the delay up to a cap when Math.random gives %d', async (random, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  fakeSocket.override('auth', () => null);
  const delays = [];

  while (delays.length < expectedDelays.length) {
    const droppedAt = Date.now();
    fakeSocket.drop();
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - droppedAt);
  }

  expect(delays).toEqual(expectedDelays);
});

it('makes no further attempt after disconnect', async () => {
  fakeSocket.drop();

  client.disconnect();
  client.reconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAttemptCount()).toBe(1);
});

it('subscribes again after reconnecting', async () => {
  client.subscribeToTournament('winter-open');

  fakeSocket.drop();
  await jest.advanceTimersByTimeAsync(500);

  expect(fakeSocket.getSentFrames('subscribe')).toHaveLength(2);
});

it('unsubscribes only when the last subscriber leaves', () => {
  const [leaveFirst, leaveSecond] = [1, 2].map(() => client.subscribeToTournament('winter-open'));

  leaveFirst();
  expect(fakeSocket.getSentFrames('unsubscribe')).toHaveLength(0);

  leaveSecond();
  expect(fakeSocket.getSentFrames('unsubscribe')).toHaveLength(1);
});
