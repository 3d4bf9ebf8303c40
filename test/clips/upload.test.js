import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { queryClient } from '../../services/queryClient';
import { signOut } from '../../services/session';
import { buildClip } from '../fake-api/handlers/clips';
import { buildGameEntry, buildPlayer } from '../fake-api/handlers/players';
import { buildPickedVideo } from '../fakes/mediaPicker';
import {
  buildPlayerUser,
  emitSocketFrame,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
  selectOption,
  setOffline,
} from '../support';

const MEGABYTE = 1024 * 1024;

async function openUpload() {
  const user = buildPlayerUser({ player: { varsity_score: 1000 } });
  const { services } = await renderApp({ user, route: 'ClipUpload' });
  return { user, ...services };
}

async function fillDetails() {
  await fillField('Title', 'Ace on Haven');
  await selectOption('Game', 'Valorant');
}

async function submitVideo() {
  await press('Choose a video');
  await fillDetails();
  await press('Upload clip');
}

async function finishProcessing(changes) {
  await screen.findByText('Processing');
  const clip = Object.assign(fakeApi.state.clips[0], changes);
  await emitSocketFrame({ type: 'clip.updated', clip });
}

it("opens from the profile with the player's only game selected", async () => {
  const user = buildPlayerUser();
  fakeApi.state.players = [buildPlayer({ id: user.id, game_entries: [buildGameEntry()] })];
  await renderApp({ user, route: 'PlayerProfile', params: { playerId: user.id } });
  await press('Add a clip');

  await press('Choose a video');
  await fillField('Title', 'Ace on Haven');
  await press('Upload clip');

  expect(fakeApi.state.clips).toMatchObject([{ game_name: 'Valorant' }]);
});

describe('picking a video', () => {
  it('opens the library only when the player asks', async () => {
    const { mediaPicker } = await openUpload();

    expect(await screen.findByRole('button', { name: 'Choose a video' })).toBeOnTheScreen();
    expect(mediaPicker.pickVideo).not.toHaveBeenCalled();
  });

  it('shows the length and size of the picked file', async () => {
    await openUpload();

    await press('Choose a video');

    expect(screen.getByText('0:42 · 48 MB')).toBeOnTheScreen();
  });

  it.each([
    [{ sizeBytes: 250 * MEGABYTE }, 'That clip is 250 MB. Pick one under 200 MB.'],
    [{ durationSeconds: 243 }, 'That clip is 4:03 long. Trim it to 3 minutes or less.'],
  ])('refuses %j before uploading', async (file, expectedMessage) => {
    const { mediaPicker } = await openUpload();
    mediaPicker.pickVideo.mockResolvedValue(buildPickedVideo(file));

    await submitVideo();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /clips')).toEqual([]);
  });

  it('keeps the picked file when a second pick is cancelled', async () => {
    const { mediaPicker } = await openUpload();
    await press('Choose a video');
    mediaPicker.pickVideo.mockResolvedValue({ status: 'cancelled' });

    await press('Change video');

    expect(screen.getByText('ace.mp4')).toBeOnTheScreen();
  });

  it('explains a video that the library cannot deliver', async () => {
    const { mediaPicker } = await openUpload();
    mediaPicker.pickVideo.mockRejectedValue(new Error('iCloud download failed'));

    await press('Choose a video');

    expect(screen.getByText(/We couldn't open that video/)).toBeOnTheScreen();
  });

  describe('without library access', () => {
    beforeEach(async () => {
      const { mediaPicker } = await openUpload();
      mediaPicker.pickVideo.mockResolvedValue({ status: 'denied' });
      await press('Choose a video');
    });

    it('offers the link option', async () => {
      await press('Paste a link instead');

      expect(screen.getByLabelText('Video link')).toBeOnTheScreen();
    });

    it("offers the phone's settings", async () => {
      const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

      await press('Open settings');

      expect(openSettings).toHaveBeenCalled();
    });
  });
});

describe('uploading', () => {
  it('shows progress', async () => {
    await openUpload();
    fakeApi.hold('POST /clips');

    await submitVideo();

    const progressBar = await screen.findByRole('progressbar', { name: 'Upload progress' });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
  });

  it('ends with the ready clip and the points that it earned', async () => {
    const { user } = await openUpload();
    await submitVideo();
    user.player.varsity_score = 1050;

    await finishProcessing({ status: 'ready' });

    expect(await screen.findByText('Your clip is ready')).toBeOnTheScreen();
    expect(await screen.findByText('+50')).toBeOnTheScreen();
  });

  it('learns of the points from a refetch when no socket frame arrives', async () => {
    const { user } = await openUpload();
    await submitVideo();
    await screen.findByText('Processing');
    user.player.varsity_score = 1050;
    fakeApi.state.clips[0].status = 'ready';

    await runAction(() => queryClient.refetchQueries({ queryKey: ['clips'] }));

    expect(await screen.findByText('+50')).toBeOnTheScreen();
  });

  it('returns to the filled form when cancelled', async () => {
    await openUpload();
    fakeApi.hold('POST /clips');
    await submitVideo();

    await press('Cancel upload');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ace on Haven');
    expect(screen.queryByText('Upload failed')).toBeNull();
  });

  it('retries with the same client_id', async () => {
    await openUpload();
    const stopRefusing = fakeApi.refuse('POST /clips');
    await submitVideo();
    stopRefusing();

    await press('Retry upload');

    const [first, second] = fakeApi.getRequests('POST /clips');
    expect(await screen.findByText('Processing')).toBeOnTheScreen();
    expect(second.body.client_id).toBe(first.body.client_id);
  });

  it('shows why processing failed', async () => {
    await openUpload();
    await submitVideo();

    await finishProcessing({ status: 'failed', failure_reason: 'That video is incomplete.' });

    expect(await screen.findByText('That video is incomplete.')).toBeOnTheScreen();
  });

  it('sends no file when the server refuses the title', async () => {
    await openUpload();
    const message = 'Remove the phone number.';
    fakeApi.refuse('POST /clips/check', { message, fields: { title: message } });

    await submitVideo();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /clips')).toEqual([]);
  });

  it('keeps the form while offline', async () => {
    await openUpload();
    await press('Choose a video');
    await fillDetails();
    await setOffline(true);

    await press('Upload clip');

    expect(screen.getByText(/You're offline. Check your connection/)).toBeOnTheScreen();
    expect(screen.getByText('ace.mp4')).toBeOnTheScreen();
  });

  it('continues after the player leaves the screen', async () => {
    await openUpload();
    const releaseUpload = fakeApi.hold('POST /clips');
    await submitVideo();
    await press('Back');

    await runAction(releaseUpload);

    expect(getCurrentRoute().name).not.toBe('ClipUpload');
    expect(fakeApi.state.clips).toHaveLength(1);
  });

  it('announces a failure after the player leaves the screen', async () => {
    await openUpload();
    const releaseUpload = fakeApi.hold('POST /clips');
    await submitVideo();
    await press('Back');
    fakeApi.state.games = [];

    await runAction(releaseUpload);

    expect(await screen.findByText("“Ace on Haven” didn't upload.")).toBeOnTheScreen();
  });

  it('is aborted by sign-out', async () => {
    const { fileUploader } = await openUpload();
    const upload = jest.spyOn(fileUploader, 'upload');
    fakeApi.hold('POST /clips');
    await submitVideo();

    await runAction(signOut);

    await waitFor(() => expect(upload.mock.calls[0][0].signal.aborted).toBe(true));
  });

  it('ends the session when the server answers 401', async () => {
    const { tokenStorage } = await openUpload();
    fakeApi.refuse('POST /clips', { status: 401, code: 'unauthenticated', message: 'Sign in.' });

    await submitVideo();

    await waitFor(async () => expect(await tokenStorage.getToken()).toBeNull());
  });

  it('replaces a clip that failed on the server', async () => {
    const user = buildPlayerUser();
    const clip = buildClip({ player_id: user.id, status: 'failed', failure_reason: 'Too long.' });
    fakeApi.state.clips = [clip];
    await renderApp({ user, route: 'PlayerClips', params: { playerId: user.id } });
    await press('Opening duels, Upload failed');
    await press('Try again');

    await press('Choose a video');
    await press('Retry upload');

    expect(fakeApi.state.clips).toMatchObject([{ title: 'Opening duels', status: 'processing' }]);
  });
});

describe('adding a link', () => {
  beforeEach(async () => {
    await openUpload();
    await press('Paste a link', 'tab');
    await fillDetails();
  });

  it('is ready at once', async () => {
    await fillField('Video link', 'youtu.be/aB3_dE6-gH9');

    await press('Add clip');

    expect(await screen.findByText('Your clip is ready')).toBeOnTheScreen();
  });

  it('takes the link from the clipboard', async () => {
    Clipboard.getStringAsync.mockResolvedValue(' https://vimeo.com/123\n');

    await press('Paste');

    expect(screen.getByLabelText('Video link')).toHaveDisplayValue('https://vimeo.com/123');
  });

  it("shows the server's refusal beside the link", async () => {
    const message = 'Paste a link to one video.';
    fakeApi.refuse('POST /clips', { message, fields: { url: message } });
    await fillField('Video link', 'twitch.tv/mayflick');

    await press('Add clip');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Video link')).toHaveDisplayValue('twitch.tv/mayflick');
  });
});
