import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { colors } from '../../styles';
import { Chip, Row } from '../ui';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

/** A FormDialog for one reason. `presets` are `{ label, reason }`. It awaits `onSubmit(reason)`. */
export function ReasonDialog({
  requiredMessage = 'Say why. They will see it.',
  presets,
  onSubmit,
  ...dialogProps
}) {
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useFormSubmit(form, ({ reason }) => onSubmit(reason));

  return (
    <FormDialog control={form.control} submitVariant="danger" onSubmit={submit} {...dialogProps}>
      <Row wrap>
        {presets.map(({ label, reason }) => (
          <Chip
            key={label}
            label={label}
            style={styles.preset}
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
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  // A chip's own colour is that of the dialog.
  preset: { backgroundColor: colors.raised },
});
