import { StyleSheet, View } from 'react-native';

import { BracketView } from '../../components/bracket/BracketView';
import { Screen, ScreenHeader } from '../../components/layout';
import {
  AppText,
  Badge,
  EmptyState,
  hasDisplayableData,
  IconButton,
  QueryFallback,
  Row,
  SkeletonCards,
} from '../../components/ui';
import { useTournamentSubscription } from '../../hooks/realtime/useTournamentSubscription';
import { useBracketQuery } from '../../hooks/tournaments/useMatchQuery';
import { useTournamentQuery } from '../../hooks/tournaments/useTournamentQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/numbers';
import { getTournamentBadge } from '../../utils/tournaments';

function TournamentSummary({ tournament }) {
  const isLargeText = useIsLargeText();
  const scouts = `${formatCount(tournament.scouting_count, 'school')} scouting`;

  return (
    <Row style={styles.shrink}>
      <Badge {...getTournamentBadge(tournament)} />
      {!isLargeText && (
        <AppText variant="caption" color="dim" numberOfLines={2} style={styles.shrink}>
          {tournament.scouting_count > 0
            ? `${tournament.game_name} · ${scouts}`
            : tournament.game_name}
        </AppText>
      )}
    </Row>
  );
}

export default function BracketScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const { data: tournament, refetch: refetchTournament } = useTournamentQuery(tournamentId);
  const query = useBracketQuery(tournamentId);
  useTournamentSubscription(tournamentId);

  const openDetail = () => navigation.navigate('TournamentDetail', { tournamentId }, { pop: true });

  function renderContent() {
    if (!hasDisplayableData(query)) {
      return (
        <View style={styles.fallback}>
          <QueryFallback query={query} skeleton={<SkeletonCards count={4} height={102} />} />
        </View>
      );
    }
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon="tournament"
          title="No bracket yet"
          message="It appears here as soon as the organizer seeds the players."
          action={{ label: 'See the schedule', onPress: openDetail }}
        />
      );
    }
    return (
      <BracketView
        key={tournamentId}
        matches={query.data}
        summary={tournament ? <TournamentSummary tournament={tournament} /> : <View />}
        onRefresh={() => Promise.all([query.refetch(), refetchTournament()])}
      />
    );
  }

  const infoButton = (
    <IconButton icon="information-outline" label="Tournament details" onPress={openDetail} />
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={tournament?.name ?? 'Bracket'} right={infoButton} />}
      updatedAt={query.dataUpdatedAt}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  fallback: { flex: 1, padding: spacing.gutter },
});
