import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  useOrganizerAction,
  useOrganizerMutation,
} from '../../hooks/organizer/useOrganizerMutation';
import { useConfirm } from '../../hooks/useConfirm';
import {
  disqualifyEntrant,
  reinstateEntrant,
  removeEntrant,
} from '../../services/api/organizerTournaments';
import { showToast } from '../../stores/toast';
import { ReasonDialog } from '../forms';
import { ActionSheet } from '../ui';

const DISQUALIFICATION_PRESETS = [
  { label: 'Cheating', reason: 'Cheating is against the tournament rules.' },
  { label: 'Conduct', reason: 'Your conduct broke the community rules.' },
  { label: 'Dropped out', reason: 'You left the tournament.' },
];

/** The actions on an entrant. `sheet` is a `useSheetTarget` whose target is the entrant. */
export function EntrantSheet({ tournament, sheet }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isDisqualifying, setIsDisqualifying] = useState(false);
  const sendRemoval = useOrganizerAction(removeEntrant);
  const sendReinstatement = useOrganizerAction(reinstateEntrant);
  const sendDisqualification = useOrganizerMutation(disqualifyEntrant);
  const { player_id: playerId, gamer_tag: gamerTag, is_disqualified } = sheet.target ?? {};
  const target = { tournamentId: tournament.id, playerId };
  const { state } = tournament;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${gamerTag}?`,
      message: "They lose their spot and can't register for this tournament again.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await sendRemoval(target, `${gamerTag} was removed`);
  }

  async function disqualifyWithReason(reason) {
    await sendDisqualification({ ...target, reason });
    setIsDisqualifying(false);
    showToast(`${gamerTag} was disqualified`);
  }

  const actions = [
    {
      label: 'View profile',
      icon: 'account-outline',
      onPress: () => navigation.navigate('PlayerProfile', { playerId }),
    },
    (state === 'open' || state === 'closed') && {
      label: 'Remove from tournament',
      icon: 'account-remove-outline',
      destructive: true,
      onPress: confirmRemoval,
    },
    state === 'live' &&
      !is_disqualified && {
        label: 'Disqualify',
        icon: 'account-cancel-outline',
        destructive: true,
        onPress: () => setIsDisqualifying(true),
      },
    state !== 'cancelled' &&
      is_disqualified && {
        label: 'Lift disqualification',
        description: 'A forfeit it caused stays until you correct it.',
        icon: 'account-check-outline',
        onPress: () => sendReinstatement(target, `${gamerTag} is no longer disqualified`),
      },
  ];

  return (
    <>
      <ActionSheet
        visible={sheet.isOpen}
        title={gamerTag}
        actions={actions}
        onClose={sheet.close}
      />
      {isDisqualifying && (
        <ReasonDialog
          title={`Disqualify ${gamerTag}?`}
          message="They forfeit their current or next match. Earlier results stand. They see your reason."
          submitLabel="Disqualify player"
          presets={DISQUALIFICATION_PRESETS}
          onSubmit={disqualifyWithReason}
          onClose={() => setIsDisqualifying(false)}
        />
      )}
    </>
  );
}
