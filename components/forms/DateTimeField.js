import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useController } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { AppText, Icon, InputFrame } from '../ui';
import { Field } from './Field';

/** Edits an ISO instant in local time. Until the user picks another, the string is left as it is. */
export function DateTimeField({ control, name, rules, label, hint, disabled = false }) {
  const { Control } = useServices().dateTimePicker;
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputFrame invalid={fieldState.invalid} disabled={disabled}>
        <Icon name="calendar-clock" size={22} color="dim" />
        <Control
          label={label}
          value={new Date(field.value)}
          disabled={disabled}
          onChange={(date) => field.onChange(startOfMinute(date).toISOString())}
        >
          <AppText aria-disabled={disabled}>
            {format(field.value, 'EEE, MMM d, yyyy · h:mm a')}
          </AppText>
        </Control>
      </InputFrame>
    </Field>
  );
}
