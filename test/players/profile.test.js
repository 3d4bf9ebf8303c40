import { screen } from '@testing-library/react-native';

import { openScreen } from '../../navigation/navigationRef';
import { buildGameEntry, buildPlayer } from '../fake-api/handlers/players';
import {
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  restartApp,
  runAction,
  setOffline,
} from '../support';

const VERIFICATION_ROUTE = 'POST /players/{player_id}/gpa-verification';

async function openProfile(user, playerFields) {
  const player = buildPlayer(playerFields);
  fakeApi.state.players.push(player);
  const { services } = await renderApp({
    user,
    route: 'PlayerProfile',
    params: { playerId: player.id },
  });
  await screen.findByRole('heading', { name: player.display_name });
  return { player, services };
}

describe('player profile', () => {
  it('shows the score, the rank and a self-reported GPA', async () => {
    await openProfile(buildRecruiterUser(), { varsity_score: 1610, national_rank: 1042, gpa: 3.6 });

    for (const text of ['1,610', '#1,042', '3.60', 'GPA, self-reported']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says what a new player lacks', async () => {
    await openProfile(buildRecruiterUser(), { national_rank: null, gpa: null, game_entries: [] });

    for (const text of ['Unranked', 'No GPA yet', 'No games yet']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the tier name and stats of a game', async () => {
    const entry = buildGameEntry({ rank_tier: 10, stats: { 'Headshot %': 28, ACS: 262 } });

    await openProfile(buildRecruiterUser(), { game_entries: [entry] });

    for (const text of ['Radiant', '28%', '262']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows interest and commitment', async () => {
    const user = buildRecruiterUser();
    const { id, name } = user.recruiter.school;

    await openProfile(user, { is_interested: true, committed_school: { id, name } });

    expect(screen.getByText('Interested in you')).toBeOnTheScreen();
    expect(screen.getByText('Committed to Lakemont State')).toBeOnTheScreen();
  });

  it('disables Message for a pending recruiter', async () => {
    await openProfile(buildRecruiterUser({ recruiter: { status: 'pending' } }));

    expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
    expect(screen.getByText('Awaiting verification')).toBeOnTheScreen();
  });

  it('offers another player no way to message or edit', async () => {
    await openProfile(buildPlayerUser());

    expect(screen.queryByRole('button', { name: /^(Message|Edit profile)$/ })).toBeNull();
  });

  it('explains why a hidden profile does not open', async () => {
    const params = { playerId: buildPlayer().id };

    await renderApp({ user: buildPlayerUser(), route: 'PlayerProfile', params });

    expect(await screen.findByText(/shares it only with verified coaches/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  it('opens a report about the player from the menu', async () => {
    const { player } = await openProfile(buildPlayerUser());

    await press('More options');
    await press(/Report this player/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { targetType: 'user', targetId: player.id },
    });
  });

  it('shortens a stat of a million or more', async () => {
    const entry = buildGameEntry({ stats: { GSP: 13_666_497 } });

    await openProfile(buildRecruiterUser(), { game_entries: [entry] });

    expect(screen.getByText('13.67M')).toBeOnTheScreen();
  });

  it('opens the editor from the own profile', async () => {
    const user = buildPlayerUser();
    await openProfile(user, { id: user.id });

    await press('Edit profile');

    expect(getCurrentRoute().name).toBe('EditProfile');
  });

  it('opens the editor of a game from the own profile', async () => {
    const user = buildPlayerUser();
    const entry = buildGameEntry({ stats: {} });
    await openProfile(user, { id: user.id, game_entries: [entry] });

    await press(/Add your stats/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'EditGameEntry',
      params: { gameId: entry.game_id },
    });
  });

  it('opens the own profile after a cold start offline, though it was never visited', async () => {
    const user = buildPlayerUser();
    fakeApi.state.players.push(buildPlayer({ id: user.id, bio: 'Team captain.' }));
    const { services } = await renderApp({ user });
    await screen.findByText('National rank');

    await setOffline(true);
    await restartApp(services);
    await runAction(() => openScreen('PlayerProfile', { playerId: user.id }));

    expect(await screen.findByText('Team captain.')).toBeOnTheScreen();
  });
});

describe('GPA verification', () => {
  it('sends the GPA that the organizer saw', async () => {
    await openProfile(buildOrganizerUser(), { gpa: 3.6 });

    await press('Verify GPA of 3.60');
    await press('Verify');

    expect(await screen.findByText('GPA, verified')).toBeOnTheScreen();
    expect(fakeApi.getRequests(VERIFICATION_ROUTE)[0].body).toEqual({
      gpa: 3.6,
      gpa_verified: true,
    });
  });

  it('removes a verification', async () => {
    await openProfile(buildOrganizerUser(), { gpa_verified: true });

    await press('Remove GPA verification');
    await press('Remove');

    expect(await screen.findByText('GPA, self-reported')).toBeOnTheScreen();
  });

  it('shows the new GPA when it changed in the meantime', async () => {
    const { player } = await openProfile(buildOrganizerUser(), { gpa: 3.6 });
    player.gpa = 4;
    fakeApi.refuse(VERIFICATION_ROUTE, { status: 409, message: 'The GPA changed.' });

    await press('Verify GPA of 3.60');
    await press('Verify');

    expect(await screen.findByText('The GPA changed.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Verify GPA of 4.00' })).toBeOnTheScreen();
  });
});
