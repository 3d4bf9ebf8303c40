import { Button, Dialog } from '../ui';
import { FormError } from './FormError';

/** A form in a dialog. Mount it to show it. `onSubmit` is the handler of `useFormSubmit`. */
export function FormDialog({
  control,
  submitLabel,
  submitVariant,
  cancelLabel = 'Cancel',
  onSubmit,
  onClose,
  ...dialogProps
}) {
  return (
    <Dialog
      visible
      onClose={onClose}
      actions={
        <>
          <FormError control={control} />
          <Button variant={submitVariant} label={submitLabel} onPress={onSubmit} />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
      {...dialogProps}
    />
  );
}
