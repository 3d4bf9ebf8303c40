import { StyleSheet } from 'react-native';

import { sizes, spacing, typography } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VERTICAL_PADDING = (sizes.touchTarget - typography.label.lineHeight) / 2;

/** A small action such as "See all". It has a full touch target but takes one line of space. */
export function TextLink({ label, icon, color = 'accent', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
});
