import { GameForm } from '../../components/games/GameForm';
import { Screen } from '../../components/layout';
import { EmptyState, QueryView, SkeletonFields } from '../../components/ui';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { showToast } from '../../stores/toast';

export default function GameEditorScreen({ navigation, route }) {
  const gameId = route.params?.gameId;
  const query = useGamesQuery();
  const game = query.data?.find((candidate) => candidate.id === gameId);

  function handleSaved() {
    showToast(game ? 'Game saved' : 'Game added');
    navigation.goBack();
  }

  if (game || !gameId) return <GameForm game={game} onSaved={handleSaved} />;

  return (
    <Screen title="Edit game">
      <QueryView query={query} skeleton={<SkeletonFields />}>
        {() => (
          <EmptyState
            icon="controller-off"
            title="We couldn't find that game"
            action={{ label: 'See all games', onPress: () => navigation.popTo('Games') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
