import { useQueryClient } from '@tanstack/react-query';

import { openScreen } from '../../navigation/navigationRef';
import { fetchSavedPlayer, removeSavedPlayer, savePlayer } from '../../services/api/recruiting';
import { showErrorToast, showToast } from '../../stores/toast';
import { useConfirm } from '../useConfirm';
import { useRecruitingMutation } from './useRecruitingMutation';
import { recruitingKeys, usePipelineQuery } from './useRecruitingQueries';

/** `save()` and `remove()` report their own failure, and resolve to whether anything changed. */
export function useSavePlayer(player) {
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const isSaved = usePipelineQuery().data?.player_ids.includes(player.id) ?? false;

  function cacheIsSaved(nextIsSaved) {
    queryClient.setQueryData(recruitingKeys.pipeline, (pipeline) => {
      if (!pipeline) return undefined;
      const otherIds = pipeline.player_ids.filter((id) => id !== player.id);
      return { ...pipeline, player_ids: nextIsSaved ? [...otherIds, player.id] : otherIds };
    });
  }

  async function addToPipeline() {
    await savePlayer(player.id);
    cacheIsSaved(true);
    showToast(`Saved ${player.display_name} · Tap to add a note`, {
      onPress: () => openScreen('SavedPlayer', { playerId: player.id }),
    });
    return true;
  }

  async function removeFromPipeline() {
    const { note, stage } = await fetchSavedPlayer(player.id);
    const isConfirmed =
      (note === '' && stage === 'prospect') ||
      (await confirm({
        title: `Remove ${player.display_name}?`,
        message: 'Your note and stage for this player will be deleted.',
        confirmLabel: 'Remove',
        destructive: true,
      }));
    if (!isConfirmed) return false;
    await removeSavedPlayer(player.id);
    cacheIsSaved(false);
    showToast('Removed from Saved');
    return true;
  }

  const mutation = useRecruitingMutation({
    mutationFn: (change) => change(),
    onError: showErrorToast,
  });
  const runChange = (change) => mutation.mutateAsync(change).catch(() => false);

  return {
    isSaved,
    save: () => runChange(addToPipeline),
    remove: () => runChange(removeFromPipeline),
  };
}
