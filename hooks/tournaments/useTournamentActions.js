import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import {
  createCheckIn,
  createRegistration,
  deleteRegistration,
  fetchTournament,
  startScouting,
  stopScouting,
} from '../../services/api/tournaments';
import { showErrorToast, showToast } from '../../stores/toast';
import { formatDateTime } from '../../utils/dates';
import { countOpenSpots } from '../../utils/tournaments';
import { useAskForPushPermission } from '../notifications/useAskForPushPermission';
import { useConfirm } from '../useConfirm';
import { tournamentKeys } from './queryKeys';

function describeRegistration(tournament) {
  const withdrawalTerms =
    countOpenSpots(tournament) === 1
      ? "You're taking the last spot. That closes registration, so you won't be able to withdraw."
      : 'You can withdraw until registration closes or every spot is taken.';
  return [
    `Starts: ${formatDateTime(tournament.starts_at)}`,
    'Everyone can see your gamer tag and seed in the bracket and the player list.',
    withdrawalTerms,
  ].join('\n\n');
}

/** The viewer's actions on `tournament`, a card or a detail. Each shows its own outcome. */
export function useTournamentActions(tournament) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const askForPushPermission = useAskForPushPermission();
  const detailKey = tournamentKeys.detail(tournament.id);

  function refetchTournament() {
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: detailKey }),
      queryClient.invalidateQueries({ queryKey: tournamentKeys.lists }),
    ]);
  }

  async function offerGameEntry() {
    const isAccepted = await confirm({
      title: `Add ${tournament.game_name} to register`,
      message: `${tournament.name} is for players who have ${tournament.game_name} on their profile. Add your rank, then come back and register.`,
      confirmLabel: `Add ${tournament.game_name}`,
      cancelLabel: 'Not now',
    });
    if (isAccepted) navigation.navigate('EditGameEntry', { gameId: tournament.game_id });
  }

  /** Resolves to the tournament that `request` returns, or to null after showing its failure. */
  async function sendRequest(request) {
    try {
      return await request(tournament.id);
    } catch (error) {
      if (error.code === 'game_entry_required') offerGameEntry();
      else showErrorToast(error);
      // A refusal often means that the screen is out of date.
      if (error.status) refetchTournament();
      return null;
    }
  }

  async function sendChange(request, successMessage) {
    const updated = await sendRequest(request);
    if (!updated) return false;
    queryClient.setQueryData(detailKey, updated);
    showToast(successMessage);
    await refetchTournament();
    return true;
  }

  async function register() {
    // The last-spot warning needs the current count, and a card lacks `has_game_entry`.
    const current = await sendRequest(fetchTournament);
    if (!current) return;
    if (current.can_register && !current.has_game_entry) {
      await offerGameEntry();
      return;
    }

    // When registration has become impossible, the server's refusal says why.
    const isConfirmed =
      !current.can_register ||
      (await confirm({
        title: `Register for ${current.name}?`,
        message: describeRegistration(current),
        confirmLabel: 'Confirm registration',
      }));
    if (!isConfirmed) return;
    if (await sendChange(createRegistration, `You're registered for ${current.name}`)) {
      askForPushPermission();
    }
  }

  async function withdraw() {
    const isConfirmed = await confirm({
      title: `Withdraw from ${tournament.name}?`,
      message: 'Your spot goes to someone else. You can register again while spots are open.',
      confirmLabel: 'Give up my spot',
      cancelLabel: 'Stay registered',
      destructive: true,
    });
    if (isConfirmed) await sendChange(deleteRegistration, `You withdrew from ${tournament.name}`);
  }

  return {
    register,
    withdraw,
    checkIn: () => sendChange(createCheckIn, "You're checked in"),
    toggleScouting: () =>
      tournament.is_scouting
        ? sendChange(stopScouting, 'Your school is no longer listed as scouting')
        : sendChange(startScouting, 'Players now see that your school is scouting'),
  };
}
