import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../fake-api/handlers/players';
import {
  buildPlayerUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  setOffline,
} from '../support';

const UPDATE_ROUTE = 'PATCH /players/{player_id}';

async function openEditor(playerFields) {
  const user = buildPlayerUser();
  fakeApi.state.players.push(buildPlayer({ id: user.id, ...playerFields }));
  await renderApp({ user, route: 'EditProfile' });
  await screen.findByLabelText('Display name');
}

describe('profile editor', () => {
  it('sends only the changed fields and goes back', async () => {
    await openEditor();

    await fillField('GPA', '3,8');
    await press('Recruiters only', 'radio');
    await press('Save profile');

    expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      gpa: 3.8,
      visibility: 'recruiters',
    });
    expect(getCurrentRoute().name).toBe('Home');
  });

  it('clears the GPA when its field is emptied', async () => {
    await openEditor();

    await fillField('GPA', ' ');
    await press('Save profile');

    expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body).toEqual({ gpa: null });
  });

  it.each([
    ['GPA', '4.3', 'Enter the unweighted GPA, from 0.00 to 4.00.'],
    ['GPA', 'A+', 'Enter the GPA as a number, like 3.60.'],
    ['Gamer tag', 'ab ', 'Use at least 3 characters.'],
  ])('refuses %s "%s" without a request', async (label, text, expectedMessage) => {
    await openEditor();

    await fillField(label, text);
    await press('Save profile');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(fakeApi.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('shows a taken gamer tag beside its field and keeps the input', async () => {
    const message = 'That gamer tag is taken. Try another.';
    fakeApi.refuse(UPDATE_ROUTE, { message, fields: { gamer_tag: message } });
    await openEditor();

    await fillField('Gamer tag', 'nova');
    await press('Save profile');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gamer tag')).toHaveDisplayValue('nova');
  });

  it('keeps the input when saving offline', async () => {
    await openEditor();
    await fillField('About you', 'Team captain.');
    await setOffline(true);

    await press('Save profile');

    expect(getCurrentRoute().name).toBe('EditProfile');
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('Team captain.');
  });

  it('previews an unsaved GPA as self-reported', async () => {
    await openEditor({ gpa: 3.6, gpa_verified: true });

    await fillField('GPA', '3.9');
    await press(/Preview what a coach sees/);

    expect(await screen.findByText('3.90 self-reported')).toBeOnTheScreen();
    expect(fakeApi.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('keeps unsaved edits while a game is edited', async () => {
    await openEditor();
    await fillField('About you', 'Team captain.');

    await press(/Valorant/);
    await press('Save game');

    expect(await screen.findByLabelText('About you')).toHaveDisplayValue('Team captain.');
  });
});
