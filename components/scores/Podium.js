import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { formatNationalRank } from '../../utils/players';
import { AppText, Avatar, Card, Icon, Row } from '../ui';

export const PODIUM_SIZE = 3;

// From left to right. `rowIndex` is the index in the rankings.
const STEPS = [
  { rowIndex: 1, icon: 'medal', color: 'silver', avatarSize: 54 },
  { rowIndex: 0, icon: 'crown', color: 'gold', avatarSize: 68 },
  { rowIndex: 2, icon: 'medal', color: 'bronze', avatarSize: 54 },
];

/** The first three `rows`. Each shows its national rank, since a filter leaves gaps. */
export function Podium({ rows, viewerId, onPressRow }) {
  return (
    <Row style={styles.podium}>
      {STEPS.map(({ rowIndex, icon, color, avatarSize }) => {
        const row = rows[rowIndex];
        return (
          <Card
            key={row.id}
            padded={false}
            highlighted={row.id === viewerId}
            onPress={() => onPressRow(row)}
            style={[styles.step, rowIndex === 0 && styles.firstStep]}
          >
            <Row gap="xxs">
              <Icon name={icon} size={18} color={color} />
              <AppText variant="label" color={color}>
                {formatNationalRank(row.national_rank)}
              </AppText>
            </Row>
            <Avatar
              name={row.display_name}
              size={avatarSize}
              ringColor={color}
              style={styles.avatar}
            />
            <AppText variant="label" numberOfLines={1} style={styles.tag}>
              {row.gamer_tag}
            </AppText>
            <AppText variant="subheading" color="gold">
              {formatNumber(row.varsity_score)}
            </AppText>
            <AppText variant="small" color="dim" align="center">
              {row.grad_year} · {row.state}
            </AppText>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end' },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  firstStep: { paddingVertical: 14, borderColor: colors.gold },
  avatar: { marginVertical: 6 },
  tag: { maxWidth: '100%' },
});
