import { screen } from '@testing-library/react-native';

import { buildRegistration } from '../fake-api/handlers/tournaments';
import {
  buildPlayerUser,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  setOffline,
} from '../support';
import { addTournament } from './arrange';

const REGISTER_ROUTE = 'POST /tournaments/{tournament_id}/registration';

async function openTournament(overrides) {
  const tournament = addTournament({ can_register: true, has_game_entry: true, ...overrides });
  const { services } = await renderApp({
    user: buildPlayerUser(),
    route: 'TournamentDetail',
    params: { tournamentId: tournament.id },
  });
  return { tournament, services };
}

it('registers after saying what becomes public', async () => {
  await openTournament();

  await press('Register');
  expect(screen.getByText(/Everyone can see your gamer tag and seed/)).toBeOnTheScreen();
  await press('Confirm registration');

  expect(await screen.findByText("You're registered")).toBeOnTheScreen();
  expect(screen.getByText('7/16')).toBeOnTheScreen();
});

it('registers from a card of the list', async () => {
  addTournament({ can_register: true, has_game_entry: true });
  await renderApp({ user: buildPlayerUser(), route: 'Tournaments' });

  await press('Register: Winter Open');
  await press('Confirm registration');

  expect(await screen.findByRole('button', { name: 'Registered: Winter Open' })).toBeOnTheScreen();
});

it('sends nothing when the confirmation is cancelled', async () => {
  await openTournament();

  await press('Register');
  await press('Cancel');

  expect(fakeApi.getRequests(REGISTER_ROUTE)).toHaveLength(0);
});

it('asks for notification permission only after registering', async () => {
  const { services } = await openTournament();

  await press('Register');
  expect(services.pushService.requestPermission).not.toHaveBeenCalled();
  await press('Confirm registration');

  expect(services.pushService.requestPermission).toHaveBeenCalledTimes(1);
});

it('warns of the last spot, even when the screen showed more', async () => {
  const { tournament } = await openTournament();
  tournament.registered_count = 15;

  await press('Register');

  expect(screen.getByText(/You're taking the last spot/)).toBeOnTheScreen();
});

it('says why a tournament that has filled up refuses', async () => {
  const { tournament } = await openTournament();
  Object.assign(tournament, { state: 'closed', registered_count: 16, can_register: false });

  await press('Register');

  expect(await screen.findByText('Every spot is taken.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Registration closed' })).toBeDisabled();
});

it('leads a player without the game to adding it', async () => {
  const { tournament } = await openTournament({ has_game_entry: false });

  await press('Register');
  await press('Add Valorant');

  expect(getCurrentRoute()).toMatchObject({
    name: 'EditGameEntry',
    params: { gameId: tournament.game_id },
  });
});

it('offers to add the game when the server asks for it', async () => {
  fakeApi.refuse(REGISTER_ROUTE, { status: 409, code: 'game_entry_required', message: 'Add it.' });
  await openTournament();

  await press('Register');
  await press('Confirm registration');

  expect(await screen.findByText('Add Valorant to register')).toBeOnTheScreen();
});

it('refuses to register offline', async () => {
  await openTournament();
  await setOffline(true);
  const bannerCount = screen.getAllByText(/You're offline/).length;

  await press('Register');

  expect(screen.getAllByText(/You're offline/)).toHaveLength(bannerCount + 1);
  expect(screen.queryByText('Confirm registration')).toBeNull();
});

describe('a registered player', () => {
  const REGISTERED = { can_register: false, can_withdraw: true, registration: buildRegistration() };

  it('withdraws after confirming', async () => {
    await openTournament(REGISTERED);

    await press('Withdraw');
    await press('Give up my spot');

    expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  it('checks in', async () => {
    await openTournament({ ...REGISTERED, can_check_in: true });

    await press('Check in');

    expect(await screen.findByText(/when your first match is ready/)).toBeOnTheScreen();
  });
});
