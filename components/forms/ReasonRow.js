import { useState } from 'react';

import { showToast } from '../../stores/toast';
import { ListRow } from '../ui';
import { ReasonDialog } from './ReasonDialog';

/** A destructive row that asks for a reason, then awaits `onSubmit(reason)`. */
export function ReasonRow({ icon, label, successMessage, onSubmit, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);

  async function submit(reason) {
    await onSubmit(reason);
    setIsOpen(false);
    showToast(successMessage);
  }

  return (
    <>
      <ListRow destructive icon={icon} title={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonDialog {...dialogProps} onSubmit={submit} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
