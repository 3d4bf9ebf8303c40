// The socket against real Daphne and Redis processes, without a browser.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { startProcess } from '../../dev/runner/childProcess';
import { pythonArguments } from '../../dev/runner/commands';
import { LOOPBACK_ADDRESS } from '../../dev/runner/network';
import { findPython } from '../../dev/runner/python';
import { startStack } from '../stack';
import { sendMessage } from '../stack/socketClient';
import { findFreePort } from '../stack/system';
import * as users from '../stack/users';
import { connectSocket, expect, test as base } from './support';
import { createUnreliableWebSocket, SimulatedPhone } from './support/simulatedPhone';

const test = base.extend({
  /** A stack whose processes the test may stop. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  ownStack: async ({}, provide, testInfo) => {
    const stack = await startStack({ logDirectory: testInfo.outputPath('server-logs') });
    await provide(stack);
    await stack.stop();
  },
});

/** Returns a recruiter and `playerCount` players, each with the id of their conversation. */
async function createMembers(stack, organizer, playerCount = 1) {
  const recruiter = await users.createVerifiedRecruiter(stack, organizer);
  const players = await Promise.all(
    Array.from({ length: playerCount }, async () => {
      const player = await users.createPlayer(stack);
      const { id } = await player.api.post('/conversations', { member_id: recruiter.id });
      return { ...player, conversationId: id };
    }),
  );
  return { recruiter, players, player: players[0] };
}

async function isRefetchRequested(socket) {
  socket.send({ type: 'ping' });
  return (await socket.waitForFrame('pong')).should_refetch;
}

test('a socket left idle for a minute still receives a message', async ({ stack, organizer }) => {
  const { recruiter, player } = await createMembers(stack, organizer);
  const idleSocket = await connectSocket(stack.socketUrl, player);

  await sleep(61_000);
  const senderSocket = await connectSocket(stack.socketUrl, recruiter);
  const message = await sendMessage(senderSocket, player.conversationId, '🎮'.repeat(2000));

  expect((await idleSocket.waitForFrame('message.new')).message).toEqual(message);
  [idleSocket, senderSocket].forEach((socket) => socket.close());
});

test('an oversized frame is refused and the socket stays usable', async ({ stack, organizer }) => {
  const socket = await connectSocket(stack.socketUrl, organizer);

  socket.send({ type: 'ping', padding: 'x'.repeat(100_000) });

  expect((await socket.waitForFrame('error')).code).toBe('too_large');
  expect(await isRefetchRequested(socket)).toBe(false);
  socket.close();
});

const SESSION_ENDINGS = {
  'sign-out': ({ player }) => player.api.post('/auth/sign-out'),
  deletion: ({ player }) => player.api.delete('/me'),
  suspension: ({ player, organizer }) =>
    organizer.api.post(`/users/${player.id}/suspend`, { reason: 'Spam' }),
};

for (const [name, endSession] of Object.entries(SESSION_ENDINGS)) {
  test(`${name} closes an open socket`, async ({ stack, createPlayer, organizer }) => {
    const player = await createPlayer();
    const socket = await connectSocket(stack.socketUrl, player);

    await endSession({ player, organizer });

    await socket.waitForFrame('error');
    await expect(socket.waitForFrame('pong')).rejects.toThrow('The socket closed');
  });
}

test('with Redis down a message is saved, and sockets catch up after it', async ({ ownStack }) => {
  const { recruiter, player } = await createMembers(
    ownStack,
    await users.createOrganizer(ownStack),
  );
  const playerSocket = await connectSocket(ownStack.socketUrl, player);

  await ownStack.services.redis.stop();
  const recruiterSocket = await connectSocket(ownStack.socketUrl, recruiter);
  await sendMessage(recruiterSocket, player.conversationId, 'During the outage');
  expect(await player.api.get('/conversations/unread')).toEqual({ unread_count: 1 });
  await ownStack.services.redis.start();

  await expect.poll(() => isRefetchRequested(playerSocket)).toBe(true);
  await expect.poll(() => isRefetchRequested(playerSocket)).toBe(false);
  const message = await sendMessage(playerSocket, player.conversationId, 'After the outage');
  expect((await recruiterSocket.waitForFrame('message.new')).message).toEqual(message);
  [playerSocket, recruiterSocket].forEach((socket) => socket.close());
});

test('a socket is told to refetch when Redis drops the subscription', async ({ ownStack }) => {
  const socket = await connectSocket(ownStack.socketUrl, await users.createPlayer(ownStack));

  execFileSync('redis-cli', ['-u', ownStack.env.REDIS_URL, 'CLIENT', 'KILL', 'TYPE', 'pubsub']);

  await expect.poll(() => isRefetchRequested(socket)).toBe(true);
  socket.close();
});

test('500 messages arrive once and in order across drops, lost acks and restarts', async ({
  ownStack,
}) => {
  // Twenty senders of 25 messages each stay under the limit of 30 a minute.
  const bodies = Array.from({ length: 25 }, (_, index) => `Message ${index + 1}`);
  const organizer = await users.createOrganizer(ownStack);
  const { recruiter, players } = await createMembers(ownStack, organizer, 20);
  const faults = { dropCount: 0, lostAckCount: 0, appRestartCount: 0 };
  globalThis.WebSocket = createUnreliableWebSocket(faults);
  const phones = players.map((player) => new SimulatedPhone(ownStack.socketUrl, player));
  const countQueued = () => phones.reduce((sum, phone) => sum + phone.queuedCount, 0);

  async function writeMessages(phone, index) {
    for (const body of bodies) {
      phone.send(players[index].conversationId, body);
      await sleep(Math.random() * 300);
      if (Math.random() >= 0.08) continue;
      faults.appRestartCount += 1;
      phone.restart();
    }
  }

  async function restartServer() {
    const getStoredCount = async () =>
      (await recruiter.api.get('/conversations/unread')).unread_count;
    await expect.poll(getStoredCount, { timeout: 60_000, intervals: [250] }).toBeGreaterThan(100);
    await ownStack.services.socket.stop();
    await ownStack.services.socket.start();
  }

  try {
    await Promise.all([...phones.map(writeMessages), restartServer()]);
    await expect.poll(countQueued, { timeout: 120_000 }).toBe(0);
  } finally {
    phones.forEach((phone) => phone.quit());
  }

  for (const { conversationId } of players) {
    const { results } = await recruiter.api.get(`/conversations/${conversationId}/messages`, {
      limit: 100,
    });
    expect(results.map((message) => message.body).reverse()).toEqual(bodies);
  }
  expect(phones.flatMap((phone) => phone.refusedEntries)).toEqual([]);
  expect(Math.min(...Object.values(faults))).toBeGreaterThan(0);
});

test('the replay server replays each event and acknowledges a message', async () => {
  const port = await findFreePort();
  const args = [...pythonArguments.replay(LOOPBACK_ADDRESS, port), '--interval=0.01'];
  const server = startProcess(findPython(), args, {});
  await server.waitForPort(port);
  const socket = await connectSocket(`ws://${LOOPBACK_ADDRESS}:${port}/ws`, { token: 'any' });

  for (const type of ['message.new', 'message.read', 'match.updated', 'bracket.changed']) {
    await socket.waitForFrame(type);
  }

  expect(await sendMessage(socket, randomUUID(), 'Hello')).toMatchObject({ body: 'Hello' });
  socket.close();
  await server.stop();
});
