import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormError, TextField } from '../forms';
import { Button, Dialog } from '../ui';

/** Confirms a destructive change, with an optional reason. Mount it only while it is shown. */
export function ReasonDialog({
  title,
  message,
  hint,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useFormSubmit(form, async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });

  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          <FormError control={form.control} />
          <Button variant="danger" label={confirmLabel} onPress={submit} />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        optional
        maxLength={500}
      />
    </Dialog>
  );
}
