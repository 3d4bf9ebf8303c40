import { useGamesQuery } from '../../hooks/useGamesQuery';
import { getGameOptions } from '../../utils/players';
import { CAPACITY_OPTIONS, SCHEDULE_RULES } from '../../utils/tournamentForm';
import { DateTimeField, FormScreen, SelectField, TextField } from '../forms';
import { AppText, QueryView, SectionHeading, SkeletonCards } from '../ui';

const FIELD_HEIGHT = 76;

function GameField({ control, isLocked }) {
  return (
    <QueryView
      compact
      query={useGamesQuery()}
      skeleton={<SkeletonCards count={1} height={FIELD_HEIGHT} />}
    >
      {(games) => (
        <SelectField
          control={control}
          name="game_id"
          label="Game"
          placeholder="Pick a game"
          options={getGameOptions(games)}
          disabled={isLocked}
          hint={isLocked ? 'Fixed, because players have registered.' : undefined}
          rules={{ required: 'Pick a game.' }}
        />
      )}
    </QueryView>
  );
}

function SetupFields({ control, state, hasEntrants }) {
  return (
    <>
      <GameField control={control} isLocked={hasEntrants} />
      <SelectField
        control={control}
        name="capacity"
        label="Capacity"
        options={CAPACITY_OPTIONS}
        rules={{ required: 'Pick a capacity.' }}
        hint="Single elimination. The bracket shrinks to fit the players who enter."
      />
      <SectionHeading title="Schedule" />
      <DateTimeField
        control={control}
        name="reg_opens"
        label="Registration opens"
        rules={SCHEDULE_RULES.reg_opens}
        disabled={state !== 'draft'}
        hint={state === 'draft' ? 'Until then, only organizers can see it.' : undefined}
      />
      <DateTimeField
        control={control}
        name="reg_closes"
        label="Registration closes"
        rules={SCHEDULE_RULES.reg_closes}
        hint={state === 'closed' ? 'Pick a time in the future to reopen it.' : undefined}
      />
      <DateTimeField
        control={control}
        name="starts_at"
        label="Starts"
        rules={SCHEDULE_RULES.starts_at}
        hint="In your time zone. Check-in opens an hour before."
      />
    </>
  );
}

/** The form for a new tournament, or for `tournament`. Other props go to FormScreen. */
export function TournamentForm({ form, tournament, ...screenProps }) {
  const state = tournament?.state ?? 'draft';

  return (
    <FormScreen form={form} {...screenProps}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Winter Open"
        autoCapitalize="words"
        maxLength={60}
        rules={{ required: 'Give the tournament a name.' }}
      />
      {state === 'live' ? (
        <AppText variant="caption" color="dim">
          The game, capacity and schedule are fixed once the bracket is seeded.
        </AppText>
      ) : (
        <SetupFields
          control={form.control}
          state={state}
          hasEntrants={tournament?.registered_count > 0}
        />
      )}
      <TextField
        control={form.control}
        name="rules"
        label="Rules"
        placeholder="Match length, maps, lobby rules and how late a player may be"
        optional
        multiline
        maxLength={5000}
      />
    </FormScreen>
  );
}
