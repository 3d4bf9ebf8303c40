import fs from 'node:fs';

import { uploadClip, waitForProcessing, writeVideo } from '../stack/clips';
import { expect, test } from './support';
import { fillClipDetails, pickVideo } from './support/clips';

const MEGABYTE = 1024 * 1024;

const getScore = async (player) => (await player.api.get('/me')).player.varsity_score;
const listClips = async (player) => (await player.api.get(`/players/${player.id}/clips`)).results;
const writeTestVideo = (options) => writeVideo(test.info().outputPath('clip.mp4'), options);

async function createReadyClip(player) {
  const { id } = await uploadClip(player, await writeTestVideo({ duration_s: 30 }));
  return waitForProcessing(player, id);
}

test('acceptance 2: a 60-second clip becomes ready and adds 50 points once', async ({
  createPlayer,
  openApp,
}) => {
  const player = await createPlayer({ gpa: 3.6 });
  const videoPath = await writeTestVideo({ duration_s: 60 });
  const page = await openApp(player, '/add-clip');
  let releaseUpload;
  const uploadReleased = new Promise((resolve) => (releaseUpload = resolve));
  await page.route('**/clips', async (route) => {
    if (route.request().method() === 'POST') await uploadReleased;
    await route.continue();
  });

  await pickVideo(page, videoPath);
  await fillClipDetails(page);
  await page.getByRole('button', { name: 'Upload clip' }).click();

  await expect(page.getByRole('heading', { name: 'Uploading' })).toBeVisible();
  releaseUpload();
  await expect(page.getByText('Your clip is ready')).toBeVisible();
  await expect(page.getByText('+50', { exact: true }).filter({ visible: true })).toBeVisible();
  expect(await listClips(player)).toMatchObject([{ status: 'ready', duration_s: 60 }]);
  expect(await getScore(player)).toBe(1050);

  await waitForProcessing(player, (await uploadClip(player, videoPath)).id);
  expect(await getScore(player)).toBe(1050);
});

test('acceptance 3: a 250 MB file is refused before uploading', async ({
  createPlayer,
  openApp,
}) => {
  const videoPath = await writeTestVideo();
  fs.truncateSync(videoPath, 250 * MEGABYTE);
  const page = await openApp(await createPlayer(), '/add-clip');
  const postedUrls = [];
  page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));

  await pickVideo(page, videoPath);
  await fillClipDetails(page);
  await page.getByRole('button', { name: 'Upload clip' }).click();

  await expect(page.getByText('That clip is 250 MB. Pick one under 200 MB.')).toBeVisible();
  await expect(page.getByText('Check the marked fields above.')).toBeVisible();
  expect(postedUrls.filter((url) => url.includes('/clips'))).toEqual([]);
});

test('a renamed text file fails, and its retry leaves one clip', async ({
  createPlayer,
  openApp,
}) => {
  const player = await createPlayer();
  const videoPath = await writeTestVideo();
  const page = await openApp(player, '/add-clip');
  await pickVideo(page, { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('notes') });
  await fillClipDetails(page);
  await page.getByRole('button', { name: 'Upload clip' }).click();
  await expect(page.getByRole('alert').filter({ hasText: "isn't a video" }).first()).toBeVisible();

  await pickVideo(page, videoPath);
  await page.getByRole('button', { name: 'Retry upload' }).click();

  await expect(page.getByText('Your clip is ready')).toBeVisible();
  expect(await listClips(player)).toHaveLength(1);
});

test('a recruiter plays a clip and seeks in it', async ({
  createPlayer,
  createVerifiedRecruiter,
  openApp,
}) => {
  const player = await createPlayer({ visibility: 'recruiters' });
  await createReadyClip(player);
  const page = await openApp(await createVerifiedRecruiter(), `/players/${player.id}/clips`);

  await page.getByRole('button', { name: 'Play Opening duels, 0:30' }).click();

  const video = page.locator('video');
  const getPosition = () => video.evaluate((element) => element.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(0);
  await video.evaluate((element) => (element.currentTime = 25));
  await expect.poll(getPosition).toBeGreaterThan(25);
});

test('playback recovers from an expired URL', async ({ createPlayer, openApp }) => {
  const player = await createPlayer();
  const clip = await createReadyClip(player);
  const page = await openApp(player, `/players/${player.id}/clips`);
  const json = { ...clip, url: clip.url.replace('expires=', 'expires=0') };
  await page.route(`**/clips/${clip.id}`, (route) => route.fulfill({ json }), { times: 1 });

  await page.getByRole('button', { name: /^Play Opening duels/ }).click();

  await expect(page.locator('video')).toHaveAttribute('src', /expires=[1-9]/);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test("another player cannot open a hidden profile's clip", async ({ createPlayer, openApp }) => {
  const clip = await createReadyClip(await createPlayer({ visibility: 'recruiters' }));

  const page = await openApp(await createPlayer(), `/clips/${clip.id}`);

  await expect(page.getByText("This clip isn't available.")).toBeVisible();
});
