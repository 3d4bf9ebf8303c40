import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, tones } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Card, Icon, Row } from '../ui';

const MIN_TILE_WIDTH = 76;

/** `tiles` are `{ label, count, icon, tone, onPress }`. A tile takes its tone only above 0. */
export function CountTiles({ tiles, tileStyle }) {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Row wrap style={styles.row}>
      {tiles.map(({ label, count, icon, tone, onPress }) => (
        <Card
          key={label}
          aria-label={`${label}: ${count}`}
          tone={count > 0 ? tone : undefined}
          onPress={onPress}
          style={[styles.tile, { flexBasis }, tileStyle]}
        >
          <Row wrap gap="xs" style={styles.count}>
            <Icon name={icon} size={20} color={count > 0 ? tones[tone].color : 'dim'} />
            <AppText variant="heading" color={count > 0 ? 'text' : 'dim'}>
              {formatNumber(count)}
            </AppText>
          </Row>
          <AppText variant="small" color="muted" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  count: { justifyContent: 'center' },
});
