import { SUSPENSION_PRESETS } from '../../constants/reports';
import {
  useOrganizerAction,
  useOrganizerMutation,
} from '../../hooks/organizer/useOrganizerMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { revokeRecruiter } from '../../services/api/approvals';
import { reinstateUser, suspendUser } from '../../services/api/moderation';
import { getAccountName } from '../../utils/accounts';
import { ReasonRow } from '../forms';
import { ListRow, RowGroup } from '../ui';

const REVOCATION_PRESETS = [
  { label: 'Left the school', reason: 'You no longer recruit for this school.' },
  { label: "Couldn't confirm", reason: "Your school couldn't confirm your role." },
];

export function UserActions({ user }) {
  const confirm = useConfirm();
  const sendSuspension = useOrganizerMutation(suspendUser);
  const sendReinstatement = useOrganizerAction(reinstateUser);
  const sendRevocation = useOrganizerMutation(revokeRecruiter);
  const name = getAccountName(user);

  async function reinstate() {
    const isConfirmed = await confirm({
      title: `Reinstate ${name}?`,
      message: 'They can sign in again and their profile returns. Forfeited matches stand.',
      confirmLabel: 'Reinstate',
    });
    if (isConfirmed) await sendReinstatement(user.id, 'Account reinstated');
  }

  return (
    <RowGroup>
      {user.recruiter?.status === 'verified' && (
        <ReasonRow
          icon="shield-off"
          label="Revoke verification"
          title={`Revoke ${name}'s verification?`}
          message="They can still browse, but can't message players or see recruiters-only profiles."
          submitLabel="Revoke"
          presets={REVOCATION_PRESETS}
          successMessage="Verification revoked"
          onSubmit={(reason) => sendRevocation({ recruiterId: user.id, reason })}
        />
      )}
      {user.status === 'suspended' ? (
        <ListRow icon="account-check" title="Reinstate account" onPress={reinstate} />
      ) : (
        <ReasonRow
          icon="account-cancel"
          label="Suspend account"
          title={`Suspend ${name}?`}
          message="They are signed out, hidden from everyone and removed from their tournaments."
          submitLabel="Suspend"
          presets={SUSPENSION_PRESETS}
          successMessage="Account suspended"
          onSubmit={(reason) => sendSuspension({ userId: user.id, reason })}
        />
      )}
    </RowGroup>
  );
}
