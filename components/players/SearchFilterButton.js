import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { usePlayerCountQuery } from '../../hooks/players/usePlayerSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { buildCriteria, formatPlayerCount, getFilterValues } from '../../utils/searchCriteria';
import { Button, Row, Sheet } from '../ui';
import { SearchFilterFields } from './SearchFilterFields';

function FilterActions({ form, nameQuery, onApply }) {
  const values = useWatch({ control: form.control });
  const settledValues = useDebouncedValue(values);
  const { isValid } = useFormState({ control: form.control });
  const isCountable = isValid && values === settledValues;
  const { data: count } = usePlayerCountQuery(buildCriteria({ ...settledValues, q: nameQuery }), {
    enabled: isCountable,
  });
  const submit = useFormSubmit(form, (submittedValues) =>
    onApply(buildCriteria({ ...submittedValues, q: nameQuery })),
  );

  return (
    <Row>
      <Button label="Reset" variant="secondary" onPress={() => form.reset(getFilterValues())} />
      <Button
        label={`Show ${isCountable && count ? formatPlayerCount(count) : 'players'}`}
        onPress={submit}
        style={styles.apply}
      />
    </Row>
  );
}

/** The button that opens the filter sheet, and the sheet. Edits apply only on "Show players". */
export function SearchFilterButton({ criteria, filterCount, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: getFilterValues(criteria) });
  const idleLabel = useIsLargeText() ? null : 'Filters';

  function openSheet() {
    form.reset(getFilterValues(criteria));
    setIsOpen(true);
  }

  function applyCriteria(nextCriteria) {
    setIsOpen(false);
    onChange(nextCriteria);
  }

  return (
    <>
      <Button
        icon="tune-variant"
        label={filterCount > 0 ? String(filterCount) : idleLabel}
        aria-label={filterCount > 0 ? `Filters, ${filterCount} applied` : 'Filters'}
        variant={filterCount > 0 ? 'selected' : 'secondary'}
        compact
        onPress={openSheet}
        style={styles.trigger}
      />
      <Sheet
        visible={isOpen}
        title="Filters"
        onClose={() => setIsOpen(false)}
        footer={<FilterActions form={form} nameQuery={criteria.q} onApply={applyCriteria} />}
      >
        <SearchFilterFields form={form} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { alignSelf: 'stretch', minWidth: 68 },
  apply: { flex: 1 },
});
