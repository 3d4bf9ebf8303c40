import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, typography } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import { Field } from '../forms';
import { AppText, IconButton, Input, Row, RowGroup } from '../ui';

const SCORE_PATTERN = /^\s*\d+\s*$/;
const SCORE_RULES = {
  validate: (text) => SCORE_PATTERN.test(text) || 'A score is a whole number.',
};
const MAX_SCORE_DIGITS = 4;
const INPUT_WIDTH = 60;

/** The form values for `score`, any object with `score_a` and `score_b`. */
export function getScoreValues(score) {
  return { score_a: String(score.score_a ?? 0), score_b: String(score.score_b ?? 0) };
}

export function parseScoreValues(values) {
  return { score_a: Number(values.score_a), score_b: Number(values.score_b) };
}

function ScoreRow({ gamerTag, seed, controller: { field, fieldState }, isLeading }) {
  const { value, onChange, onBlur } = field;
  const { fontScale } = useWindowDimensions();
  const score = SCORE_PATTERN.test(value) ? Number(value) : 0;

  function addToScore(delta) {
    playSelectionHaptic();
    onChange(String(score + delta));
  }

  return (
    <Row wrap style={styles.row}>
      <View style={styles.player}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {gamerTag}
        </AppText>
        <AppText variant="caption" color="dim">
          Seed {seed}
        </AppText>
      </View>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={`Lower the score of ${gamerTag}`}
          disabled={score === 0}
          onPress={() => addToScore(-1)}
          style={styles.stepButton}
        />
        <Input
          aria-label={`Score of ${gamerTag}`}
          keyboardType="number-pad"
          maxLength={MAX_SCORE_DIGITS}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          invalid={fieldState.invalid}
          style={[styles.inputFrame, { width: INPUT_WIDTH * fontScale }]}
          inputStyle={[styles.input, isLeading && styles.leadingInput]}
        />
        <IconButton
          icon="plus"
          label={`Raise the score of ${gamerTag}`}
          onPress={() => addToScore(1)}
          style={styles.stepButton}
        />
      </Row>
    </Row>
  );
}

/** Edits the form's `score_a` and `score_b`, which are strings. */
export function ScoreFields({ control, match }) {
  const sideA = useController({ control, name: 'score_a', rules: SCORE_RULES });
  const sideB = useController({ control, name: 'score_b', rules: SCORE_RULES });
  const lead = sideA.field.value - sideB.field.value;

  return (
    <Field error={(sideA.fieldState.error ?? sideB.fieldState.error)?.message}>
      <RowGroup>
        <ScoreRow
          gamerTag={match.gamer_tag_a}
          seed={match.seed_a}
          controller={sideA}
          isLeading={lead > 0}
        />
        <ScoreRow
          gamerTag={match.gamer_tag_b}
          seed={match.seed_b}
          controller={sideB}
          isLeading={lead < 0}
        />
      </RowGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', padding: spacing.md },
  // A gamer tag that does not fit beside the stepper takes a line of its own.
  player: { flexGrow: 1, maxWidth: '100%' },
  stepButton: { backgroundColor: colors.raised, borderRadius: radii.chip },
  inputFrame: { paddingHorizontal: spacing.xxs },
  input: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: 'center',
  },
  leadingInput: { color: colors.success },
});
