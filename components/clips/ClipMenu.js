import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { deleteClip } from '../../services/api/clips';
import { uncacheClip } from '../../services/clipCache';
import { startClipUpload } from '../../services/clipUploads';
import { removeClipUpload } from '../../stores/clipUploads';
import { showErrorToast, showToast } from '../../stores/toast';
import { ActionSheet, Notice } from '../ui';
import { RenameClipDialog } from './RenameClipDialog';

/** An organizer removes a clip from its report, and has nothing to do here. */
export function hasClipMenu(user) {
  return user.role !== 'organizer';
}

/** What the viewer can do with `clip`, which is a Clip, a ClipUpload, or undefined while closed. */
export function ClipMenu({ clip, isOwner, visible, onClose, onDeleted }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { fileUploader } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const hasFailed = clip?.status === 'failed';

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this clip?',
      message: `“${clip.title}” leaves your profile for good. Points you earned stay.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteClip(clip.id);
    } catch (error) {
      showErrorToast(error);
      return;
    }
    // An upload whose reply was lost would otherwise reappear as failed.
    removeClipUpload(clip.client_id);
    uncacheClip(clip);
    showToast('Clip deleted');
    onDeleted?.();
  }

  function listUploadActions() {
    return [
      hasFailed && {
        label: 'Retry upload',
        icon: 'refresh',
        onPress: () => startClipUpload(fileUploader, clip),
      },
      {
        label: hasFailed ? 'Remove' : 'Cancel upload',
        icon: 'close',
        destructive: true,
        onPress: () => removeClipUpload(clip.client_id),
      },
    ];
  }

  function listOwnerActions() {
    const retryParams = { clientId: clip.client_id, title: clip.title, gameId: clip.game_id };
    return [
      hasFailed
        ? {
            label: 'Try again',
            icon: 'refresh',
            onPress: () => navigation.navigate('ClipUpload', retryParams),
          }
        : { label: 'Rename', icon: 'pencil', onPress: () => setIsRenaming(true) },
      { label: 'Delete clip', icon: 'delete', destructive: true, onPress: confirmDeletion },
    ];
  }

  function listActions() {
    if (!clip) return [];
    if (clip.file) return listUploadActions();
    if (isOwner) return listOwnerActions();
    const reportClip = () =>
      navigation.navigate('Report', { targetType: 'clip', targetId: clip.id });
    return [{ label: 'Report clip', icon: 'flag', destructive: true, onPress: reportClip }];
  }

  return (
    <>
      <ActionSheet visible={visible} title={clip?.title} actions={listActions()} onClose={onClose}>
        {hasFailed && <Notice tone="danger" message={clip.failure_reason} />}
      </ActionSheet>
      {isRenaming && clip && <RenameClipDialog clip={clip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
