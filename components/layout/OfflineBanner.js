import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { BAR_MAX_FONT_SCALE, spacing, tones } from '../../styles';
import { formatTimeAgo } from '../../utils/dates';
import { AppText, Icon, Row } from '../ui';

/** Shown only while offline. `updatedAt`, a query's `dataUpdatedAt`, adds the age of its data. */
export function OfflineBanner({ message, updatedAt }) {
  if (useIsOnline()) return null;

  const detail = message ?? (updatedAt ? `Last updated ${formatTimeAgo(updatedAt)}.` : '');
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="gold" />
      <AppText
        variant="caption"
        color="gold"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.text}
      >
        {`You're offline. ${detail}`.trim()}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  text: { flex: 1 },
});
