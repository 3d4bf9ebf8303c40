import fs from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { expect, test } from '@playwright/test';

import { createApiClient } from '../stack/apiClient';
import { uploadClip, waitForProcessing, writeVideo } from '../stack/clips';
import { connectSocket } from '../stack/socketClient';
import { createPlayer, generateEmail } from '../stack/users';
import { startDeployment } from './deployment';

const MEGABYTE = 1024 * 1024;
const CODES_PER_ADDRESS = 300;
const SOCKET_COUNT = 1100;

let stack;
let player;

test.beforeAll(async () => {
  stack = await startDeployment({
    env: { WEB_CONCURRENCY: '2' },
    logDirectory: test.info().outputPath('server-logs'),
  });
  player = await createPlayer(stack);
});

test.afterAll(() => stack?.stop());

function writeZeros(sizeBytes) {
  const filePath = path.join(stack.dataDirectory, 'zeros');
  fs.writeFileSync(filePath, '');
  fs.truncateSync(filePath, sizeBytes);
  return filePath;
}

async function postFile(api, url, sizeBytes) {
  const form = new FormData();
  form.set('file', await fs.openAsBlob(writeZeros(sizeBytes)), 'clip.mp4');
  return api.request('POST', url, form, { maxRedirects: 0 });
}

test('plain HTTP is redirected to HTTPS', async () => {
  const reply = await fetch(`${stack.insecureUrl}/legal/terms`, { redirect: 'manual' });

  expect(reply.headers.get('location')).toBe('https://api.firstpick.example/legal/terms');
});

test('/health answers over HTTPS with HSTS', async () => {
  const { data, headers } = await player.api.request('GET', '/health');

  expect(data).toEqual({ database: true, redis: true });
  expect(headers['strict-transport-security']).toContain('max-age=31536000');
});

test('an oversized JSON body gets a JSON refusal', async () => {
  const reply = await player.api.request('POST', '/reports', { reason: 'x'.repeat(MEGABYTE) });

  expect(reply).toMatchObject({ status: 413, data: { code: 'too_large', fields: {} } });
});

test('an oversized clip gets the refusal of the API', async () => {
  const { status, data } = await postFile(player.api, '/clips', 250 * MEGABYTE);

  expect([status, data.message]).toEqual([413, expect.stringContaining('200 MB')]);
});

test('an upload without a session gets the refusal of the API', async () => {
  const { status, data } = await postFile(createApiClient(stack), '/clips', 50 * MEGABYTE);

  expect([status, data.code]).toEqual([401, 'unauthenticated']);
});

test('a clip of the largest size reaches the API', async () => {
  const clip = await uploadClip(player, writeZeros(200 * MEGABYTE), { maxRedirects: 0 });

  expect(clip.status).toBe('processing');
});

test('a clip is served in ranges', async () => {
  const { id } = await uploadClip(
    player,
    await writeVideo(path.join(stack.dataDirectory, 'a.mp4')),
  );
  const { url } = await waitForProcessing(player, id);

  const reply = await player.api.request('GET', url, undefined, {
    headers: { Range: 'bytes=4-7' },
  });

  expect([reply.status, reply.data]).toEqual([206, 'ftyp']);
});

test('a request that is not a handshake never reaches Daphne', async () => {
  const { status, data } = await player.api.request('POST', '/ws', {});

  expect([status, data.message]).toEqual([400, 'This address takes only WebSockets.']);
});

test(`${SOCKET_COUNT} sockets stay open at once`, async () => {
  const sockets = [];
  const connect = () => connectSocket(stack.socketUrl, player, { ca: stack.certificate });
  while (sockets.length < SOCKET_COUNT) {
    sockets.push(...(await Promise.all(Array.from({ length: 50 }, connect))));
  }

  sockets.forEach((socket) => socket.send({ type: 'ping' }));
  const pongs = await Promise.all(sockets.map((socket) => socket.waitForFrame('pong')));

  expect(pongs).toHaveLength(SOCKET_COUNT);
  sockets.forEach((socket) => socket.close());
});

test('codes are limited by the real client address, whatever X-Forwarded-For claims', async () => {
  const createAgent = (localAddress) =>
    new https.Agent({ ca: stack.certificate, localAddress, keepAlive: true, maxSockets: 8 });
  // Each new client claims another address in X-Forwarded-For.
  const requestCode = async (httpsAgent) => {
    const body = { email: generateEmail() };
    const api = createApiClient(stack);
    return (await api.request('POST', '/auth/code/request', body, { httpsAgent })).status;
  };
  const schoolAgent = createAgent('127.0.0.2');

  const statuses = await Promise.all(
    Array.from({ length: CODES_PER_ADDRESS + 5 }, () => requestCode(schoolAgent)),
  );

  expect(statuses.filter((status) => status !== 204)).toEqual(Array(5).fill(429));
  expect(await requestCode(createAgent('127.0.0.3'))).toBe(204);
});

test('while the API is down, the refusal is JSON', async () => {
  await stack.services.api.stop('SIGTERM');

  const reply = await player.api.request('POST', '/auth/renew');

  expect(reply).toMatchObject({ status: 503, data: { code: 'unavailable', fields: {} } });
});
