import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { formatNationalRank } from '../../utils/players';
import { AppText, Avatar, Card, Row } from '../ui';

const MIN_LONG_RANK = 10_000;

function StackedRow({ nationalRank, title, subtitle, score, ...cardProps }) {
  return (
    <Card style={styles.stackedRow} {...cardProps}>
      <Row spread wrap>
        <AppText variant="bodyStrong" color="muted">
          {formatNationalRank(nationalRank)}
        </AppText>
        <AppText variant="bodyStrong" color="gold">
          {formatNumber(score)}
        </AppText>
      </Row>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color="dim">
        {subtitle}
      </AppText>
    </Card>
  );
}

function InlineRow({ nationalRank, name, title, subtitle, score, maxFontScale, ...cardProps }) {
  const textProps = { variant: 'bodyStrong', maxFontSizeMultiplier: maxFontScale };

  return (
    <Card padded={false} style={styles.inlineRow} {...cardProps}>
      <AppText
        {...textProps}
        variant={nationalRank >= MIN_LONG_RANK ? 'tab' : 'bodyStrong'}
        color="muted"
        align="center"
        style={styles.rank}
      >
        {nationalRank === null ? '–' : formatNumber(nationalRank)}
      </AppText>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText {...textProps} numberOfLines={1}>
          {title}
        </AppText>
        <AppText {...textProps} variant="caption" color="dim" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <AppText {...textProps} color="gold">
        {formatNumber(score)}
      </AppText>
    </Card>
  );
}

/**
 * A null `nationalRank` is drawn as a dash. `name` gives the avatar its initials. A `pinned` row
 * caps its text size, so that it leaves room for the list.
 */
export function RankingRow({ name, pinned = false, ...props }) {
  if (useIsLargeText() && !pinned) return <StackedRow {...props} />;
  return (
    <InlineRow name={name} maxFontScale={pinned ? BAR_MAX_FONT_SCALE : undefined} {...props} />
  );
}

const styles = StyleSheet.create({
  stackedRow: { gap: 0, borderRadius: radii.row },
  inlineRow: {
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
