import {
  addClipUpload,
  removeClipUpload,
  updateClipUpload,
  useClipUploadStore,
} from '../stores/clipUploads';
import { showToast } from '../stores/toast';
import { uploadClip } from './api/clips';
import { getErrorMessage } from './api/errors';
import { cacheAddedClip } from './clipCache';

/**
 * Uploads a clip, whichever screen is open, and reports through the upload store. Removing the
 * upload from the store cancels it, as sign-out does. A failure shows a toast unless `isOnScreen()`.
 */
export async function startClipUpload(
  fileUploader,
  { client_id, title, game_id, game_name, file },
  { isOnScreen = () => false } = {},
) {
  const details = { client_id, title, game_id };
  addClipUpload({ ...details, game_name, file, status: 'uploading', progress: 0 });

  const abortController = new AbortController();
  const unsubscribe = useClipUploadStore.subscribe(({ uploads }) => {
    if (!uploads.some((upload) => upload.client_id === client_id)) abortController.abort();
  });

  try {
    const clip = await uploadClip(fileUploader, details, {
      file,
      signal: abortController.signal,
      onProgress: (progress) => updateClipUpload(client_id, { progress }),
    });
    cacheAddedClip(clip);
    removeClipUpload(client_id);
  } catch (error) {
    if (abortController.signal.aborted) return;
    updateClipUpload(client_id, { status: 'failed', failure_reason: getErrorMessage(error) });
    if (!isOnScreen()) showToast(`“${title}” didn't upload.`, { tone: 'danger' });
  } finally {
    unsubscribe();
  }
}
