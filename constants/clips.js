export const MAX_CLIP_SIZE_MEGABYTES = 200;
export const MAX_CLIP_DURATION_SECONDS = 180;
export const MAX_CLIPS_PER_PLAYER = 30;
export const MAX_CLIP_TITLE_LENGTH = 80;
export const CLIP_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];
