import { useForm } from 'react-hook-form';

import { REPORT_TARGETS } from '../../constants/reports';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { CheckboxField, FormDialog, TextField } from '../forms';
import { Column } from '../ui';

const requireAnAction = (_, values) =>
  values.removes_content || values.suspends_user || 'Choose at least one action.';

/** Mount it to show it. `onSubmit(resolution)` is awaited. */
export function ReportActionDialog({ report, onSubmit, onClose }) {
  const form = useForm({
    defaultValues: { removes_content: false, suspends_user: false, note: '' },
  });
  const submit = useFormSubmit(form, onSubmit);

  return (
    <FormDialog
      control={form.control}
      title="Take action"
      submitLabel="Confirm"
      submitVariant="danger"
      onSubmit={submit}
      onClose={onClose}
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
    </FormDialog>
  );
}
