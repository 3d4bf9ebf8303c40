import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { updateClip } from '../../services/api/clips';
import { cacheEditedClip } from '../../services/clipCache';
import { FormError } from '../forms';
import { Button, Dialog } from '../ui';
import { ClipTitleField } from './ClipTitleField';

export function RenameClipDialog({ clip, onClose }) {
  const form = useForm({ defaultValues: { title: clip.title } });
  const submit = useFormSubmit(form, async (changes) => {
    cacheEditedClip(await updateClip(clip.id, changes));
    onClose();
  });

  return (
    <Dialog
      visible
      title="Rename clip"
      onClose={onClose}
      actions={
        <>
          <Button label="Save" onPress={submit} />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <ClipTitleField control={form.control} autoFocus onSubmitEditing={submit} />
      <FormError control={form.control} />
    </Dialog>
  );
}
