import { useController } from 'react-hook-form';

import { Checkbox } from '../ui';
import { Field } from './Field';

export function CheckboxField({ control, name, rules, hint, style, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field hint={hint} error={fieldState.error?.message} style={style}>
      <Checkbox checked={Boolean(field.value)} onChange={field.onChange} {...props} />
    </Field>
  );
}
