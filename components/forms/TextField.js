import { useController } from 'react-hook-form';

import { formatNumber } from '../../utils/numbers';
import { AppText, Input } from '../ui';
import { Field } from './Field';

function buildRules({ validate, ...rules } = {}, maxLength) {
  return {
    ...rules,
    maxLength: maxLength && {
      value: maxLength,
      message: `Use ${formatNumber(maxLength)} characters or fewer.`,
    },
    validate: {
      ...(rules.required && { isNotBlank: (text) => text.trim() !== '' || rules.required }),
      ...(typeof validate === 'function' ? { validate } : validate),
    },
  };
}

/**
 * `rules.required` is a message, and also refuses blank text. `maxLength` is a validation rule, so
 * pasted text is never cut. With `multiline` it also shows a counter. Other props go to TextInput.
 */
export function TextField({
  control,
  name,
  rules,
  label,
  optional,
  hint,
  maxLength,
  style,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name, rules: buildRules(rules, maxLength) });
  const text = String(value ?? '');
  const counter = inputProps.multiline && maxLength && (
    <AppText variant="caption" color={text.length > maxLength ? 'error' : 'dim'}>
      {formatNumber(text.length)}/{formatNumber(maxLength)}
    </AppText>
  );

  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error?.message}
      counter={counter}
      style={style}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={invalid}
        {...inputProps}
      />
    </Field>
  );
}
