import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Screen, ScreenHeader } from '../../components/layout';
import { ComparisonTable } from '../../components/recruiting/ComparisonTable';
import { StageBadge } from '../../components/recruiting/StageBadge';
import {
  AppText,
  Avatar,
  hasDisplayableData,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  Section,
  SkeletonCards,
  Touchable,
} from '../../components/ui';
import { useComparisonQuery } from '../../hooks/recruiting/useRecruitingQueries';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing } from '../../styles';
import {
  buildGameTables,
  buildHeadToHeadPairs,
  buildOverviewRows,
  describeHeadToHead,
} from '../../utils/comparison';

function PlayerColumns({ players }) {
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.columns}>
      {players.map(({ profile, stage }) => (
        <Touchable
          key={profile.id}
          onPress={() => navigation.navigate('PlayerProfile', { playerId: profile.id })}
          style={styles.column}
        >
          <Avatar name={profile.display_name} size={48} />
          <AppText variant="label" align="center" numberOfLines={1} style={styles.name}>
            {profile.display_name}
          </AppText>
          {!isLargeText && <StageBadge stage={stage} />}
        </Touchable>
      ))}
    </Row>
  );
}

function HeadToHeadSection({ players, results }) {
  return (
    <Section title="Head to head">
      <RowGroup>
        {buildHeadToHeadPairs(players, results).map((pair) => (
          <ListRow
            key={`${pair.first.id}-${pair.second.id}`}
            icon="sword-cross"
            title={`${pair.first.display_name} vs ${pair.second.display_name}`}
            subtitle={describeHeadToHead(pair)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Comparison({ comparison }) {
  const games = useGamesQuery().data;
  const { players } = comparison;
  const playerNames = players.map((player) => player.profile.display_name);
  return (
    <>
      <ComparisonTable
        title="Overview"
        rows={buildOverviewRows(players)}
        playerNames={playerNames}
      />
      <HeadToHeadSection players={players} results={comparison.head_to_head} />
      {buildGameTables(players, games).map(({ gameName, rows }) => (
        <ComparisonTable key={gameName} title={gameName} rows={rows} playerNames={playerNames} />
      ))}
    </>
  );
}

/** The `playerIds` param is separated by commas. */
export default function ComparePlayersScreen({ route }) {
  const query = useComparisonQuery(route.params.playerIds.split(','));
  const header = (
    <>
      <ScreenHeader title="Compare" />
      {hasDisplayableData(query) && <PlayerColumns players={query.data.players} />}
    </>
  );

  return (
    <Screen header={header} onRefresh={query.refetch} updatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<SkeletonCards count={4} />}>
        {(comparison) => <Comparison comparison={comparison} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%' },
});
