import { format } from 'date-fns/format';

import { SelectField, TextField } from '../forms';
import { Notice } from '../ui';

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: format(new Date(2000, index), 'MMMM'),
}));
const YEAR_MESSAGE = 'Enter the year with four digits.';

/** Has no default, example or range, so that nothing hints at the minimum age. */
export function BirthDateFields({ control }) {
  return (
    <>
      <SelectField
        control={control}
        name="birth_month"
        label="Birth month"
        rules={{ required: 'Choose the month.' }}
        options={MONTH_OPTIONS}
      />
      <TextField
        control={control}
        name="birth_year"
        label="Birth year"
        rules={{
          required: YEAR_MESSAGE,
          pattern: { value: /^\s*\d{4}\s*$/, message: YEAR_MESSAGE },
        }}
        placeholder="YYYY"
        inputMode="numeric"
        autoComplete="birthdate-year"
      />
      <Notice icon="lock" message="We don't store your birth date, and nobody sees it." />
    </>
  );
}
