import { useState } from 'react';

import { useCriteriaSummary } from '../../hooks/recruiting/useCriteriaSummary';
import { useRecruitingMutation } from '../../hooks/recruiting/useRecruitingMutation';
import { openScreen } from '../../navigation/navigationRef';
import { createSavedFilter } from '../../services/api/recruiting';
import { showToast } from '../../stores/toast';
import { TextLink } from '../ui';
import { MAX_FILTER_NAME_LENGTH, SavedFilterSheet } from './SavedFilterSheet';

/** Saves `criteria` under a name. It renders nothing for an empty search. */
export function SaveSearchButton({ criteria }) {
  const [isOpen, setIsOpen] = useState(false);
  const summary = useCriteriaSummary(criteria);
  const mutation = useRecruitingMutation({
    mutationFn: (values) => createSavedFilter({ ...values, criteria }),
    onSuccess: () =>
      showToast('Search saved', { onPress: () => openScreen('Saved', { view: 'searches' }) }),
  });
  if (Object.keys(criteria).length === 0) return null;

  return (
    <>
      <TextLink icon="bell-plus-outline" label="Save search" onPress={() => setIsOpen(true)} />
      <SavedFilterSheet
        visible={isOpen}
        title="Save search"
        summary={summary}
        values={{ name: summary.slice(0, MAX_FILTER_NAME_LENGTH), notify: true }}
        onSubmit={mutation.mutateAsync}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
