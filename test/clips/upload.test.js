import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../services/queryClient';
import { signOut } from '../../services/session';
import { buildClip } from '../fake-api/handlers/clips';
import {
  buildPlayerUser,
  emitSocketFrame,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
  setOffline,
} from '../support';
import { fillDetails, openUpload, submitVideo } from './arrange';

async function finishProcessing(changes) {
  await screen.findByText('Processing');
  const clip = Object.assign(fakeApi.state.clips[0], changes);
  await emitSocketFrame({ type: 'clip.updated', clip });
}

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
