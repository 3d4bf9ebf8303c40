import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TONE_ICONS = {
  neutral: 'information',
  accent: 'information',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** An inline message in a tinted box. `children`, such as a button, go below the text. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  style,
  children,
  ...props
}) {
  const { color, background, border } = tones[tone];

  return (
    <View
      style={[styles.notice, { backgroundColor: background, borderColor: border }, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="caption" color={title ? 'muted' : 'text'}>
            {message}
          </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  actions: { alignItems: 'flex-start', gap: spacing.sm, marginTop: spacing.sm },
});
