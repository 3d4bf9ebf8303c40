import { StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, colors, fonts, radii, spacing, tones } from '../../styles';
import { formatBadgeCount } from '../../utils/numbers';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `tone` is a key of `tones`. `onArt` gives it a dark ground, for use over game art. */
export function Badge({ label, tone = 'neutral', icon, onArt = false, style, ...props }) {
  const { color, background } = tones[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: onArt ? colors.overlay : background }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** The red count of unread items. It renders nothing for 0. */
export function CountBadge({ count, style }) {
  if (!count) return null;

  return (
    <View style={[styles.count, style]}>
      <AppText variant="tab" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
  count: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    backgroundColor: colors.danger,
    borderRadius: radii.round,
  },
});
