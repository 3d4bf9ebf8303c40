import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/**
 * A dropdown filter over `options` (`{ value, label }`). A null `value` means no filter, and shows
 * `placeholder`, such as "All games". `label`, such as "Game", titles the sheet.
 */
export function FilterChip({ label, placeholder, options, value = null, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? placeholder;

  return (
    <>
      <Chip
        role="button"
        label={text}
        aria-label={`${label}: ${text}`}
        trailingIcon="chevron-down"
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={[{ value: null, label: placeholder }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
