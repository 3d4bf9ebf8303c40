import { useForm } from 'react-hook-form';

import { TournamentForm } from '../../components/organizer/TournamentForm';
import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { createTournament } from '../../services/api/organizerTournaments';
import { showToast } from '../../stores/toast';
import { getNewTournamentValues } from '../../utils/tournamentForm';

export default function NewTournamentScreen({ navigation }) {
  const form = useForm({ defaultValues: getNewTournamentValues() });
  const sendTournament = useOrganizerMutation(createTournament);

  async function saveTournament(values) {
    const tournament = await sendTournament(values);
    showToast(tournament.state === 'draft' ? 'Saved as a draft' : 'Tournament created');
    navigation.replace('ManageTournament', { tournamentId: tournament.id });
  }

  return (
    <TournamentForm
      title="New tournament"
      form={form}
      submitLabel="Create tournament"
      onSubmit={saveTournament}
    />
  );
}
