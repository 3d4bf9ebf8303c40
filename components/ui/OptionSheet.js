import { playSelectionHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** Picks one of `options` (`{ value, label, description, leading }`) and closes. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    playSelectionHaptic();
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon name="check" size={22} color="accent" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
