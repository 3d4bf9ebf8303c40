import { useFormState } from 'react-hook-form';

import { STATE_OPTIONS } from '../../constants/states';
import { getGradYearOptions } from '../../utils/players';
import { GPA_RULES } from '../../utils/profileForm';
import { SelectField, TextField } from '../forms';

function createMinLengthRules(minLength, requiredMessage) {
  return {
    required: requiredMessage,
    validate: (text) => text.trim().length >= minLength || `Use at least ${minLength} characters.`,
  };
}

/** The fields that onboarding and the profile editor share. See `getProfileValues`. */
export function ProfileFields({ control, gpaHint = 'Unweighted, from 0.00 to 4.00.' }) {
  const savedGradYear = useFormState({ control }).defaultValues.grad_year;

  return (
    <>
      <TextField
        control={control}
        name="display_name"
        label="Display name"
        hint="Your first name and last initial are enough."
        rules={createMinLengthRules(2, 'Enter your name.')}
        maxLength={40}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="gamer_tag"
        label="Gamer tag"
        hint="Shown in brackets and rankings."
        rules={createMinLengthRules(3, 'Enter your gamer tag.')}
        maxLength={24}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="grad_year"
        label="Graduation year"
        rules={{ required: 'Choose your graduation year.' }}
        options={getGradYearOptions(savedGradYear ? [savedGradYear] : [])}
      />
      <SelectField
        control={control}
        name="state"
        label="High school state"
        rules={{ required: 'Choose your state.' }}
        options={STATE_OPTIONS}
      />
      <TextField
        control={control}
        name="gpa"
        label="GPA"
        optional
        hint={gpaHint}
        rules={GPA_RULES}
        inputMode="decimal"
      />
    </>
  );
}
