import { Screen } from '../../components/layout';
import {
  NoTournamentHistory,
  TournamentHistoryRow,
} from '../../components/tournaments/TournamentHistory';
import { Card, PagedList } from '../../components/ui';
import { useTournamentHistoryQuery } from '../../hooks/tournaments/useTournamentLists';

export default function TournamentHistoryScreen({ route }) {
  const query = useTournamentHistoryQuery(route.params.playerId);

  return (
    <Screen title="Tournament history" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.tournament_id}
        empty={<NoTournamentHistory message="Results appear here after the first match." />}
        renderItem={({ item }) => (
          <Card padded={false}>
            <TournamentHistoryRow entry={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
