import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button, Chip, Dialog, Row } from '../ui';
import { FormError } from './FormError';
import { TextField } from './TextField';

/** Mount it to show it. `presets` are `{ label, reason }`, and `onSubmit(reason)` is awaited. */
export function ReasonDialog({
  title,
  message,
  submitLabel,
  cancelLabel = 'Cancel',
  requiredMessage = 'Say why. They will see it.',
  presets,
  onSubmit,
  onClose,
}) {
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useFormSubmit(form, ({ reason }) => onSubmit(reason));

  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          <FormError control={form.control} />
          <Button variant="danger" label={submitLabel} onPress={submit} />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <Row wrap>
        {presets.map(({ label, reason }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        rules={{ required: requiredMessage }}
        maxLength={500}
        multiline
      />
    </Dialog>
  );
}
