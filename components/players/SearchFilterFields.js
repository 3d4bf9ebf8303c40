import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { STATE_OPTIONS } from '../../constants/states';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import {
  getGameOptions,
  getGradYearOptions,
  getRoleOptions,
  getTierOptions,
} from '../../utils/players';
import { GPA_RULES, parseNumber } from '../../utils/profileForm';
import { ChoiceField, SelectField, SwitchField, TextField } from '../forms';
import { Row, RowGroup } from '../ui';

const MAX_SCORE_FILTER = 1_000_000;

function validateScore(text) {
  const score = parseNumber(text) ?? 0;
  const isValid = Number.isInteger(score) && score >= 0 && score <= MAX_SCORE_FILTER;
  return isValid || 'Enter a score, like 1200.';
}

function validateScoreOrder(text, values) {
  const isInverted = (parseNumber(text) ?? Infinity) < parseNumber(values.min_score);
  return !isInverted || "This can't be below the lowest score.";
}

/** Every search filter. `form` holds the values of `getFilterValues`. */
export function SearchFilterFields({ form }) {
  const { control } = form;
  const isVerified = useCurrentUser().recruiter?.status === 'verified';
  const games = useGamesQuery().data;
  const [gameId, gradYears] = useWatch({ control, name: ['game_id', 'grad_year'] });
  const game = games?.find(({ id }) => id === gameId);

  function clearRankAndRole() {
    form.setValue('min_rank_tier', null);
    form.setValue('role', null);
  }

  return (
    <>
      <SelectField
        control={control}
        name="game_id"
        label="Game"
        placeholder="All games"
        hint={!game && 'Choose a game to filter by rank and role.'}
        options={getGameOptions(games)}
        rules={{ onChange: clearRankAndRole }}
      />
      {game && (
        <SelectField
          control={control}
          name="min_rank_tier"
          label="Minimum rank"
          placeholder="Any rank"
          options={getTierOptions(game)}
        />
      )}
      {game?.roles.length > 0 && (
        <ChoiceField
          control={control}
          name="role"
          label="Role"
          clearable
          options={getRoleOptions(game)}
        />
      )}
      <ChoiceField
        control={control}
        name="grad_year"
        label="Class of"
        multiple
        options={getGradYearOptions(gradYears)}
      />
      <Row gap="md" style={styles.pair}>
        <SelectField
          control={control}
          name="state"
          label="State"
          placeholder="Any state"
          options={STATE_OPTIONS}
          style={styles.half}
        />
        <TextField
          control={control}
          name="min_gpa"
          label="Minimum GPA"
          placeholder="Any"
          rules={GPA_RULES}
          inputMode="decimal"
          style={styles.half}
        />
      </Row>
      <Row gap="md" style={styles.pair}>
        <TextField
          control={control}
          name="min_score"
          label="Lowest score"
          placeholder="Any"
          rules={{ validate: validateScore }}
          inputMode="numeric"
          style={styles.half}
        />
        <TextField
          control={control}
          name="max_score"
          label="Highest score"
          placeholder="Any"
          rules={{ validate: { validateScore, validateScoreOrder } }}
          inputMode="numeric"
          style={styles.half}
        />
      </Row>
      <RowGroup>
        {isVerified && (
          <SwitchField
            control={control}
            name="interested"
            title="Interested in you"
            subtitle="Only players who follow your school"
          />
        )}
        <SwitchField control={control} name="include_committed" title="Include committed players" />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
