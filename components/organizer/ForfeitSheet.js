import { useOrganizerAction } from '../../hooks/organizer/useOrganizerMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { recordForfeit } from '../../services/api/organizerMatches';
import { getForfeitOptions } from '../../utils/organizerLabels';
import { ActionSheet } from '../ui';

/** `sheet` is a `useSheetTarget` whose target is a match. */
export function ForfeitSheet({ sheet }) {
  const { target: match, isOpen, close } = sheet;
  const confirm = useConfirm();
  const sendForfeit = useOrganizerAction(recordForfeit);

  async function confirmForfeit({ value, label, effect }) {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: `${effect} A forfeit has no score and pays no points.`,
      confirmLabel: 'Record forfeit',
      destructive: true,
    });
    if (!isConfirmed) return;
    const body = { matchId: match.id, version: match.version, forfeit: value };
    await sendForfeit(body, 'Forfeit recorded');
  }

  const actions = (match ? getForfeitOptions(match) : []).map((option) => ({
    label: option.label,
    description: option.effect,
    icon: 'flag-outline',
    onPress: () => confirmForfeit(option),
  }));

  return <ActionSheet visible={isOpen} title="Who forfeits?" actions={actions} onClose={close} />;
}
