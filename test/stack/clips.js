/** Generates videos and uploads them through the real API. */
const fs = require('node:fs');
const { setTimeout: sleep } = require('node:timers/promises');

const { runPython } = require('./system');

// Slow enough to stay under the limit of 600 requests a minute.
const POLL_INTERVAL_MS = 110;

/** Calls `functionName` of server/tests/clips/videos.py. Resolves to `filePath`. */
async function writeVideo(filePath, options = {}, functionName = 'write_video') {
  const script = [
    'import json, sys',
    `from tests.clips.videos import ${functionName}`,
    `${functionName}(sys.argv[1], **json.loads(sys.argv[2]))`,
  ].join('\n');
  await runPython(['-c', script, filePath, JSON.stringify(options)]);
  return filePath;
}

/** Resolves to the clip of the reply, which is still processing. */
async function uploadClip(player, filePath, { title = 'Opening duels', ...requestOptions } = {}) {
  const { results: games } = await player.api.get('/games');
  const form = new FormData();
  form.set('title', title);
  form.set('game_id', games[0].id);
  form.set('file', await fs.openAsBlob(filePath), 'clip.mp4');
  const reply = await player.api.request('POST', '/clips', form, requestOptions);
  if (reply.status !== 201) throw new Error(`POST /clips returned ${reply.status}`);
  return reply.data;
}

/** Resolves to the clip once it is ready or failed. */
async function waitForProcessing(player, clipId, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const clip = await player.api.get(`/clips/${clipId}`);
    if (clip.status !== 'processing') return clip;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Clip ${clipId} was still processing after ${timeoutMs} ms`);
}

module.exports = { uploadClip, waitForProcessing, writeVideo };
