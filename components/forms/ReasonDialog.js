import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormError, TextField } from '../forms';
import { Button, Chip, Dialog, Row } from '../ui';

/** Mount it to show it. `presets` are `{ label, reason }`, and `onReject(reason)` is awaited. */
export function RejectionDialog({ title, message, presets, onReject, onClose }) {
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useFormSubmit(form, ({ reason }) => onReject(reason));

  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          <FormError control={form.control} />
          <Button variant="danger" label="Send rejection" onPress={submit} />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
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
        rules={{ required: 'Say why. The recruiter will see it.' }}
        maxLength={500}
        multiline
      />
    </Dialog>
  );
}
