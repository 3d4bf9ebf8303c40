import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { QueryScreen } from '../../components/layout';
import { TournamentForm } from '../../components/organizer/TournamentForm';
import { SkeletonFields } from '../../components/ui';
import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { useTournamentQuery } from '../../hooks/tournaments/useTournamentQuery';
import { updateTournament } from '../../services/api/organizerTournaments';
import { showToast } from '../../stores/toast';
import { pickChangedValues } from '../../utils/forms';
import { getTournamentValues } from '../../utils/tournamentForm';

const TITLE = 'Edit tournament';

function EditForm({ tournament, onSaved }) {
  const [initialValues] = useState(() => getTournamentValues(tournament));
  const form = useForm({ defaultValues: initialValues });
  const sendChanges = useOrganizerMutation(updateTournament);

  async function saveChanges(values) {
    await sendChanges({ tournamentId: tournament.id, ...pickChangedValues(values, initialValues) });
    showToast('Changes saved');
    onSaved();
  }

  return (
    <TournamentForm title={TITLE} form={form} tournament={tournament} onSubmit={saveChanges} />
  );
}

export default function EditTournamentScreen({ navigation, route }) {
  return (
    <QueryScreen
      title={TITLE}
      query={useTournamentQuery(route.params.tournamentId)}
      skeleton={<SkeletonFields />}
    >
      {(tournament) => <EditForm tournament={tournament} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}
