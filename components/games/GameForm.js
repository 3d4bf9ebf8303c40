import { useForm } from 'react-hook-form';

import { useSaveGameMutation } from '../../hooks/games/useSaveGameMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { buildGameBody, buildGameFormValues, getRemovedRoles } from '../../utils/gameForm';
import { FormScreen, TextField } from '../forms';
import { AppText, Section } from '../ui';
import { NAME_INPUT_PROPS, NameListField } from './NameListField';

const TEAM_SIZE_MESSAGE = 'Enter a number from 1 to 12.';
const TEAM_SIZE_RULES = {
  required: TEAM_SIZE_MESSAGE,
  pattern: { value: /^\s*([1-9]|1[0-2])\s*$/, message: TEAM_SIZE_MESSAGE },
};

function ExplainedSection({ title, explanation, children }) {
  return (
    <Section title={title}>
      <AppText variant="caption" color="muted">
        {explanation}
      </AppText>
      {children}
    </Section>
  );
}

/** A whole screen that edits `game`, or adds one when `game` is undefined. */
export function GameForm({ game, onSaved }) {
  const defaultValues = buildGameFormValues(game);
  const form = useForm({ defaultValues });
  const { control } = form;
  const confirm = useConfirm();
  const mutation = useSaveGameMutation(game?.id);

  function confirmRoleRemoval(removedRoles) {
    return confirm({
      title: `Remove ${removedRoles.join(', ')}?`,
      message:
        'Players will lose this role, and openings and saved searches will stop asking for it. To keep them, rename the role instead.',
      confirmLabel: 'Remove and save',
      destructive: true,
    });
  }

  async function save(values) {
    const body = buildGameBody(values);
    const removedRoles = game ? getRemovedRoles(game, body) : [];
    if (removedRoles.length > 0 && !(await confirmRoleRemoval(removedRoles))) return;
    await mutation.mutateAsync(body);
    onSaved();
  }

  return (
    <FormScreen
      title={game ? 'Edit game' : 'New game'}
      form={form}
      onSubmit={save}
      submitLabel={game ? 'Save' : 'Add game'}
    >
      <TextField
        control={control}
        name="name"
        label="Game name"
        rules={{ required: "Enter the game's name." }}
        maxLength={60}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="team_size"
        label="Players per team"
        rules={TEAM_SIZE_RULES}
        inputMode="numeric"
      />
      <ExplainedSection
        title="Rank tiers"
        explanation="From lowest to highest. Players keep their tier number when you rename a tier."
      >
        {defaultValues.tierRows.map((_, index) => (
          <TextField
            key={index}
            control={control}
            name={`tierRows.${index}.name`}
            aria-label={`Tier ${index + 1}`}
            trailing={
              <AppText aria-hidden variant="label" color="dim">
                Tier {index + 1}
              </AppText>
            }
            {...NAME_INPUT_PROPS}
          />
        ))}
      </ExplainedSection>
      <ExplainedSection
        title="Roles"
        explanation="Players, openings and saved searches follow a renamed role. Give two roles the same name to merge them."
      >
        <NameListField control={control} name="roleRows" noun="role" />
      </ExplainedSection>
      <ExplainedSection
        title="Suggested stats"
        explanation="Offered when a player adds stats. Stats that players already entered don't change."
      >
        <NameListField control={control} name="statRows" noun="stat" />
      </ExplainedSection>
    </FormScreen>
  );
}
