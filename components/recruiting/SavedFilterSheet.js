import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormError, SwitchField, TextField } from '../forms';
import { AppText, Button, RowGroup, Sheet } from '../ui';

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
        rules={{ required: 'Name this search.' }}
      />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="notify"
          title="Notify me"
          subtitle="Of new players, at most hourly"
        />
      </RowGroup>
    </Sheet>
  );
}
