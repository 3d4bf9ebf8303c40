import { useForm } from 'react-hook-form';

import { REPORT_TARGETS } from '../../constants/reports';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { CheckboxField, FormError, TextField } from '../forms';
import { Button, Column, Dialog } from '../ui';

const requireAnAction = (_, values) =>
  values.removes_content || values.suspends_user || 'Choose at least one action.';

/** Mount it to show it. `onSubmit(resolution)` is awaited. */
export function ReportActionDialog({ report, onSubmit, onClose }) {
  const form = useForm({
    defaultValues: { removes_content: false, suspends_user: false, note: '' },
  });
  const submit = useFormSubmit(form, onSubmit);

  return (
    <Dialog
      visible
      title="Take action"
      onClose={onClose}
      actions={
        <>
          <FormError control={form.control} />
          <Button variant="danger" label="Confirm" onPress={submit} />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Column gap="xs">
        {report.can_remove_content && (
          <CheckboxField
            control={form.control}
            name="removes_content"
            label={REPORT_TARGETS[report.target_type].removalLabel}
            rules={{ deps: 'note' }}
          />
        )}
        {report.can_suspend_user && (
          <CheckboxField
            control={form.control}
            name="suspends_user"
            label={`Suspend ${report.reported_user.name}`}
            rules={{ deps: 'note' }}
          />
        )}
      </Column>
      <TextField
        control={form.control}
        name="note"
        label="Reason"
        hint="They will see this. Don't say who reported."
        rules={{ required: 'Say why. They will see it.', validate: requireAnAction }}
        maxLength={500}
        multiline
      />
    </Dialog>
  );
}
