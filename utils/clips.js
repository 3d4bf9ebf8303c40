import {
  CLIP_MIME_TYPES,
  MAX_CLIP_DURATION_SECONDS,
  MAX_CLIP_SIZE_MEGABYTES,
} from '../constants/clips';

const MEGABYTE = 1024 * 1024;

/** 75 → "1:15" */
export function formatDuration(seconds) {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Rounds up, so that a file just over the limit never reads as the limit itself. */
export function formatMegabytes(sizeBytes) {
  return `${Math.ceil(sizeBytes / MEGABYTE)} MB`;
}

/** Returns why the picked `file` cannot be uploaded, or undefined. */
export function getClipFileError({ sizeBytes, durationSeconds, mimeType }) {
  if (sizeBytes > MAX_CLIP_SIZE_MEGABYTES * MEGABYTE) {
    return `That clip is ${formatMegabytes(sizeBytes)}. Pick one under ${MAX_CLIP_SIZE_MEGABYTES} MB.`;
  }
  if (Math.round(durationSeconds) > MAX_CLIP_DURATION_SECONDS) {
    return `That clip is ${formatDuration(durationSeconds)} long. Trim it to 3 minutes or less.`;
  }
  if (sizeBytes === 0) return 'That file is empty. Pick another clip.';
  if (mimeType && !CLIP_MIME_TYPES.includes(mimeType)) {
    return "That file isn't an MP4 or MOV. Pick another clip, or paste a link to it.";
  }
  return undefined;
}

/** True once the server holds the whole clip, after which a retry would change nothing. */
function isDelivered(clip) {
  return clip.status === 'processing' || clip.status === 'ready';
}

/** Puts this device's `uploads` before the server's `clips`, with one entry per `client_id`. */
export function mergeUploads(clips, uploads) {
  const deliveredIds = clips.filter(isDelivered).map((clip) => clip.client_id);
  const pendingUploads = uploads.filter((upload) => !deliveredIds.includes(upload.client_id));
  const pendingIds = pendingUploads.map((upload) => upload.client_id);
  return [...pendingUploads, ...clips.filter((clip) => !pendingIds.includes(clip.client_id))];
}
