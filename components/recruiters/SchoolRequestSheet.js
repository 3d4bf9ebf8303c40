import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { STATE_OPTIONS } from '../../constants/states';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { SelectField, TextField } from '../forms';
import { AppText, Button, Sheet } from '../ui';

/** Calls `onSubmit({ name, state })`. Nothing is sent until the application is. */
export function SchoolRequestSheet({ visible, suggestedName, onSubmit, onClose }) {
  const form = useForm({ defaultValues: { name: '', state: null } });
  const submit = useFormSubmit(form, ({ name, state }) => onSubmit({ name: name.trim(), state }));

  useEffect(() => {
    if (!form.getFieldState('name').isDirty) form.setValue('name', suggestedName);
  }, [form, suggestedName]);

  return (
    <Sheet
      visible={visible}
      title="Request a school"
      onClose={onClose}
      footer={<Button label="Use this school" onPress={submit} />}
    >
      <AppText color="muted">We'll review it together with your application.</AppText>
      <TextField
        control={form.control}
        name="name"
        label="School name"
        rules={{ validate: (name) => name.trim().length > 1 || "Enter the school's full name." }}
        maxLength={120}
        autoCapitalize="words"
      />
      <SelectField
        control={form.control}
        name="state"
        label="State"
        options={STATE_OPTIONS}
        rules={{ required: "Pick the school's state." }}
      />
    </Sheet>
  );
}
