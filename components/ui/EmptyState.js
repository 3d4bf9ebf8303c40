import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/**
 * `action` holds Button's props for the next step: `{ label, onPress, icon }`.
 * It fills a screen, or with `compact` takes the place of one card in a section.
 */
export function EmptyState({ icon, title, message, action, tone = 'accent', compact = false }) {
  const { color, background } = tones[tone];
  const iconSize = compact ? 24 : 34;

  return (
    <View style={[styles.state, compact ? styles.compact : styles.full]}>
      <View style={[styles.iconTile, { backgroundColor: background, padding: iconSize / 2 }]}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
      <View style={[styles.text, !compact && styles.fullText]}>
        <AppText role="heading" variant={compact ? 'bodyStrong' : 'heading'} align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant={compact ? 'caption' : 'body'} color="muted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button compact={compact} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', alignSelf: 'stretch', justifyContent: 'center' },
  full: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  compact: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  iconTile: { borderRadius: radii.round },
  text: { gap: spacing.xs, maxWidth: 320 },
  fullText: { maxWidth: 280 },
  action: { minWidth: 140, paddingHorizontal: spacing.xl },
});
