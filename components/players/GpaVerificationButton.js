import { useQueryClient } from '@tanstack/react-query';

import { getPlayerQueryKey } from '../../hooks/players/usePlayerQuery';
import { useProfileMutation } from '../../hooks/players/useProfileMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { setGpaVerification } from '../../services/api/players';
import { showErrorToast, showToast } from '../../stores/toast';
import { formatGpa } from '../../utils/players';
import { Button } from '../ui';

/** Lets an Organizer verify the GPA on screen, or remove its verification. */
export function GpaVerificationButton({ player }) {
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const mutation = useProfileMutation(player.id, setGpaVerification);
  const isVerified = player.gpa_verified;
  const gpaText = formatGpa(player.gpa);

  async function toggleVerification() {
    const isConfirmed = await confirm(
      isVerified
        ? {
            title: 'Remove the verification?',
            message: `${player.display_name}'s GPA will show as self-reported again.`,
            confirmLabel: 'Remove',
            destructive: true,
          }
        : {
            title: `Verify a GPA of ${gpaText}?`,
            message: `Confirm that it matches ${player.display_name}'s transcript. Coaches will see it as verified until it changes.`,
            confirmLabel: 'Verify',
          },
    );
    if (!isConfirmed) return;

    try {
      await mutation.mutateAsync({ gpa: player.gpa, gpa_verified: !isVerified });
      showToast(isVerified ? 'Verification removed' : 'GPA verified');
    } catch (error) {
      showErrorToast(error);
      queryClient.invalidateQueries({ queryKey: getPlayerQueryKey(player.id) });
    }
  }

  return (
    <Button
      icon={isVerified ? 'close-circle-outline' : 'check-decagram'}
      label={isVerified ? 'Remove GPA verification' : `Verify GPA of ${gpaText}`}
      variant={isVerified ? 'secondary' : 'primary'}
      onPress={toggleVerification}
    />
  );
}
