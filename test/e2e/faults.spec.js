// Against the real processes, on a stack of its own, because these tests stop its services.
import { expect, test } from '@playwright/test';

import { runManageCommand, startStack } from '../stack';
import { createApiClient } from '../stack/apiClient';
import { createOrganizer, createPlayer, generateEmail, signIn } from '../stack/users';
import { createLiveTournament } from './support/tournaments';

const APP_TIMEOUT_MS = 15_000;
const RESULT = { score_a: 2, score_b: 1 };
// The trigger's cross join holds the worker at its last step, publishing the written snapshot.
const buildKillScript = (workerPid) => `
import os, signal, time
from django.db import connection
from players.models import RankEntry
from scores.tasks import recompute_national_ranks
from tests.factories.players import create_players_in_bulk
create_players_in_bulk(1000, completed_match_count=1, varsity_score=5000)
connection.cursor().execute("""
    CREATE TRIGGER stall BEFORE UPDATE ON players_ranksnapshot WHEN NEW.is_published BEGIN
    SELECT count(*) FROM accounts_user a, accounts_user b, accounts_user c, accounts_user d; END""")
recompute_national_ranks.delay()
while not RankEntry.objects.filter(varsity_score=5000).exists():
    time.sleep(0.01)
os.kill(${workerPid}, signal.SIGKILL)
connection.cursor().execute("DROP TRIGGER stall")`;

test.describe.configure({ mode: 'default' });

let stack;
let organizer;

test.beforeAll(async () => {
  stack = await startStack({ socketCount: 0, logDirectory: test.info().outputPath('server-logs') });
  organizer = await createOrganizer(stack);
});

test.afterAll(() => stack?.stop());

async function createBracket(playerCount) {
  const players = await Promise.all(Array.from({ length: playerCount }, () => createPlayer(stack)));
  return { players, ...(await createLiveTournament(organizer, players, { capacity: 16 })) };
}

const listMatches = async ({ id }) =>
  (await organizer.api.get(`/tournaments/${id}/bracket`)).matches;

function enterResult(match) {
  const config = { timeout: APP_TIMEOUT_MS };
  return organizer.api.request('POST', `/matches/${match.id}/result`, RESULT, config);
}

/** Enters every ready match's result at once, and kills `service` at the first reply. */
async function enterResultsAndKill(bracket, service) {
  const readyMatches = (await listMatches(bracket)).filter(({ state }) => state === 'ready');
  const requests = readyMatches.map(enterResult);
  await Promise.any(requests);
  await service.stop('SIGKILL');
  const outcomes = await Promise.allSettled(requests);
  return outcomes.filter(({ value }) => value?.status === 200).map(({ value }) => value.data.id);
}

/** Checks that each result, and nothing else, has moved its winner on and changed both scores. */
async function expectConsistentBracket(bracket, savedMatchIds) {
  const matches = await listMatches(bracket);
  const doneMatches = matches.filter(({ state }) => state === 'done');
  expect(doneMatches.map(({ id }) => id)).toEqual(expect.arrayContaining(savedMatchIds));

  for (const { round, slot, winner } of matches.slice(0, -1)) {
    const next = matches.find((each) => each.round === round + 1 && each.slot === slot >> 1);
    expect(next[slot % 2 === 0 ? 'player_a' : 'player_b']).toBe(winner);
  }
  for (const { id, api } of bracket.players) {
    const playedMatches = doneMatches.filter((match) =>
      [match.player_a, match.player_b].includes(id),
    );
    const points = playedMatches.reduce((sum, { winner }) => sum + (winner === id ? 20 : -5), 0);
    expect((await api.get('/me')).player.varsity_score).toBe(1000 + points);
  }
}

test('killing the API mid-write loses no result and leaves no match half advanced', async () => {
  const bracket = await createBracket(16);

  for (let killCount = 0; killCount < 3; killCount += 1) {
    const savedMatchIds = await enterResultsAndKill(bracket, stack.services.api);
    await stack.services.api.start();

    await expectConsistentBracket(bracket, savedMatchIds);
  }
});

test('killing Redis mid-write fails no result, and /health reports it', async () => {
  const bracket = await createBracket(8);
  const getHealth = async () => (await organizer.api.request('GET', '/health')).data;

  const firstRoundIds = await enterResultsAndKill(bracket, stack.services.redis);
  const secondRoundIds = await enterResultsAndKill(bracket, stack.services.redis);

  expect([firstRoundIds.length, secondRoundIds.length]).toEqual([4, 2]);
  await expectConsistentBracket(bracket, [...firstRoundIds, ...secondRoundIds]);
  expect(await getHealth()).toEqual({ database: true, redis: false });
  await stack.services.redis.start();
  await expect.poll(getHealth).toEqual({ database: true, redis: true });
});

test('while Redis hangs, a final is saved before the app gives up', async () => {
  const { matches } = await createBracket(2);
  process.kill(stack.services.redis.getPid(), 'SIGSTOP');

  const reply = await enterResult(matches[0]).finally(() =>
    process.kill(stack.services.redis.getPid(), 'SIGCONT'),
  );

  expect(reply.data.state).toBe('done');
});

test('with SMTP down sign-in says so, and works again afterwards', async () => {
  const email = generateEmail();
  await stack.services.mail.stop();

  const reply = await createApiClient(stack).request('POST', '/auth/code/request', { email });

  expect(reply).toMatchObject({ status: 503, data: { code: 'email_unavailable' } });
  await stack.services.mail.start();
  expect((await signIn(stack, email)).email).toBe(email);
});

test('killing the worker mid-ranking keeps the last ranking until the next run', async () => {
  const listRankings = async () => (await organizer.api.get('/rankings')).results;
  await runManageCommand(stack, 'recompute_national_ranks');
  const lastRankings = await listRankings();

  const script = buildKillScript(stack.services.batchWorker.getPid());
  await runManageCommand(stack, 'shell', '-c', script);

  expect(await listRankings()).toEqual(lastRankings);
  await runManageCommand(stack, 'recompute_national_ranks');
  expect((await listRankings())[0]).toMatchObject({ national_rank: 1, varsity_score: 5000 });
});
