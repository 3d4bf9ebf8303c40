import { screen } from '@testing-library/react-native';

import { VALORANT } from '../fake-api/handlers/games';
import { buildNotification } from '../fake-api/handlers/notifications';
import { buildNewMatch, buildSavedFilter } from '../fake-api/handlers/recruiting';
import { emitSocketFrame, fakeApi, fillField, getCurrentRoute, press } from '../support';
import { addPlayer, addSavedPlayer, openAsRecruiter } from './arrange';

function addSavedFilter({ hasNewMatch = false } = {}) {
  const savedFilter = buildSavedFilter();
  fakeApi.state.savedFilters.push(savedFilter);
  if (hasNewMatch) fakeApi.state.newMatches.push(buildNewMatch(addPlayer(), savedFilter, 7));
  return savedFilter;
}

function getLastSearch() {
  return fakeApi.getRequests('GET /players').at(-1).query;
}

describe('a saved search', () => {
  it('is named after its filters by default', async () => {
    const criteria = { game_id: VALORANT.id, min_rank_tier: 7 };
    await openAsRecruiter('Players', { criteria });

    await press('Save search');
    await press('Save');

    expect(fakeApi.state.savedFilters).toMatchObject([
      { name: 'Valorant · Ascendant+', notify: true, criteria },
    ]);
  });

  it('needs a name', async () => {
    await openAsRecruiter('Players', { criteria: { state: 'TX' } });
    await press('Save search');

    await fillField('Name', '  ');
    await press('Save');

    expect(await screen.findByText('Name this search.')).toBeOnTheScreen();
  });

  it('runs from the Saved tab', async () => {
    const { criteria } = addSavedFilter();
    await openAsRecruiter('Saved', { view: 'searches' });

    await press(/^Texas/);

    expect(getLastSearch()).toEqual(criteria);
  });

  it('can be renamed', async () => {
    addSavedFilter();
    await openAsRecruiter('Saved', { view: 'searches' });
    await press('Edit Texas');

    await fillField('Name', 'Lone Star');
    await press('Save');

    expect(await screen.findByText('Lone Star')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    addSavedFilter();
    await openAsRecruiter('Saved', { view: 'searches' });
    await press('Edit Texas');

    await press('Delete search');
    await press('Delete');

    expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
  });
});

describe('Recruiter Home', () => {
  it('names the search that a new player matches', async () => {
    addSavedFilter({ hasNewMatch: true });
    await openAsRecruiter();

    expect(await screen.findByText('New in Texas')).toBeOnTheScreen();
  });

  it('clears the new players once the recruiter has looked and left', async () => {
    addSavedFilter({ hasNewMatch: true });
    await openAsRecruiter();
    await press('See all new players');
    await screen.findByText(/since you last looked/);
    expect(fakeApi.state.newMatches).toHaveLength(1);

    await press('Back');

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it('marks nothing as seen when the list failed to load', async () => {
    addSavedFilter({ hasNewMatch: true });
    fakeApi.timeOut('GET /new-matches');
    await openAsRecruiter('NewMatches');
    await screen.findByRole('button', { name: 'Retry' });

    await press('Back');

    expect(fakeApi.getRequests('POST /new-matches/seen')).toEqual([]);
  });

  it('leads from the new players of one search to all its results', async () => {
    const savedFilter = addSavedFilter({ hasNewMatch: true });
    await openAsRecruiter();
    await press('Texas · 1 new');

    await press('Run the full search');

    expect(getLastSearch()).toEqual(savedFilter.criteria);
    expect(fakeApi.getRequests('POST /new-matches/seen')[0].body).toEqual({
      saved_filter_id: savedFilter.id,
      last_match_id: 7,
    });
  });

  it('opens the search for interested players', async () => {
    addPlayer({ is_interested: true });
    await openAsRecruiter();

    await press('See all interested players');

    expect(getLastSearch()).toEqual({ interested: true });
  });

  it('opens a stage from its count', async () => {
    addSavedPlayer({}, { stage: 'offered' });
    await openAsRecruiter();

    await press('Offered: 1');

    expect(getCurrentRoute()).toMatchObject({ name: 'Saved', params: { stage: 'offered' } });
  });
});

it.each([
  ['new_matches.changed', {}],
  ['notification.new', { notification: buildNotification({ kind: 'saved_search' }) }],
])('shows a new player on Home after %s', async (type, fields) => {
  const savedFilter = addSavedFilter();
  await openAsRecruiter('Home');
  const player = addPlayer({ display_name: 'Anika V.' });
  fakeApi.state.newMatches.push(buildNewMatch(player, savedFilter, 7));

  await emitSocketFrame({ type, ...fields });

  expect(await screen.findByText(/Anika V\./)).toBeOnTheScreen();
});
