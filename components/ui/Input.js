import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, DISABLED_OPACITY, inputTypography, radii, sizes, spacing } from '../../styles';
import { Icon } from './Icon';

/** The frame that text inputs and selects share. */
export function InputFrame({ focused, invalid, disabled, style, ...props }) {
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
}

/** A framed TextInput without a visible label. Forms use TextField instead. */
export function Input({ icon, trailing, invalid, style, inputStyle, onFocus, onBlur, ...props }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame
      focused={isFocused}
      invalid={invalid}
      disabled={props.editable === false}
      style={style}
    >
      {icon && <Icon name={icon} size={22} color="dim" />}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance="dark"
        placeholderTextColor={colors.dim}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    backgroundColor: colors.row,
    borderColor: colors.borderStrong,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  focused: { borderColor: colors.focus },
  invalid: { borderColor: colors.error },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    ...inputTypography,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
