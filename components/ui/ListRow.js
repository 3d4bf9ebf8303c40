import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A badge that would leave the text less than this goes below it.
const MIN_TEXT_WIDTH = 130;

/**
 * A row for RowGroup. A pressable row ends in a chevron unless it has a `badge`, or `trailing` is
 * given (null for none).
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
  badge,
  trailing = onPress && !badge ? <Icon name="chevron-right" size={22} color="dim" /> : null,
  action,
  destructive = false,
  disabled = false,
  style,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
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
        <View style={styles.content}>
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
          {badge}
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
  besideAction: { paddingRight: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%' },
  action: { paddingRight: spacing.sm },
});
