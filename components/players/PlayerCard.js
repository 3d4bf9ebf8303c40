import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles';
import { formatCount, formatNumber } from '../../utils/numbers';
import { formatClassAndState, getTierTone } from '../../utils/players';
import { AppText, Avatar, Badge, Card, Row } from '../ui';
import { GpaBadge } from './GpaBadge';

/**
 * A player in a list. It shows the entry for `gameId`, or else the highest-tier one with its game's
 * name. `action` is an IconButton for the top corner, and `children` go below the badges.
 *
 * @param {{ player: import('../../services/api/players').PlayerCard }} props
 */
export function PlayerCard({ player, gameId, onPress, action, children, ...cardProps }) {
  const isLargeText = useIsLargeText();
  const filteredEntry = player.game_entries.find((entry) => entry.game_id === gameId);
  const entry = filteredEntry ?? player.game_entries[0];

  return (
    <View>
      <Card onPress={onPress} style={styles.card} {...cardProps}>
        <Row gap="md" style={[styles.header, action && styles.besideAction]}>
          <Avatar name={player.display_name} size={44} />
          <View style={styles.fill}>
            <View style={styles.names}>
              <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {player.display_name}
              </AppText>
              <AppText variant="caption" color="dim" numberOfLines={1} style={styles.name}>
                {player.gamer_tag}
              </AppText>
            </View>
            <AppText variant="caption" color="dim">
              {[formatClassAndState(player), entry?.role].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </Row>
        <View style={isLargeText ? styles.stackedFooter : styles.inlineFooter}>
          <Row wrap style={[styles.badges, !isLargeText && styles.fill]}>
            {entry && (
              <Badge
                label={filteredEntry ? entry.tier_name : `${entry.game_name} · ${entry.tier_name}`}
                tone={getTierTone(entry.rank_tier)}
              />
            )}
            <GpaBadge player={player} />
            {player.ready_clip_count > 0 && (
              <Badge
                icon="play"
                label={String(player.ready_clip_count)}
                role="img"
                aria-label={formatCount(player.ready_clip_count, 'clip')}
              />
            )}
            {player.is_interested && <Badge icon="heart" label="Interested in you" tone="accent" />}
            {player.committed_school_name && (
              <Badge icon="school" label={`Committed to ${player.committed_school_name}`} />
            )}
          </Row>
          <AppText variant="subheading" color="gold">
            {formatNumber(player.varsity_score)}
          </AppText>
        </View>
        {children}
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  fill: { flex: 1 },
  besideAction: { paddingRight: sizes.touchTarget - spacing.md },
  header: { alignItems: 'flex-start' },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  name: { maxWidth: '100%' },
  inlineFooter: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  stackedFooter: { gap: spacing.xs },
  badges: { gap: 6 },
  action: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
