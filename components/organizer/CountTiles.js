import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Card, Icon, Row } from '../ui';

/** `tiles` are `{ label, count, icon, tone, onPress }`. A tile takes its tone only above 0. */
export function CountTiles({ tiles }) {
  return (
    <Row wrap style={styles.row}>
      {tiles.map(({ label, count, icon, tone, onPress }) => (
        <Card
          key={label}
          aria-label={`${label}: ${count}`}
          tone={count > 0 ? tone : undefined}
          onPress={onPress}
          style={styles.tile}
        >
          <Icon name={icon} size={22} color={count > 0 ? tones[tone].color : 'dim'} />
          <AppText variant="title" color={count > 0 ? 'text' : 'dim'}>
            {formatNumber(count)}
          </AppText>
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
    flexBasis: '28%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
});
