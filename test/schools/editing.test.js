import { screen } from '@testing-library/react-native';

import { ROCKET_LEAGUE, VALORANT } from '../fake-api/handlers/games';
import { buildOpening, buildSchool } from '../fake-api/handlers/schools';
import { buildPickedImage } from '../fakes/mediaPicker';
import {
  buildRecruiterUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  selectOption,
} from '../support';

const LOGO_ROUTE = 'POST /schools/{id}/logo';

async function openOwnSchool(fields) {
  const user = buildRecruiterUser();
  const school = buildSchool({ id: user.recruiter.school.id, can_edit: true, ...fields });
  fakeApi.state.schools = [school];
  const params = { schoolId: school.id };
  return { school, ...(await renderApp({ user, route: 'SchoolProfile', params })) };
}

async function openEditor(fields) {
  const result = await openOwnSchool(fields);
  await press('Edit school');
  return result;
}

describe('the editor', () => {
  it('sends only the edited fields and shows them on the profile', async () => {
    await openEditor();

    await fillField('Looking for', 'Shot callers');
    await press('Save');

    expect(await screen.findByText('Shot callers')).toBeOnTheScreen();
    expect(fakeApi.getRequests('PATCH /schools/{id}')[0].body).toEqual({
      looking_for: 'Shot callers',
    });
  });

  it('saves a game that was picked before a logo upload', async () => {
    const { school } = await openEditor();
    await press('Rocket League', 'checkbox');
    await press('Add logo');
    await screen.findByRole('button', { name: 'Change logo' });

    await press('Save');

    expect(school.games).toEqual([VALORANT.id, ROCKET_LEAGUE.id]);
  });

  it('shows a refusal beside its field and keeps the text', async () => {
    const message = 'Remove the email address.';
    fakeApi.refuse('PATCH /schools/{id}', { message, fields: { looking_for: message } });
    await openEditor();

    await fillField('Looking for', 'a@example.com');
    await press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Looking for')).toHaveDisplayValue('a@example.com');
  });

  it('is closed to a pending recruiter', async () => {
    const user = buildRecruiterUser({ recruiter: { status: 'pending' } });
    await renderApp({ user, route: 'EditSchool' });

    expect(await screen.findByText('Verification needed')).toBeOnTheScreen();
  });
});

describe('the logo', () => {
  it('uploads without losing typed text', async () => {
    await openEditor();
    await fillField('Looking for', 'Shot callers');

    await press('Add logo');

    expect(await screen.findByRole('button', { name: 'Change logo' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Looking for')).toHaveDisplayValue('Shot callers');
  });

  it.each([
    [buildPickedImage({ sizeBytes: 6 * 1024 * 1024 }), /Pick one under 5 MB/],
    [{ status: 'denied' }, /Allow photo access/],
  ])('is not uploaded after the pick %j', async (pick, expectedMessage) => {
    const { services } = await openEditor();
    services.mediaPicker.pickImage.mockResolvedValue(pick);

    await press('Add logo');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(fakeApi.getRequests(LOGO_ROUTE)).toEqual([]);
  });

  it('explains an image that the picker cannot open', async () => {
    const { services } = await openEditor();
    services.mediaPicker.pickImage.mockRejectedValue(new Error('iCloud download failed'));

    await press('Add logo');

    expect(await screen.findByText(/We couldn't open that image/)).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    fakeApi.refuse(LOGO_ROUTE, { message: "We couldn't read that image." });
    await openEditor();

    await press('Add logo');

    expect(await screen.findByText("We couldn't read that image.")).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openEditor({ logo_url: 'https://api.firstpick.test/media/logos/old.png' });

    await press('Remove logo');

    expect(await screen.findByRole('button', { name: 'Add logo' })).toBeOnTheScreen();
  });
});

describe('openings', () => {
  it('adds one with the chosen requirements', async () => {
    await openOwnSchool();
    await press('Add opening');

    await selectOption('Game', 'Valorant');
    await selectOption('Minimum rank', 'Ascendant');
    await press('Controller', 'radio');
    await fillField('Minimum GPA', '3,25');
    await press('Save');

    expect(await screen.findByText('Valorant Controller opening')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /schools/{id}/openings')[0].body).toEqual({
      game_id: VALORANT.id,
      min_rank_tier: 7,
      role: 'Controller',
      grad_years: [],
      min_gpa: 3.25,
    });
  });

  it("starts with the school's only game", async () => {
    await openOwnSchool({ games: [ROCKET_LEAGUE.id] });
    await press('Add opening');

    await press('Save');

    expect(fakeApi.getRequests('POST /schools/{id}/openings')[0].body.game_id).toBe(
      ROCKET_LEAGUE.id,
    );
  });

  it('clears the rank and role when the game changes', async () => {
    const { school } = await openOwnSchool({ openings: [buildOpening({ role: 'Duelist' })] });
    await press('Edit the Valorant Duelist opening');

    await selectOption('Game', 'Rocket League');
    await press('Save');

    expect(school.openings).toMatchObject([{ role: '', min_rank_tier: null }]);
  });

  it('closes an edited one without asking about the edits', async () => {
    await openOwnSchool({ openings: [buildOpening()] });
    await press('Edit the Valorant opening');
    await fillField('Minimum GPA', '3');

    await press('Close opening');
    await press('Close it');

    expect(await screen.findByText('List what you need')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('SchoolProfile');
  });

  it('opens the matching search in one tap', async () => {
    const opening = buildOpening();
    await openOwnSchool({ openings: [opening] });

    await press('Find players for the Valorant opening');

    expect(fakeApi.getRequests('GET /players').at(-1).query).toEqual(opening.criteria);
  });
});
