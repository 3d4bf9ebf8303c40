import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} name
 * @property {string | null} mimeType
 * @property {number} sizeBytes
 * @property {number | null} durationSeconds
 *
 * @typedef {{ status: 'picked', file: PickedFile } | { status: 'cancelled' | 'denied' }} PickResult
 */

/** @returns {Promise<PickResult>} */
async function pickMedia(options) {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'denied' };

  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
    // Otherwise iOS fails for a video that is stored only in iCloud.
    shouldDownloadFromNetwork: true,
    ...options,
  });
  if (canceled) return { status: 'cancelled' };

  const [{ uri, fileName, mimeType, duration: durationMs }] = assets;
  // The picker's own fileSize can be null.
  const { name, size } = new File(uri);
  const file = {
    uri,
    name: fileName ?? name,
    mimeType: mimeType ?? null,
    sizeBytes: size,
    durationSeconds: durationMs ? durationMs / 1000 : null,
  };
  return { status: 'picked', file };
}

export const mediaPicker = {
  pickVideo: () => pickMedia({ mediaTypes: ['videos'] }),
  pickImage: () =>
    pickMedia({
      mediaTypes: ['images'],
      // Makes iOS convert HEIC to JPEG.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
};
