import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { HighlightsSection } from '../../components/clips/HighlightsSection';
import { setCurrentUser } from '../../services/session';
import { addClipUpload } from '../../stores/clipUploads';
import { buildClip, buildLinkClip } from '../fake-api/handlers/clips';
import { buildPickedVideo } from '../fakes/mediaPicker';
import {
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  renderComponent,
  runAction,
} from '../support';

const owner = buildPlayerUser();

function arrangeClips(clips) {
  fakeApi.state.clips = clips.map((clip) => ({ ...clip, player_id: owner.id }));
}

function buildClips(count) {
  return Array.from({ length: count }, (_, index) => buildClip({ title: `Round ${index}` }));
}

async function openClips(user, clips) {
  arrangeClips(clips);
  await renderApp({ user, route: 'PlayerClips', params: { playerId: owner.id } });
}

async function addUpload(overrides) {
  const { client_id, title, game_id, game_name } = buildClip({ title: 'Ace' });
  const { file } = buildPickedVideo();
  await runAction(() =>
    addClipUpload({ client_id, title, game_id, game_name, file, ...overrides }),
  );
}

describe('Highlights section', () => {
  async function renderSection(user, clips, props) {
    arrangeClips(clips);
    setCurrentUser(user);
    await renderComponent(<HighlightsSection playerId={owner.id} {...props} />);
  }

  it('prompts the owner for a first highlight', async () => {
    await renderSection(owner, []);

    expect(await screen.findByText('Add your first highlight')).toBeOnTheScreen();
  });

  it('tells a recruiter that there are none', async () => {
    await renderSection(buildRecruiterUser(), []);

    expect(await screen.findByText('No highlights yet')).toBeOnTheScreen();
  });

  it('shows two clips and counts the rest', async () => {
    await renderSection(buildRecruiterUser(), buildClips(3));

    expect(await screen.findByRole('button', { name: 'See all 3' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Play/ })).toHaveLength(2);
  });

  it("leaves unfinished clips out of the owner's preview", async () => {
    const clips = [buildClip({ status: 'failed' }), buildClip({ title: 'Ace' })];
    await renderSection(owner, clips, { preview: true });

    expect(await screen.findByText('Ace')).toBeOnTheScreen();
    expect(screen.queryByText('Upload failed')).toBeNull();
  });
});

describe('opening a clip', () => {
  it('plays an upload in the app', async () => {
    const clip = buildClip();
    await openClips(buildRecruiterUser(), [clip]);

    await press('Play Opening duels, 1:15');

    expect(getCurrentRoute()).toMatchObject({ name: 'ClipPlayer', params: { clipId: clip.id } });
  });

  it('opens a link in the in-app browser', async () => {
    const clip = buildLinkClip();
    await openClips(buildRecruiterUser(), [clip]);

    await press('Play Opening duels, YouTube');

    expect(openBrowserAsync).toHaveBeenCalledWith(clip.url, expect.anything());
  });

  it('says so when the phone has no browser', async () => {
    openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity'));
    await openClips(buildRecruiterUser(), [buildLinkClip()]);

    await press('Play Opening duels, YouTube');

    expect(await screen.findByText("We couldn't open YouTube on this phone.")).toBeOnTheScreen();
  });
});

describe("the owner's clips", () => {
  it('renames a clip', async () => {
    await openClips(owner, [buildClip()]);
    await press('Options for Opening duels');
    await press('Rename');

    await fillField('Title', 'Pistol round');
    await press('Save');

    expect(await screen.findByText('Pistol round')).toBeOnTheScreen();
  });

  it('deletes a clip after a confirmation', async () => {
    await openClips(owner, [buildClip()]);
    await press('Options for Opening duels');

    await press('Delete clip');
    await press('Delete');

    expect(await screen.findByText('Add your first highlight')).toBeOnTheScreen();
    expect(fakeApi.state.clips).toEqual([]);
  });

  it('keeps a clip whose deletion fails', async () => {
    await openClips(owner, [buildClip()]);
    fakeApi.refuse('DELETE /clips/{id}');
    await press('Options for Opening duels');

    await press('Delete clip');
    await press('Delete');

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
    expect(screen.getByText('Opening duels')).toBeOnTheScreen();
  });

  it('cancels an upload from its tile', async () => {
    await openClips(owner, []);
    await addUpload({ status: 'uploading', progress: 0.4 });

    await press('Ace, Uploading 40%');
    await press('Cancel upload');

    expect(await screen.findByText('Add your first highlight')).toBeOnTheScreen();
  });

  it('retries a failed upload from its tile', async () => {
    await openClips(owner, []);
    await addUpload({ status: 'failed', failure_reason: "You're offline." });

    await press('Ace, Upload failed');
    await press('Retry upload');

    expect(await screen.findByRole('button', { name: 'Ace, Processing' })).toBeOnTheScreen();
  });

  it('explains the limit instead of offering a 31st clip', async () => {
    await openClips(owner, buildClips(30));

    expect(await screen.findByText(/You have 30 clips/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a clip' })).toBeNull();
  });
});

describe("another player's clips", () => {
  it('can be reported', async () => {
    const clip = buildClip();
    await openClips(buildRecruiterUser(), [clip]);

    await press('Options for Opening duels');
    await press('Report clip');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { targetType: 'clip', targetId: clip.id },
    });
  });

  it('have no menu for an organizer', async () => {
    await openClips(buildOrganizerUser(), [buildClip()]);

    expect(await screen.findByText('Opening duels')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Options/ })).toBeNull();
  });
});
