import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildGameEntry, buildPlayer } from '../fake-api/handlers/players';
import { buildPickedVideo } from '../fakes/mediaPicker';
import { buildPlayerUser, fakeApi, fillField, press, renderApp } from '../support';
import { fillDetails, openUpload, submitVideo } from './arrange';

const MEGABYTE = 1024 * 1024;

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
