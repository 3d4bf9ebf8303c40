import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirm } from '../../hooks/useConfirm';
import { showErrorToast, showToast } from '../../stores/toast';
import { Button, Row } from '../ui';
import { ReasonDialog } from '../forms';

/** Approve asks for a confirmation and Reject for a reason. Both callbacks return a promise. */
export function DecisionButtons({
  name,
  approvalMessage,
  rejectionMessage,
  rejectionPresets,
  onApprove,
  onReject,
}) {
  const confirm = useConfirm();
  const [isRejecting, setIsRejecting] = useState(false);

  async function approve() {
    const isConfirmed = await confirm({
      title: `Approve ${name}?`,
      message: approvalMessage,
      confirmLabel: 'Yes, approve',
    });
    if (isConfirmed) await onApprove().then(() => showToast(`Approved ${name}`), showErrorToast);
  }

  async function reject(reason) {
    try {
      await onReject(reason);
      showToast(`Rejected ${name}`);
    } catch (error) {
      if (error.code !== 'already_reviewed') throw error;
      // The refetch removes this card together with its dialog, so the dialog cannot explain.
      showErrorToast(error);
    }
    setIsRejecting(false);
  }

  return (
    <Row wrap>
      <Button
        compact
        variant="secondary"
        label="Reject"
        aria-label={`Reject ${name}`}
        onPress={() => setIsRejecting(true)}
        style={styles.button}
      />
      <Button
        compact
        label="Approve"
        icon="check"
        aria-label={`Approve ${name}`}
        onPress={approve}
        style={styles.button}
      />
      {isRejecting && (
        <ReasonDialog
          submitLabel="Send rejection"
          title={`Reject ${name}?`}
          message={rejectionMessage}
          presets={rejectionPresets}
          onSubmit={reject}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
