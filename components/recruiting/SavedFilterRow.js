import { useState } from 'react';

import { useCriteriaSummary } from '../../hooks/recruiting/useCriteriaSummary';
import { useOpenSavedFilter } from '../../hooks/recruiting/useOpenSavedFilter';
import { useRecruitingMutation } from '../../hooks/recruiting/useRecruitingMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { deleteSavedFilter, updateSavedFilter } from '../../services/api/recruiting';
import { showErrorToast, showToast } from '../../stores/toast';
import { formatBadgeCount } from '../../utils/numbers';
import { Badge, Button, IconButton, ListRow, RowGroup } from '../ui';
import { SavedFilterSheet } from './SavedFilterSheet';

export function SavedFilterRow({ savedFilter }) {
  const { id, name, notify, criteria, new_player_count: newCount } = savedFilter;
  const [isEditing, setIsEditing] = useState(false);
  const confirm = useConfirm();
  const summary = useCriteriaSummary(criteria);
  const openSavedFilter = useOpenSavedFilter();
  const updateMutation = useRecruitingMutation({
    mutationFn: (changes) => updateSavedFilter(id, changes),
  });
  const deleteMutation = useRecruitingMutation({
    mutationFn: deleteSavedFilter,
    onSuccess: () => showToast('Search deleted'),
    onError: showErrorToast,
  });

  async function confirmDeletion() {
    setIsEditing(false);
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: 'Players you saved from it stay saved.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={notify ? 'bell-ring' : 'bell-off-outline'}
          iconColor={notify ? 'accent' : 'dim'}
          title={name}
          subtitle={summary}
          badge={
            newCount > 0 && <Badge tone="success" label={`${formatBadgeCount(newCount)} new`} />
          }
          trailing={null}
          onPress={() => openSavedFilter(savedFilter)}
          action={
            <IconButton
              icon="dots-vertical"
              color="muted"
              label={`Edit ${name}`}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </RowGroup>
      <SavedFilterSheet
        visible={isEditing}
        title="Edit search"
        summary={summary}
        values={{ name, notify }}
        onSubmit={updateMutation.mutateAsync}
        onClose={() => setIsEditing(false)}
        footer={<Button compact variant="danger" label="Delete search" onPress={confirmDeletion} />}
      />
    </>
  );
}
