import { useForm } from 'react-hook-form';

import { ChoiceField, FormScreen, TextField } from '../../components/forms';
import { Screen } from '../../components/layout';
import {
  Avatar,
  Button,
  ListRow,
  QueryFallback,
  RowGroup,
  SkeletonFields,
} from '../../components/ui';
import { STAGES } from '../../constants/stages';
import { usePlayerQuery } from '../../hooks/players/usePlayerQuery';
import { useRecruitingMutation } from '../../hooks/recruiting/useRecruitingMutation';
import { useSavedPlayerQuery } from '../../hooks/recruiting/useRecruitingQueries';
import { useSavePlayer } from '../../hooks/recruiting/useSavePlayer';
import { useFormExit } from '../../hooks/useFormExit';
import { savePlayer } from '../../services/api/recruiting';
import { showToast } from '../../stores/toast';
import { formatDate } from '../../utils/dates';

const TITLE = 'Stage and note';
const MAX_NOTE_LENGTH = 2000;

function SavedPlayerForm({ player, savedPlayer }) {
  const form = useForm({ defaultValues: { stage: savedPlayer.stage, note: savedPlayer.note } });
  const { confirmDiscard, exitForm } = useFormExit();
  const { remove } = useSavePlayer(player);
  const mutation = useRecruitingMutation({ mutationFn: (values) => savePlayer(player.id, values) });

  async function save(values) {
    await mutation.mutateAsync(values);
    showToast('Saved');
    exitForm();
  }

  async function removePlayer() {
    if (await remove()) exitForm();
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={save} confirmDiscard={confirmDiscard}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={player.display_name} size={44} />}
          title={player.display_name}
          subtitle={`${player.gamer_tag} · Saved ${formatDate(savedPlayer.created_at)}`}
        />
      </RowGroup>
      <ChoiceField control={form.control} name="stage" label="Stage" options={STAGES} />
      <TextField
        optional
        multiline
        control={form.control}
        name="note"
        label="Note"
        hint="Only you can see your notes and stages."
        placeholder="What stood out, and what comes next"
        maxLength={MAX_NOTE_LENGTH}
      />
      <Button compact variant="danger" label="Remove from Saved" onPress={removePlayer} />
    </FormScreen>
  );
}

export default function SavedPlayerScreen({ route }) {
  const playerQuery = usePlayerQuery(route.params.playerId);
  const savedPlayerQuery = useSavedPlayerQuery(route.params.playerId);
  const missingQuery = [savedPlayerQuery, playerQuery].find((query) => !query.data);

  if (missingQuery) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={missingQuery} skeleton={<SkeletonFields />} />
      </Screen>
    );
  }
  return <SavedPlayerForm player={playerQuery.data} savedPlayer={savedPlayerQuery.data} />;
}
