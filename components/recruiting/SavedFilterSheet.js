import { Controller, useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormError, TextField } from '../forms';
import { AppText, Button, RowGroup, Sheet, SwitchRow } from '../ui';

export const MAX_FILTER_NAME_LENGTH = 60;

/** Edits the `{ name, notify }` of a saved filter. `onSubmit(values)` returns a promise. */
export function SavedFilterSheet({ title, summary, values, onSubmit, footer, ...sheetProps }) {
  const form = useForm({ values });
  const submit = useFormSubmit(form, async (editedValues) => {
    await onSubmit(editedValues);
    sheetProps.onClose();
  });

  return (
    <Sheet
      title={title}
      footer={
        <>
          <FormError control={form.control} />
          <Button label="Save" onPress={submit} />
          {footer}
        </>
      }
      {...sheetProps}
    >
      <AppText color="muted">{summary}</AppText>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        maxLength={MAX_FILTER_NAME_LENGTH}
        rules={{ validate: (name) => name.trim() !== '' || 'Name this search.' }}
      />
      <Controller
        control={form.control}
        name="notify"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              title="Notify me"
              subtitle="About new matches, at most hourly"
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </Sheet>
  );
}
