import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { sizes } from '../../styles';
import { MAX_STAT_COUNT, parseNumber } from '../../utils/profileForm';
import { TextField } from '../forms';
import { AppText, Chip, IconButton, Row, Section } from '../ui';

const normalizeName = (name) => name.trim().toLowerCase();

function validateName(name, { stats }) {
  if (name.trim() === '') return 'Name this stat.';
  const namesakes = stats.filter((stat) => normalizeName(stat.name) === normalizeName(name));
  return namesakes.length === 1 || 'This name is used twice.';
}

function validateValue(text) {
  return Number.isFinite(parseNumber(text)) || 'Enter a number.';
}

function StatRow({ control, index, name, onRemove }) {
  const title = name.trim() || `Stat ${index + 1}`;

  return (
    <Row style={styles.row}>
      <TextField
        control={control}
        name={`stats.${index}.name`}
        aria-label={`Stat ${index + 1} name`}
        placeholder="Stat name"
        rules={{ validate: validateName }}
        maxLength={40}
        autoCorrect={false}
        style={styles.name}
      />
      <TextField
        control={control}
        name={`stats.${index}.value`}
        aria-label={`${title} value`}
        placeholder="Value"
        rules={{ validate: validateValue }}
        inputMode="decimal"
        style={styles.value}
      />
      <IconButton
        icon="close"
        label={`Remove ${title}`}
        color="dim"
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  );
}

/** The `stats` field array of a game entry, with the usual stats of `game` one tap away. */
export function StatFields({ control, game }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'stats' });
  const stats = useWatch({ control, name: 'stats' });
  const usedNames = new Set(stats.map((stat) => normalizeName(stat.name)));
  const suggestions = game.suggested_stats.filter((name) => !usedNames.has(normalizeName(name)));

  function addStat(name) {
    const focusName = `stats.${fields.length}.${name ? 'value' : 'name'}`;
    append({ name, value: '' }, { focusName });
  }

  return (
    <Section title="Stats">
      <AppText variant="caption" color="dim">
        {fields.length < MAX_STAT_COUNT
          ? 'Add the numbers that coaches compare. Use this season’s.'
          : `That’s the limit of ${MAX_STAT_COUNT} stats. Remove one to add another.`}
      </AppText>
      {fields.map((field, index) => (
        <StatRow
          key={field.id}
          control={control}
          index={index}
          name={stats[index]?.name ?? field.name}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_STAT_COUNT && (
        <Row wrap>
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              aria-label={`Add ${name}`}
              onPress={() => addStat(name)}
            />
          ))}
          <Chip
            icon="plus"
            label="Other stat"
            aria-label="Add another stat"
            onPress={() => addStat('')}
          />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flex: 3 },
  value: { flex: 2 },
  remove: { height: sizes.control, marginHorizontal: -6 },
});
