import { answerConfirmation, useConfirmationStore } from '../../stores/confirmation';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Renders the dialog that `useConfirm` requests. App mounts it once. */
export function ConfirmHost() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = request;
  const cancel = () => answerConfirmation(false);

  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={cancel}
      actions={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={cancel} />
        </>
      }
    />
  );
}
