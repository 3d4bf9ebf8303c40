import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../styles';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** `label`, which screen readers announce, defaults to `placeholder`. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  style,
  ...props
}) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="dim"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
      style={[styles.field, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 50, backgroundColor: colors.card, borderRadius: radii.row },
  clear: { marginRight: -spacing.md },
});
