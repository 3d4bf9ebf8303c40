import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Field, FormScreen, TextField } from '../forms';
import { TextLink } from '../ui';
import { SchoolPicker } from './SchoolPicker';
import { SchoolRow } from './SchoolRow';

function buildRequestBody({ school, ...fields }) {
  return school.id ? { ...fields, school_id: school.id } : { ...fields, school_request: school };
}

/**
 * A whole screen for the fields `school`, `display_name` and `title` of `form`. It shows the school
 * picker while `school` is null or being changed. `onSubmit` gets the body for the API. `intro` goes
 * above the fields and `children` below them. Other props go to FormScreen.
 */
export function RecruiterForm({ form, intro, onSubmit, children, ...screenProps }) {
  const { control } = form;
  const school = useWatch({ control, name: 'school' });
  const [isChangingSchool, setIsChangingSchool] = useState(false);
  usePreventRemove(isChangingSchool, () => setIsChangingSchool(false));

  function pickSchool(pickedSchool) {
    form.setValue('school', pickedSchool, { shouldDirty: true });
    form.clearErrors('root');
    setIsChangingSchool(false);
  }

  if (school === null || isChangingSchool) {
    return (
      <SchoolPicker title={screenProps.title} backdrop={screenProps.backdrop} onPick={pickSchool} />
    );
  }

  return (
    <FormScreen
      form={form}
      onSubmit={(values) => onSubmit(buildRequestBody(values))}
      {...screenProps}
    >
      {intro}
      <Field label="School" hint={school.id ? undefined : "New to FirstPick. We'll review it too."}>
        <SchoolRow
          school={school}
          trailing={
            <TextLink
              label="Change"
              aria-label="Change school"
              onPress={() => setIsChangingSchool(true)}
            />
          }
        />
      </Field>
      <TextField
        control={control}
        name="display_name"
        label="Full name"
        rules={{ required: 'Enter your name.' }}
        maxLength={40}
        hint="As it appears on your school's staff page."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <TextField
        control={control}
        name="title"
        label="Job title"
        rules={{ required: 'Enter your job title.' }}
        maxLength={60}
        placeholder="Head esports coach"
        autoComplete="organization-title"
        enterKeyHint="done"
      />
      {children}
    </FormScreen>
  );
}
