import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { TextField } from '../forms';
import { Button, Column, IconButton } from '../ui';

const MAX_ROW_COUNT = 20;

export const NAME_INPUT_PROPS = {
  rules: { required: 'Enter a name.' },
  maxLength: 40,
  autoCorrect: false,
};

/** Edits an array of `{ name }`. `noun` names one row, such as "role". */
export function NameListField({ control, name, noun }) {
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <Column gap="sm">
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`${name}.${index}.name`}
          aria-label={`Name of ${noun} ${index + 1}`}
          trailing={
            <IconButton
              icon="close"
              size={20}
              color="dim"
              label={`Remove ${noun} ${index + 1}`}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          }
          {...NAME_INPUT_PROPS}
        />
      ))}
      {fields.length < MAX_ROW_COUNT && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={`Add a ${noun}`}
          onPress={() => append({ name: '' })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.sm },
});
