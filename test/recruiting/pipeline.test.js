import { screen } from '@testing-library/react-native';

import { CSV_BYTES } from '../fake-api/handlers/recruiting';
import {
  buildRecruiterUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  setOffline,
} from '../support';
import { addPlayer, addSavedPlayer, openAsRecruiter } from './arrange';

const REMOVE_LABEL = 'Remove Jonah T. from Saved';
const EDIT_LABEL = 'Edit stage and note for Jonah T.';

it('leads from an empty pipeline on Home to the search', async () => {
  await openAsRecruiter('Home');

  await press('Search players');

  expect(getCurrentRoute().name).toBe('Players');
});

describe('the bookmark', () => {
  it('saves a player from search', async () => {
    const player = addPlayer();
    await openAsRecruiter('Players');

    await press('Save Jonah T.');

    expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
    expect(fakeApi.state.savedPlayers).toMatchObject([{ player_id: player.id }]);
  });

  it('stays empty when the save is refused', async () => {
    addPlayer();
    fakeApi.refuse('PUT /saved-players/{id}', { status: 409, message: 'Remove one first.' });
    await openAsRecruiter('Players');

    await press('Save Jonah T.');

    expect(await screen.findByText('Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save Jonah T.' })).toBeOnTheScreen();
  });

  it('removes a prospect without a note at once', async () => {
    addSavedPlayer();
    await openAsRecruiter('Players');

    await press(REMOVE_LABEL);

    expect(fakeApi.state.savedPlayers).toEqual([]);
  });

  it('asks before deleting a note', async () => {
    addSavedPlayer({}, { note: 'Great comms' });
    await openAsRecruiter('Players');

    await press(REMOVE_LABEL);
    await press('Cancel');

    expect(fakeApi.state.savedPlayers).toHaveLength(1);
  });
});

describe('the profile', () => {
  it('saves the player, then leads to the note', async () => {
    await openAsRecruiter('PlayerProfile', { playerId: addPlayer().id });

    await press('Save');
    await press('Saved. Edit stage and note');

    expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
  });

  it.each([
    ['verified', 1],
    ['pending', 0],
  ])('opened by a %s recruiter records %i views', async (status, expectedCount) => {
    const user = buildRecruiterUser({ recruiter: { status } });
    await renderApp({ user, route: 'PlayerProfile', params: { playerId: addPlayer().id } });
    await screen.findByRole('button', { name: 'Save' });

    expect(fakeApi.getRequests('POST /players/{id}/views')).toHaveLength(expectedCount);
  });
});

describe('the Saved tab', () => {
  it('filters by stage', async () => {
    addSavedPlayer();
    addSavedPlayer({ display_name: 'Priya S.' }, { stage: 'offered' });
    await openAsRecruiter('Saved');

    await press('Offered · 1', 'tab');

    expect(await screen.findByText(/Priya S\./)).toBeOnTheScreen();
    expect(screen.queryByText(/Jonah T\./)).not.toBeOnTheScreen();
  });

  it('offers all stages when one is empty', async () => {
    addSavedPlayer();
    await openAsRecruiter('Saved', { stage: 'passed' });

    await press('Show all stages');

    expect(await screen.findByText(/Jonah T\./)).toBeOnTheScreen();
  });

  it('shows an edited stage and note', async () => {
    addSavedPlayer();
    await openAsRecruiter('Saved');
    await press(EDIT_LABEL);

    await press('Evaluating', 'radio');
    await fillField('Note', 'Great comms');
    await press('Save');

    expect(await screen.findByRole('tab', { name: 'Evaluating · 1' })).toBeOnTheScreen();
    expect(screen.getByText('Great comms')).toBeOnTheScreen();
  });

  it('keeps a typed note while offline', async () => {
    addSavedPlayer();
    await openAsRecruiter('Saved');
    await press(EDIT_LABEL);
    await fillField('Note', 'Great comms');
    await setOffline(true);

    await press('Save');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Great comms');
  });

  it('removes a player from the editor', async () => {
    addSavedPlayer({}, { stage: 'passed' });
    await openAsRecruiter('Saved');
    await press(EDIT_LABEL);

    await press('Remove from Saved');
    await press('Remove');

    expect(await screen.findByText('No saved players')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Saved');
  });

  it("shares the export's exact bytes", async () => {
    addSavedPlayer();
    const { services } = await openAsRecruiter('Saved');

    await press('Export CSV');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'firstpick-pipeline.csv',
      mimeType: 'text/csv',
      content: new Uint8Array(CSV_BYTES),
    });
  });

  it('reports a failed export and shares nothing', async () => {
    addSavedPlayer();
    fakeApi.refuse('GET /pipeline/export');
    const { services } = await openAsRecruiter('Saved');

    await press('Export CSV');

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});
