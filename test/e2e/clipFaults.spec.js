// Against the real processes, on a stack of its own, because these tests stop its services.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { expect, test } from '@playwright/test';

import { runManageCommand, startStack } from '../stack';
import { uploadClip, waitForProcessing, writeVideo } from '../stack/clips';
import { createPlayer } from '../stack/users';

const MEGABYTE = 1024 * 1024;
const RESUME_AFTER_TIMEOUT = `
from django.db.models import F
from clips.models import Clip
from clips.tasks import PROCESSING_TIMEOUT, resume_stalled_clips
Clip.objects.update(progressed_at=F("progressed_at") - PROCESSING_TIMEOUT)
resume_stalled_clips.delay()`;

test.describe.configure({ mode: 'default' });

let stack;
let player;

test.beforeAll(async () => {
  test.setTimeout(180_000);
  stack = await startStack({ socketCount: 0 });
  player = await createPlayer(stack);
});

test.afterAll(() => stack?.stop());

/** Sends only the headers of an upload. Resolves to the status of the reply. */
function announceUpload(sizeBytes, headers) {
  return new Promise((resolve, reject) => {
    const request = http.request(`${stack.apiUrl}/clips`, {
      method: 'POST',
      headers: {
        'Content-Type': 'multipart/form-data; boundary=x',
        'Content-Length': sizeBytes,
        ...headers,
      },
    });
    request.on('error', reject).on('response', ({ statusCode }) => {
      resolve(statusCode);
      request.destroy();
    });
    request.flushHeaders();
  });
}

test('an oversized upload is refused before any of its body is sent', async () => {
  const status = await announceUpload(250 * MEGABYTE, { Authorization: `Bearer ${player.token}` });

  expect(status).toBe(413);
});

test('an upload without a session is refused before any of its body is sent', async () => {
  expect(await announceUpload(100 * MEGABYTE)).toBe(401);
});

test('a clip whose worker is killed becomes ready', async () => {
  const videoPath = await writeVideo(path.join(stack.dataDirectory, 'clip.mp4'));
  await stack.services.worker.stop();
  const { id } = await uploadClip(player, videoPath);
  // A FIFO in place of the original holds the worker inside the task for as long as needed.
  const originalsDirectory = path.join(stack.env.MEDIA_ROOT, 'originals');
  const originalPath = path.join(originalsDirectory, fs.readdirSync(originalsDirectory)[0]);
  fs.rmSync(originalPath);
  execFileSync('mkfifo', [originalPath]);
  await stack.services.worker.start();
  const pipe = await fs.promises.open(originalPath, 'w');

  await stack.services.worker.stop('SIGKILL');
  await pipe.close();
  fs.renameSync(videoPath, originalPath);
  await stack.services.worker.start();
  await runManageCommand(stack, 'shell', '-c', RESUME_AFTER_TIMEOUT);

  expect((await waitForProcessing(player, id)).status).toBe('ready');
});

test('a clip uploaded while Redis is down becomes ready', async () => {
  const videoPath = await writeVideo(path.join(stack.dataDirectory, 'clip.mp4'));
  await stack.services.redis.stop();
  const { id } = await uploadClip(player, videoPath, { timeout: 15_000 });

  await stack.services.redis.start();
  await runManageCommand(stack, 'shell', '-c', RESUME_AFTER_TIMEOUT);

  expect((await waitForProcessing(player, id)).status).toBe('ready');
});
