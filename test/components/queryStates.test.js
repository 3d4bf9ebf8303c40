import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { Screen } from '../../components/layout';
import { AppText, EmptyState, PagedList, QueryView } from '../../components/ui';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { navigationRef } from '../../navigation/navigationRef';
import { apiClient } from '../../services/api/client';
import { queryClient } from '../../services/queryClient';
import { buildGame } from '../fake-api/handlers/games';
import { fakeApi, press, renderComponent, runAction } from '../support';

const ROUTE = 'GET /games';

function GameSummary() {
  const query = useGamesQuery();
  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <QueryView query={query}>
        {(games) => games.map((game) => <AppText key={game.id}>{game.name}</AppText>)}
      </QueryView>
    </Screen>
  );
}

function GameList() {
  const query = usePagedQuery({
    queryKey: ['game-pages'],
    fetchPage: async (cursor) => (await apiClient.get('/games', { params: { cursor } })).data,
  });
  return (
    <PagedList
      query={query}
      empty={<EmptyState icon="controller" title="No games" />}
      renderItem={({ item }) => <AppText>{item.name}</AppText>}
    />
  );
}

describe.each([
  ['QueryView', GameSummary],
  ['PagedList', GameList],
])('%s', (_name, Subject) => {
  async function renderLoaded() {
    await renderComponent(<Subject />);
    await screen.findByText('Valorant');
  }

  it('shows a skeleton until the data arrives', async () => {
    const releaseReply = fakeApi.hold(ROUTE);
    await renderComponent(<Subject />);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    releaseReply();

    expect(await screen.findByText('Valorant')).toBeOnTheScreen();
  });

  it('shows an error, not an empty state, for a 500, and recovers on Retry', async () => {
    const restoreRoute = fakeApi.refuse(ROUTE);
    await renderComponent(<Subject />);
    await screen.findByText("Couldn't load this");

    restoreRoute();
    await press('Retry');

    expect(await screen.findByText('Valorant')).toBeOnTheScreen();
  });

  it('shows the offline state, and loads on reconnection', async () => {
    onlineManager.setOnline(false);
    await renderComponent(<Subject />);
    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();

    await runAction(() => onlineManager.setOnline(true));

    expect(await screen.findByText('Valorant')).toBeOnTheScreen();
  });

  it('keeps its data when a refetch fails', async () => {
    await renderLoaded();
    fakeApi.timeOut(ROUTE);

    await runAction(() => queryClient.refetchQueries());

    expect(screen.getByText('Valorant')).toBeOnTheScreen();
  });

  it('hides its data once the server refuses to show it', async () => {
    await renderLoaded();
    fakeApi.refuse(ROUTE, { status: 404, code: 'not_found', message: 'It was removed.' });

    await runAction(() => queryClient.refetchQueries());

    expect(await screen.findByText('It was removed.')).toBeOnTheScreen();
    expect(screen.queryByText('Valorant')).not.toBeOnTheScreen();
  });

  it('refetches stale data when its screen regains focus', async () => {
    await renderLoaded();
    await runAction(() => navigationRef.navigate('Previous'));
    fakeApi.state.games = [buildGame({ name: 'Chess' })];
    await runAction(() => queryClient.invalidateQueries({ refetchType: 'none' }));

    await runAction(() => navigationRef.goBack());

    expect(await screen.findByText('Chess')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  async function renderFirstOfTwoPages() {
    fakeApi.state.games = Array.from({ length: 26 }, (_, index) =>
      buildGame({ name: `Game ${index}` }),
    );
    await renderComponent(<GameList />);
  }

  it('shows its empty state', async () => {
    fakeApi.state.games = [];

    await renderComponent(<GameList />);

    expect(await screen.findByText('No games')).toBeOnTheScreen();
  });

  it('loads the next page when its end is in view', async () => {
    await renderFirstOfTwoPages();

    expect(await screen.findByText('Game 25')).toBeOnTheScreen();
    expect(fakeApi.getRequests(ROUTE).map(({ query }) => query.cursor)).toEqual([undefined, '25']);
  });

  it('keeps its rows and offers Retry when the next page fails', async () => {
    const restoreRoute = fakeApi.override(ROUTE, ({ state }) => {
      fakeApi.timeOut(ROUTE);
      return { results: state.games.slice(0, 25), next: '25' };
    });
    await renderFirstOfTwoPages();
    await screen.findByText("Couldn't load more.");
    expect(screen.getByText('Game 0')).toBeOnTheScreen();

    restoreRoute();
    await press('Retry');

    expect(await screen.findByText('Game 25')).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    await renderComponent(<GameList />);
    await screen.findByText('Valorant');
    fakeApi.state.games = [buildGame({ name: 'Chess' })];

    await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByText('Chess')).toBeOnTheScreen();
  });
});

it('shows the age of cached data in the offline banner', async () => {
  queryClient.setQueryData(['games'], [], { updatedAt: Date.now() - 2 * 60 * 60 * 1000 });
  onlineManager.setOnline(false);

  await renderComponent(<GameSummary />);

  expect(screen.getByRole('status')).toHaveTextContent("You're offline. Last updated 2h ago.");
});
