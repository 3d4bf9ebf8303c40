import { fireEvent, screen } from '@testing-library/react-native';

import { VALORANT } from '../fake-api/handlers/games';
import { fakeApi, fillField, getCurrentRoute, press, runAction, selectOption } from '../support';
import { addTournament, getBodies, renderAsOrganizer } from './arrange';

const UPDATE_ROUTE = 'PATCH /tournaments/{tournament_id}';

async function pickTime(label, isoTime) {
  const control = await screen.findByLabelText(label);
  await runAction(() => fireEvent(control, 'change', new Date(isoTime)));
}

async function fillNewTournament() {
  await renderAsOrganizer('NewTournament');
  await fillField('Name', 'Spring Cup');
  await selectOption('Game', 'Valorant');
}

it('creates a tournament and opens it for managing', async () => {
  await fillNewTournament();
  await selectOption('Capacity', '64 players');
  await pickTime('Starts', '2099-03-14T19:00:42-04:00');

  await press('Create tournament');

  expect(getBodies('POST /tournaments')).toMatchObject([
    {
      name: 'Spring Cup',
      game_id: VALORANT.id,
      capacity: 64,
      starts_at: '2099-03-14T23:00:00.000Z',
    },
  ]);
  expect(getCurrentRoute().name).toBe('ManageTournament');
});

it('asks for a name and a game', async () => {
  await renderAsOrganizer('NewTournament');

  await press('Create tournament');

  expect(await screen.findByText('Give the tournament a name.')).toBeOnTheScreen();
  expect(screen.getByText('Pick a game.')).toBeOnTheScreen();
});

it.each([
  ['Registration closes', 'Registration must close after it opens.'],
  ['Starts', "The start can't be before registration closes."],
])('refuses a time for "%s" that is out of order', async (label, message) => {
  await fillNewTournament();
  await pickTime(label, '2020-01-01T00:00:00Z');

  await press('Create tournament');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getBodies('POST /tournaments')).toEqual([]);
});

it('sends only the edited field, so stored times cannot drift', async () => {
  const tournament = addTournament({ starts_at: '2099-03-14T23:00:00.123456Z' });
  await renderAsOrganizer('EditTournament', { tournamentId: tournament.id });

  await fillField('Name', 'Winter Major');
  await press('Save');

  expect(getBodies(UPDATE_ROUTE)).toEqual([{ name: 'Winter Major' }]);
});

it('shows a refusal beside its field and keeps the input', async () => {
  const message = '6 players have already registered.';
  fakeApi.refuse(UPDATE_ROUTE, { message, fields: { capacity: message } });
  await renderAsOrganizer('EditTournament', { tournamentId: addTournament().id });

  await selectOption('Capacity', '4 players');
  await press('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByText('4 players', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('offers no schedule for a live tournament', async () => {
  await renderAsOrganizer('EditTournament', { tournamentId: addTournament({ state: 'live' }).id });

  expect(await screen.findByLabelText('Rules')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Starts')).toBeNull();
});
