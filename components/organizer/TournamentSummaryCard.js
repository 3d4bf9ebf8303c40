import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { formatDateTime } from '../../utils/dates';
import { MANAGED_STATE_BADGES } from '../../utils/organizerLabels';
import { hasBracket } from '../../utils/tournaments';
import { AppText, Badge, Card, Column, GameBanner, Row, StatColumns } from '../ui';

export function TournamentSummaryCard({ tournament }) {
  const { registered_count: entrantCount, capacity } = tournament;
  const stateStats = hasBracket(tournament)
    ? [
        { label: 'Entrants', value: entrantCount },
        { label: 'Rounds', value: tournament.round_count },
      ]
    : [
        { label: 'Entrants', value: `${entrantCount}/${capacity}` },
        { label: 'Checked in', value: tournament.checked_in_count },
      ];
  const stats = [...stateStats, { label: 'Scouting', value: tournament.scouting_count }];

  return (
    <Card padded={false}>
      <GameBanner gameName={tournament.game_name}>
        <Row>
          <Badge onArt {...MANAGED_STATE_BADGES[tournament.state]} />
        </Row>
        <Column gap="xxs">
          <AppText variant="overline">{tournament.game_name}</AppText>
          <AppText role="heading" variant="title">
            {tournament.name}
          </AppText>
          <AppText variant="label">{formatDateTime(tournament.starts_at)}</AppText>
        </Column>
      </GameBanner>
      <StatColumns stats={stats} style={styles.stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: { padding: spacing.md },
});
