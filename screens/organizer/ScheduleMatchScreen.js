import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { DateTimeField, FormScreen, TextField } from '../../components/forms';
import { MatchSummaryCard } from '../../components/organizer/MatchSummaryCard';
import { QueryScreen } from '../../components/layout';
import { SkeletonFields } from '../../components/ui';
import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { useFreshMatchQuery } from '../../hooks/organizer/usePinnedMatch';
import { updateMatch } from '../../services/api/organizerMatches';
import { showToast } from '../../stores/toast';
import { pickChangedValues } from '../../utils/forms';

const TITLE = 'Time and lobby';

function ScheduleForm({ match, onSaved }) {
  const [initialValues] = useState(() => ({
    scheduled_at: match.scheduled_at ?? new Date().toISOString(),
    lobby_details: match.lobby_details,
  }));
  const form = useForm({ defaultValues: initialValues });
  const sendChanges = useOrganizerMutation(updateMatch);

  async function saveChanges(values) {
    await sendChanges({ matchId: match.id, ...pickChangedValues(values, initialValues) });
    showToast('Match updated');
    onSaved();
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveChanges}>
      <MatchSummaryCard match={match} />
      <DateTimeField
        control={form.control}
        name="scheduled_at"
        label="Match time"
        hint={
          match.scheduled_at
            ? 'In your time zone.'
            : 'Unless you pick a time, it is set when both players are known.'
        }
      />
      <TextField
        control={form.control}
        name="lobby_details"
        label="Lobby details"
        placeholder="Lobby name, code and server"
        hint="Only the two players and organizers see this."
        autoCapitalize="none"
        autoCorrect={false}
        optional
        multiline
        maxLength={500}
      />
    </FormScreen>
  );
}

export default function ScheduleMatchScreen({ navigation, route }) {
  return (
    <QueryScreen
      title={TITLE}
      query={useFreshMatchQuery(route.params.matchId)}
      skeleton={<SkeletonFields />}
    >
      {(match) => <ScheduleForm match={match} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}
