import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { fillClipDetails, pickVideo } from '../e2e/support/clips';
import { writeVideo } from '../stack/clips';
import {
  capture,
  clickFirstButton,
  expect,
  findGame,
  goOffline,
  restoreApi,
  stallApi,
  stubApi,
  test,
} from './support';

const CLIPS_API = /^\/players\/[^/]+\/clips$/;
const LONG_TITLE = 'The most unbelievable one-versus-five retake of the whole regional qualifier';

const listClips = async (user) => (await user.api.get(`/players/${user.id}/clips`)).results;

test('highlights', async ({ captureStates, demo }) => {
  await captureStates('highlights', {
    user: demo.player,
    path: `/players/${demo.player.id}/clips`,
    api: CLIPS_API,
    empty: true,
  });
});

test('profile section', async ({ demo, openApp }) => {
  const page = await openApp(demo.player, `/players/${demo.player.id}`);
  await page.getByRole('button', { name: 'Add a clip' }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-section');
});

test('tiles and menus', async ({ demo, openApp }) => {
  const [first, second, third] = await listClips(demo.player);
  const unfinished = { thumbnail_url: null, url: null, duration_s: null };
  const results = [
    { ...first, ...unfinished, status: 'processing' },
    {
      ...second,
      ...unfinished,
      status: 'failed',
      failure_reason: 'That clip is longer than 3 minutes. Trim it and try again.',
    },
    { ...third, title: LONG_TITLE },
    { ...first, ...unfinished, client_id: 'link', source: 'link', site_name: 'Streamable' },
  ];
  const page = await openApp(demo.player, `/players/${demo.player.id}/clips`, {
    beforeLoad: (newPage) => stubApi(newPage, CLIPS_API, { results, next: null }),
  });
  await capture(page, 'tiles');

  await clickFirstButton(page, /Upload failed$/);
  await capture(page, 'menu-failed');
  await clickFirstButton(page, 'Close');

  await clickFirstButton(page, `Options for ${LONG_TITLE}`);
  await clickFirstButton(page, 'Rename');
  await capture(page, 'rename');
});

test('clip that is a link', async ({ captureStates, createPlayer }) => {
  const player = await createPlayer({ visibility: 'recruiters' });
  const { id } = await player.api.post('/clips', {
    client_id: randomUUID(),
    title: LONG_TITLE,
    game_id: (await findGame(player, 'Valorant')).id,
    url: 'https://youtu.be/aB3_dE6-gH9',
  });
  await captureStates('clip', { user: player, path: `/clips/${id}`, api: `/clips/${id}` });
});

test('playback', async ({ demo, openApp }) => {
  const page = await openApp(demo.recruiter, `/players/${demo.player.id}/clips`);
  await clickFirstButton(page, /^Play 1v4/);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.locator('video').evaluate((video) => video.pause());
  await capture(page, 'playback');

  await clickFirstButton(page, 'Back');
  await stubApi(page, /^\/media\//, {}, 404);
  await clickFirstButton(page, /^Play Opening/);
  await expect(page.getByText("This clip won't play")).toBeVisible();
  await capture(page, 'playback-error');
});

test('upload form', async ({ demo, openApp }) => {
  const videoPath = await writeVideo(test.info().outputPath('ranked-finals.mp4'));
  fs.truncateSync(videoPath, 250 * 1024 * 1024);
  const page = await openApp(demo.player, '/add-clip');
  await capture(page, 'upload');

  await pickVideo(page, videoPath);
  await capture(page, 'upload-too-large');

  await page.getByRole('tab', { name: 'Paste a link' }).click();
  await page.getByLabel('Video link').fill('youtu.be/aB3_dE6-gH9');
  await fillClipDetails(page);
  await goOffline(page);
  await clickFirstButton(page, 'Add clip');
  await capture(page, 'link-offline');
});

test('upload progress', async ({ createPlayer, demo, openApp }) => {
  const [demoClip] = await listClips(demo.player);
  const buffer = Buffer.from(await (await fetch(demoClip.url)).arrayBuffer());
  const page = await openApp(await createPlayer({ visibility: 'recruiters' }), '/add-clip');
  await pickVideo(page, { name: 'ace.mp4', mimeType: 'video/mp4', buffer });
  await fillClipDetails(page);
  await stallApi(page, '/clips');
  await clickFirstButton(page, 'Upload clip');
  await expect(page.getByRole('heading', { name: 'Uploading' })).toBeVisible();
  await capture(page, 'upload-progress');

  await clickFirstButton(page, 'Cancel upload');
  await restoreApi(page);
  await stubApi(page, '/clips', {}, 500);
  await clickFirstButton(page, 'Upload clip');
  await expect(page.getByText('Upload failed')).toBeVisible();
  await capture(page, 'upload-failed');

  await restoreApi(page);
  await clickFirstButton(page, 'Retry upload');
  await expect(page.getByText('+50', { exact: true }).filter({ visible: true })).toBeVisible();
  await capture(page, 'upload-ready');
});
