import { useController } from 'react-hook-form';

import { ChoiceChips } from './ChoiceChips';
import { Field } from './Field';

/** An `optional` single choice can be cleared by tapping it again. */
export function ChoiceField({ control, name, rules, label, optional, hint, style, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <ChoiceChips
        label={label}
        value={field.value}
        onChange={field.onChange}
        clearable={optional}
        {...props}
      />
    </Field>
  );
}
