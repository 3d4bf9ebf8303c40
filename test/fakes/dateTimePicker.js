import { View } from 'react-native';

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function Control({ label, disabled, onChange, children }) {
  return (
    <View accessible aria-label={label} aria-disabled={disabled} onChange={onChange}>
      {children}
    </View>
  );
}

export const fakeDateTimePicker = { Control };
