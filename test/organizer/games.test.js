import { screen } from '@testing-library/react-native';

import { buildOrganizerUser, fakeApi, fillField, press, renderApp } from '../support';

const UPDATE_ROUTE = 'PUT /games/{game_id}';

async function openEditor(buttonName = /Valorant/) {
  await renderApp({ user: buildOrganizerUser(), route: 'Games' });
  await press(buttonName);
}

const getSentBody = () => fakeApi.getRequests(UPDATE_ROUTE)[0].body;

it('shows a renamed tier in the list', async () => {
  await openEditor();
  await fillField('Tier 10', 'Apex');

  await press('Save');

  expect(await screen.findByText('Iron to Apex · 4 roles')).toBeOnTheScreen();
});

it('sends an edited role as a rename', async () => {
  await openEditor();
  await fillField('Name of role 1', ' Entry ');

  await press('Save');

  expect(getSentBody().renamed_roles).toEqual({ Duelist: 'Entry' });
});

it('merges two roles that get the same name', async () => {
  await openEditor();
  await fillField('Name of role 1', 'Initiator');

  await press('Save');

  expect(getSentBody()).toMatchObject({
    roles: ['Initiator', 'Controller', 'Sentinel'],
    renamed_roles: { Duelist: 'Initiator' },
  });
});

it('asks before removing a role', async () => {
  await openEditor();
  await press('Remove role 1');
  await press('Save');
  expect(screen.getByText('Remove Duelist?')).toBeOnTheScreen();

  await press('Remove and save');

  expect(getSentBody()).toMatchObject({ roles: ['Initiator', 'Controller', 'Sentinel'] });
});

it('adds a game', async () => {
  await openEditor('Add a game');
  await fillField('Game name', 'Chess');
  await fillField('Players per team', '1');
  for (let tier = 1; tier <= 10; tier += 1) await fillField(`Tier ${tier}`, `Level ${tier}`);
  await press('Add a role');
  await fillField('Name of role 1', 'Board one');

  await press('Add game');

  expect(await screen.findByText('Level 1 to Level 10 · 1 role')).toBeOnTheScreen();
});

it('shows a refusal of the tiers and keeps the edit', async () => {
  const message = '“Iron” is listed twice.';
  fakeApi.refuse(UPDATE_ROUTE, { message, fields: { tier_names: message } });
  await openEditor();
  await fillField('Tier 2', 'Iron');

  await press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tier 2')).toHaveDisplayValue('Iron');
});

it('explains a link to an unknown game', async () => {
  await renderApp({ user: buildOrganizerUser(), route: 'GameEditor', params: { gameId: 'none' } });

  expect(await screen.findByText("We couldn't find that game")).toBeOnTheScreen();
});
