import { playSelectionHaptic } from '../../utils/haptics';
import { Chip, Row } from '../ui';

/**
 * Picks one of `options` (`{ value, label, icon }`), or with `multiple` an array of their values.
 * With `clearable`, tapping the selected chip sets null.
 */
export function ChoiceChips({ label, options, value, onChange, multiple = false, clearable }) {
  const isSelected = (option) => (multiple ? value.includes(option.value) : value === option.value);

  function getNextValue(option) {
    if (!isSelected(option)) return multiple ? [...value, option.value] : option.value;
    if (multiple) return value.filter((selectedValue) => selectedValue !== option.value);
    return clearable ? null : value;
  }

  return (
    <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={isSelected(option) ? 'check' : option.icon}
          selected={isSelected(option)}
          onPress={() => {
            playSelectionHaptic();
            onChange(getNextValue(option));
          }}
        />
      ))}
    </Row>
  );
}
