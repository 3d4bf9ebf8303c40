import { Screen } from '../../components/layout';
import { NoScoutingSchools, ScoutingSchoolRow } from '../../components/tournaments/ScoutingSchools';
import { Card, PagedList } from '../../components/ui';
import { useScoutingSchoolsQuery } from '../../hooks/tournaments/useTournamentLists';

export default function ScoutingSchoolsScreen({ route }) {
  const query = useScoutingSchoolsQuery(route.params.tournamentId);

  return (
    <Screen title="Scouting schools" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        empty={<NoScoutingSchools />}
        renderItem={({ item }) => (
          <Card padded={false}>
            <ScoutingSchoolRow school={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
