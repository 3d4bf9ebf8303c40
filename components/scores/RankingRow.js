import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Avatar, Card } from '../ui';

/** A null `nationalRank` is drawn as a dash. `name` gives the avatar its initials. */
export function RankingRow({ nationalRank, name, title, subtitle, score, ...cardProps }) {
  return (
    <Card padded={false} style={styles.row} {...cardProps}>
      <AppText variant="bodyStrong" color="muted" align="center" style={styles.rank}>
        {nationalRank === null ? '–' : formatNumber(nationalRank)}
      </AppText>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="dim" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="gold">
        {formatNumber(score)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: spacing.sm,
    paddingRight: 14,
    borderRadius: radii.row,
  },
  rank: { minWidth: 34 },
  text: { flex: 1 },
});
