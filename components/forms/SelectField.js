import { useController } from 'react-hook-form';

import { Field } from './Field';
import { Select } from './Select';

export function SelectField({ control, name, rules, label, optional, hint, style, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <Select
        label={label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}
