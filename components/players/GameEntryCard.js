import { StyleSheet, View } from 'react-native';

import { useGamesQuery } from '../../hooks/useGamesQuery';
import { spacing } from '../../styles';
import { formatTimeAgo } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { getTierTone } from '../../utils/players';
import { listStats } from '../../utils/profileForm';
import { AppText, Badge, Card, Divider, GameGlyph, Row, StatColumns } from '../ui';

const STATS_PER_ROW = 3;
const MILLION = 1_000_000;

/** ["Headshot %", 28] → { label: "Headshot", value: "28%" } */
function formatStat([name, value]) {
  const text =
    Math.abs(value) < MILLION ? formatNumber(value) : `${formatNumber(value / MILLION)}M`;
  if (!name.endsWith(' %')) return { label: name, value: text };
  return { label: name.slice(0, -2), value: `${text}%` };
}

function splitIntoRows(stats) {
  return Array.from({ length: Math.ceil(stats.length / STATS_PER_ROW) }, (_, rowIndex) =>
    stats.slice(rowIndex * STATS_PER_ROW, (rowIndex + 1) * STATS_PER_ROW),
  );
}

/** One game on a profile: rank, role and stats. `onEdit` makes it the owner's shortcut. */
export function GameEntryCard({ entry, onEdit }) {
  const game = useGamesQuery().data?.find(({ id }) => id === entry.game_id);
  const stats = listStats(entry.stats, game?.suggested_stats).map(formatStat);
  const exactRank = entry.rank_label !== entry.tier_name && entry.rank_label;
  const details = [exactRank, entry.role].filter(Boolean).join(' · ');

  return (
    <Card onPress={onEdit}>
      <Row gap="md">
        <GameGlyph gameName={entry.game_name} size={44} />
        <View style={styles.text}>
          <Row spread wrap style={styles.line}>
            <AppText variant="bodyStrong">{entry.game_name}</AppText>
            <Badge label={entry.tier_name} tone={getTierTone(entry.rank_tier)} />
          </Row>
          <Row spread wrap style={styles.line}>
            {Boolean(details) && (
              <AppText variant="caption" color="muted">
                {details}
              </AppText>
            )}
            <AppText variant="small" color="dim">
              Updated {formatTimeAgo(entry.updated_at)}
            </AppText>
          </Row>
        </View>
      </Row>
      {onEdit && stats.length === 0 && (
        <AppText variant="label" color="accent">
          Add your stats
        </AppText>
      )}
      {stats.length > 0 && <Divider />}
      {splitIntoRows(stats).map((rowStats) => (
        <StatColumns key={rowStats[0].label} stats={rowStats} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  line: { rowGap: spacing.xxs },
});
