import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  colorScheme: 'dark',
};

/** The browser's own picker, as an invisible input over `children`. */
function Control({ label, value, onChange, disabled, children }) {
  return (
    <View style={styles.control}>
      {children}
      <input
        type="datetime-local"
        aria-label={label}
        disabled={disabled}
        value={format(value, "yyyy-MM-dd'T'HH:mm")}
        onClick={(event) => event.target.showPicker()}
        onChange={({ target }) => target.value && onChange(new Date(target.value))}
        style={INPUT_STYLE}
      />
    </View>
  );
}

export const dateTimePicker = { Control };

const styles = StyleSheet.create({
  control: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
