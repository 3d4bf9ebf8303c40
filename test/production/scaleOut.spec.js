// Two API and two Daphne processes, which share only PostgreSQL and Redis.
import path from 'node:path';
import { expect, test } from '@playwright/test';

import { createLiveTournament, createTournament } from '../e2e/support/tournaments';
import { runManageCommand, startStack } from '../stack';
import { createApiClient } from '../stack/apiClient';
import { uploadClip, waitForProcessing, writeVideo } from '../stack/clips';
import { startPostgres } from '../stack/postgres';
import { connectSocket, sendMessage } from '../stack/socketClient';
import { createOrganizer, createPlayer, createVerifiedRecruiter } from '../stack/users';
import { unitArguments } from './deployment';

const ENQUEUE_RANKING = 'from scores import tasks; tasks.recompute_national_ranks.delay()';

let postgres;
let stack;
let organizer;
let players;

const getApi = (user, index) => createApiClient({ apiUrl: stack.apiUrls[index % 2] }, user.token);

test.beforeAll(async () => {
  postgres = await startPostgres();
  stack = await startStack({
    databaseUrl: postgres.url,
    apiCount: 2,
    socketCount: 2,
    serverArguments: unitArguments,
    env: { DATABASE_POOL_SIZE: '3' },
    logDirectory: test.info().outputPath('server-logs'),
  });
  organizer = await createOrganizer(stack);
  players = await Promise.all(Array.from({ length: 12 }, () => createPlayer(stack)));
});

test.afterAll(async () => {
  await stack?.stop();
  await postgres?.stop();
});

test('a result entered on one API process reaches spectators on both Daphne processes', async () => {
  const { id, matches } = await createLiveTournament(organizer, players.slice(0, 2));
  const sockets = await Promise.all(stack.socketUrls.map((url) => connectSocket(url, players[2])));
  for (const socket of sockets) {
    socket.send({ type: 'subscribe', tournament_id: id });
    await socket.waitForFrame('subscribed');
  }

  await getApi(organizer, 1).post(`/matches/${matches[0].id}/result`, { score_a: 2, score_b: 1 });

  for (const socket of sockets) {
    const { match } = await socket.waitForFrame('match.updated');
    expect(match).toMatchObject({ id: matches[0].id, state: 'done', score_a: 2 });
  }
});

test('a message crosses from one Daphne process to the other', async () => {
  const recruiter = await createVerifiedRecruiter(stack, organizer);
  const { id } = await recruiter.api.post('/conversations', { member_id: players[0].id });
  const recruiterSocket = await connectSocket(stack.socketUrls[0], recruiter);
  const playerSocket = await connectSocket(stack.socketUrls[1], players[0]);

  await sendMessage(recruiterSocket, id, 'Great series');

  expect((await playerSocket.waitForFrame('message.new')).message.body).toBe('Great series');
});

test('registrations through both API processes fill exactly the capacity', async () => {
  const { id } = await createTournament(organizer, { capacity: 4 });

  const replies = await Promise.all(
    players.map((player, index) =>
      getApi(player, index).request('POST', `/tournaments/${id}/registration`),
    ),
  );

  expect(replies.filter(({ status }) => status < 300)).toHaveLength(4);
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(8);
});

test('requests and sockets outnumber the pooled connections, and abandoned ones leak none', async () => {
  const sendToAll = (requestCount, config) =>
    Promise.allSettled(
      Array.from({ length: requestCount }, (_, index) =>
        players[index % players.length].api.request('GET', '/tournaments', undefined, config),
      ),
    );
  await Promise.all(players.map((player) => connectSocket(stack.socketUrl, player)));
  await sendToAll(60, { timeout: 50 });

  const replies = await sendToAll(60);

  expect(new Set(replies.map(({ value }) => value.status))).toEqual(new Set([200]));
});

test('the forking worker processes a clip', async () => {
  const clip = await uploadClip(
    players[0],
    await writeVideo(path.join(stack.dataDirectory, 'a.mp4')),
  );

  expect((await waitForProcessing(players[0], clip.id)).status).toBe('ready');
});

test('the batch worker computes the ranks while the other worker is down', async () => {
  const { matches } = await createLiveTournament(organizer, players.slice(10));
  await organizer.api.post(`/matches/${matches[0].id}/result`, { score_a: 2, score_b: 1 });
  await stack.services.worker.stop();

  await runManageCommand(stack, 'shell', '-c', ENQUEUE_RANKING);

  await expect.poll(async () => (await organizer.api.get('/rankings')).results).not.toEqual([]);
  await stack.services.worker.start();
});

test('/health reports PostgreSQL as down, and the API recovers by itself', async () => {
  const getHealth = () => getApi(organizer, 1).request('GET', '/health');

  await postgres.restart(async () => {
    expect(await getHealth()).toMatchObject({
      status: 503,
      data: { database: false, redis: true },
    });
  });

  await expect.poll(async () => (await getHealth()).status).toBe(200);
});
