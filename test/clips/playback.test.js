import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { openScreen } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { buildClip, buildLinkClip } from '../fake-api/handlers/clips';
import { buildPlayerUser, fakeApi, getCurrentRoute, press, renderApp, runAction } from '../support';

const RENEWED_URL = 'https://api.firstpick.test/media/clips/duels.mp4?signature=second';
const user = buildPlayerUser();

async function openClip(clip = buildClip({ player_id: user.id })) {
  fakeApi.state.clips = [clip];
  await renderApp({ user, route: 'ClipPlayer', params: { clipId: clip.id } });
  return clip;
}

async function findPlayer() {
  return (await screen.findByTestId('video')).props.player;
}

async function emitStatus(status) {
  const player = await findPlayer();
  await runAction(() => player.emitStatus(status));
  return player;
}

it('starts playing once, and not again after buffering', async () => {
  await openClip();

  await emitStatus('readyToPlay');
  await emitStatus('loading');
  const player = await emitStatus('readyToPlay');

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('resumes at the same position after its URL expires', async () => {
  const clip = await openClip();
  (await emitStatus('readyToPlay')).currentTime = 31;
  clip.url = RENEWED_URL;

  await emitStatus('error');

  expect(await emitStatus('readyToPlay')).toMatchObject({ url: RENEWED_URL, currentTime: 31 });
});

it('is not restarted by a refetch', async () => {
  const clip = await openClip();
  const player = await findPlayer();
  clip.url = RENEWED_URL;

  await runAction(() => queryClient.invalidateQueries());

  expect(await findPlayer()).toBe(player);
});

it('offers Retry when a current URL fails', async () => {
  await openClip();
  await emitStatus('error');

  await press('Retry');

  expect((await emitStatus('readyToPlay')).play).toHaveBeenCalled();
});

it('pauses when another screen covers it', async () => {
  await openClip();
  const player = await emitStatus('readyToPlay');

  await runAction(() => openScreen('ClipUpload'));

  expect(player.pause).toHaveBeenCalled();
});

it('closes after its clip is deleted', async () => {
  await openClip();

  await press('Clip options');
  await press('Delete clip');
  await press('Delete');

  expect(getCurrentRoute().name).not.toBe('ClipPlayer');
});

it('opens a link on request', async () => {
  const clip = await openClip(buildLinkClip());

  await press('Watch');

  expect(openBrowserAsync).toHaveBeenCalledWith(clip.url, expect.anything());
});

it('explains a clip that failed', async () => {
  await openClip(buildClip({ status: 'failed', failure_reason: 'Too long.', url: null }));

  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
});
