import { Screen } from '../../components/layout';
import { Button, GameGlyph, ListRow, QueryView, RowGroup } from '../../components/ui';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { formatCount } from '../../utils/numbers';

function describeGame({ tier_names: tierNames, roles }) {
  return `${tierNames[0]} to ${tierNames.at(-1)} · ${formatCount(roles.length, 'role')}`;
}

export default function GamesScreen({ navigation }) {
  const query = useGamesQuery();

  return (
    <Screen
      title="Games"
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
      footer={
        <Button label="Add a game" icon="plus" onPress={() => navigation.navigate('GameEditor')} />
      }
    >
      <QueryView query={query}>
        {(games) => (
          <RowGroup>
            {games.map((game) => (
              <ListRow
                key={game.id}
                leading={<GameGlyph gameName={game.name} />}
                title={game.name}
                subtitle={describeGame(game)}
                onPress={() => navigation.navigate('GameEditor', { gameId: game.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
