import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row for RowGroup. A pressable row ends in a chevron unless `trailing` is given (null for none).
 * `action` is a second control, such as an IconButton, kept outside the pressable area.
 * `titleLineCount={1}` suits a gamer tag, which has no space to wrap at.
 */
export function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  iconColor = 'accent',
  leading,
  value,
  onPress,
  trailing = onPress ? <Icon name="chevron-right" size={22} color="dim" /> : null,
  action,
  destructive = false,
  disabled = false,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.wrapper}>
      <Container
        {...(onPress && { onPress, disabled })}
        style={[styles.row, action && styles.besideAction, disabled && styles.disabled, style]}
        {...props}
      >
        {leading}
        {icon && <Icon name={icon} size={22} color={destructive ? 'error' : iconColor} />}
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={destructive ? 'error' : 'text'}
            numberOfLines={titleLineCount}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="dim">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="muted" align="right" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  besideAction: { paddingRight: 0 },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
  action: { paddingRight: spacing.sm },
});
