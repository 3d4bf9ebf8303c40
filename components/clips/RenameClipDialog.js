import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { updateClip } from '../../services/api/clips';
import { cacheEditedClip } from '../../services/clipCache';
import { FormDialog } from '../forms';
import { ClipTitleField } from './ClipTitleField';

export function RenameClipDialog({ clip, onClose }) {
  const form = useForm({ defaultValues: { title: clip.title } });
  const submit = useFormSubmit(form, async (changes) => {
    cacheEditedClip(await updateClip(clip.id, changes));
    onClose();
  });

  return (
    <FormDialog
      control={form.control}
      title="Rename clip"
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <ClipTitleField control={form.control} autoFocus onSubmitEditing={submit} />
    </FormDialog>
  );
}
