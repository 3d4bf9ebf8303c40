import { launchImageLibraryAsync } from 'expo-image-picker';

/** A browser has no permission and no file system, and reports a duration in seconds. */
async function pickMedia(mediaType) {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: [mediaType] });
  if (canceled) return { status: 'cancelled' };

  const [{ uri, fileName, mimeType, fileSize, duration }] = assets;
  const file = {
    uri,
    name: fileName,
    mimeType,
    sizeBytes: fileSize,
    durationSeconds: Number.isFinite(duration) && duration > 0 ? duration : null,
  };
  return { status: 'picked', file };
}

export const mediaPicker = {
  pickVideo: () => pickMedia('videos'),
  pickImage: () => pickMedia('images'),
};
