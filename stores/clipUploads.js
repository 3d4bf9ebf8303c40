import { createUserStore } from './userStore';

/**
 * A clip that this device is sending, or failed to send. It has the fields that a tile draws.
 *
 * @typedef {object} ClipUpload
 * @property {string} client_id
 * @property {string} title
 * @property {string} game_id
 * @property {string} game_name
 * @property {'uploading' | 'failed'} status
 * @property {string} [failure_reason]
 * @property {import('../services/device/mediaPicker').PickedFile} file
 * @property {number} progress From 0 to 1.
 */

/** `uploads` holds each ClipUpload, newest first. */
export const useClipUploadStore = createUserStore(() => ({ uploads: [] }));

export function removeClipUpload(clientId) {
  useClipUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.client_id !== clientId),
  }));
}

/** Replaces any upload with the same `client_id`. */
export function addClipUpload(newUpload) {
  useClipUploadStore.setState(({ uploads }) => ({
    uploads: [newUpload, ...uploads.filter((upload) => upload.client_id !== newUpload.client_id)],
  }));
}

export function updateClipUpload(clientId, changes) {
  useClipUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) =>
      upload.client_id === clientId ? { ...upload, ...changes } : upload,
    ),
  }));
}
