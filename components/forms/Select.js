import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors, inputTypography, typography } from '../../styles';
import { AppText, Button, Icon, InputFrame, Sheet, Touchable } from '../ui';

const NO_SELECTION = '';

/** Picker reports strings on some platforms, so values are matched by their string form. */
function OptionPicker({ label, options, placeholder, value, onChange, ...pickerProps }) {
  function handleValueChange(pickerValue) {
    onChange(options.find((option) => String(option.value) === pickerValue)?.value ?? null);
  }

  return (
    <Picker
      accessibilityLabel={label}
      testID={`picker-${label}`}
      selectedValue={String(value ?? NO_SELECTION)}
      onValueChange={handleValueChange}
      {...pickerProps}
    >
      <Picker.Item label={placeholder} value={NO_SELECTION} />
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
}

/** iOS has an inline wheel and no pop-up, so the wheel goes in a sheet. */
function WheelTrigger({ text, disabled, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={pickerProps.label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      <Sheet
        visible={isOpen}
        title={pickerProps.label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <OptionPicker itemStyle={styles.wheelItem} {...pickerProps} />
      </Sheet>
    </>
  );
}

/** Picks one of `options` (`{ value, label }`) with the platform's picker. No selection is null. */
export function Select({ placeholder = 'Select', invalid, disabled = false, ...props }) {
  const selectedOption = props.options.find((option) => option.value === props.value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <InputFrame invalid={invalid} disabled={disabled}>
      <AppText aria-hidden color={selectedOption ? 'text' : 'dim'} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-down" size={22} color="dim" />
      {Platform.OS === 'ios' ? (
        <WheelTrigger text={text} placeholder={placeholder} disabled={disabled} {...props} />
      ) : (
        <OptionPicker
          prompt={props.label}
          placeholder={placeholder}
          enabled={!disabled}
          style={styles.invisiblePicker}
          {...props}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  text: { ...inputTypography, flex: 1, paddingVertical: 8 },
  // Covers the frame, so that a tap opens the platform's own list.
  invisiblePicker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheelItem: { ...inputTypography, fontSize: typography.heading.fontSize, color: colors.text },
});
