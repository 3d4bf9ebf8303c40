import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../../styles';

/** iOS draws the value itself, and opens its own calendar and wheels. */
function InlineControl({ label, value, onChange, disabled }) {
  return (
    <View style={styles.control}>
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        disabled={disabled}
        value={value}
        onValueChange={(event, date) => onChange(date)}
      />
    </View>
  );
}

/** Android has one dialog for the date and one for the time. Dismissing either changes nothing. */
function DialogControl({ label, value, onChange, disabled, children }) {
  function openTimeDialog(dateEvent, date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (timeEvent, dateAndTime) => onChange(dateAndTime),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value.toLocaleString()}
      disabled={disabled}
      onPress={() =>
        DateTimePickerAndroid.open({ mode: 'date', value, onValueChange: openTimeDialog })
      }
      style={styles.control}
    >
      {children}
    </Pressable>
  );
}

/**
 * `Control` edits a Date in local time. It takes `label`, `value`, `onChange` and `disabled`, and
 * shows `children`, the value as text, where the platform does not draw it.
 */
export const dateTimePicker = { Control: Platform.OS === 'ios' ? InlineControl : DialogControl };

const styles = StyleSheet.create({
  control: { flex: 1, alignSelf: 'stretch', alignItems: 'flex-start', justifyContent: 'center' },
});
