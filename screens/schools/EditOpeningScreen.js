import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField, FormScreen, SelectField, TextField } from '../../components/forms';
import { Screen } from '../../components/layout';
import { EditableSchoolLoader } from '../../components/schools/EditableSchoolLoader';
import { AppText, Button, EmptyState } from '../../components/ui';
import { useSchoolMutation } from '../../hooks/schools/useSchoolMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormExit } from '../../hooks/useFormExit';
import { deleteOpening, saveOpening } from '../../services/api/schools';
import { showErrorToast, showToast } from '../../stores/toast';
import {
  formatGpa,
  getGameOptions,
  getGradYearOptions,
  getRoleOptions,
  getTierOptions,
} from '../../utils/players';
import { GPA_RULES, parseDecimal } from '../../utils/profileForm';

function getOpeningValues(opening, school) {
  const onlyGameId = school.games.length === 1 ? school.games[0] : null;
  const minGpa = opening?.min_gpa ?? null;
  return {
    game_id: opening?.game_id ?? onlyGameId,
    role: opening?.role || null,
    grad_years: opening?.grad_years ?? [],
    min_rank_tier: opening?.min_rank_tier ?? null,
    min_gpa: minGpa === null ? '' : formatGpa(minGpa),
  };
}

function OpeningFields({ form, games }) {
  const { control } = form;
  const gameId = useWatch({ control, name: 'game_id' });
  const game = games.find(({ id }) => id === gameId);

  function clearGameRequirements() {
    form.setValue('role', null);
    form.setValue('min_rank_tier', null);
  }

  return (
    <>
      <SelectField
        control={control}
        name="game_id"
        label="Game"
        placeholder="Pick a game"
        options={getGameOptions(games)}
        rules={{ required: 'Choose a game.', onChange: clearGameRequirements }}
      />
      {game && (
        <SelectField
          optional
          control={control}
          name="min_rank_tier"
          label="Minimum rank"
          placeholder="Any rank"
          options={getTierOptions(game)}
        />
      )}
      {game?.roles.length > 0 && (
        <ChoiceField
          optional
          control={control}
          name="role"
          label="Role"
          options={getRoleOptions(game)}
        />
      )}
      <ChoiceField
        optional
        multiple
        control={control}
        name="grad_years"
        label="Class years"
        options={getGradYearOptions(form.formState.defaultValues.grad_years)}
      />
      <TextField
        optional
        control={control}
        name="min_gpa"
        label="Minimum GPA"
        hint="Unweighted, from 0.00 to 4.00."
        inputMode="decimal"
        rules={GPA_RULES}
      />
    </>
  );
}

function OpeningForm({ title, school, games, openingId }) {
  // Held, so that the form stays on screen while its opening is being closed.
  const [opening] = useState(school.openings.find(({ id }) => id === openingId));
  const form = useForm({ defaultValues: getOpeningValues(opening, school) });
  const confirm = useConfirm();
  const { confirmDiscard, exitForm } = useFormExit();
  const saveMutation = useSchoolMutation({
    mutationFn: (fields) => saveOpening(school.id, openingId, fields),
  });
  const closeMutation = useSchoolMutation({
    mutationFn: () => deleteOpening(school.id, openingId),
    onSuccess: () => {
      showToast('Opening closed');
      exitForm();
    },
    onError: showErrorToast,
  });

  async function save({ role, min_gpa: minGpa, ...values }) {
    await saveMutation.mutateAsync({ ...values, role: role ?? '', min_gpa: parseDecimal(minGpa) });
    showToast('Opening saved');
    exitForm();
  }

  async function confirmClosing() {
    const isConfirmed = await confirm({
      title: 'Close this opening?',
      message: 'Players will no longer see it on your school.',
      confirmLabel: 'Close it',
      destructive: true,
    });
    if (isConfirmed) closeMutation.mutate();
  }

  if (openingId && !opening) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="account-off-outline"
          title="This opening has been closed"
          action={{ label: 'Go back', onPress: exitForm }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen title={title} form={form} onSubmit={save} confirmDiscard={confirmDiscard}>
      <AppText color="muted">Players see which of these they meet.</AppText>
      <OpeningFields form={form} games={games} />
      {opening && (
        <Button
          compact
          variant="danger"
          label="Close opening"
          loading={closeMutation.isPending}
          onPress={confirmClosing}
        />
      )}
    </FormScreen>
  );
}

/** Edits the opening of the `openingId` param, or adds one. */
export default function EditOpeningScreen({ route }) {
  const openingId = route.params?.openingId;
  const title = openingId ? 'Edit opening' : 'New opening';
  return (
    <EditableSchoolLoader title={title}>
      {(props) => <OpeningForm title={title} openingId={openingId} {...props} />}
    </EditableSchoolLoader>
  );
}
