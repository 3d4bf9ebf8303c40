import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const EXPORT_DIRECTORY_NAME = 'exports';

// expo-image-picker copies each picked file here, with its location metadata.
const PICKER_DIRECTORY_NAME = 'ImagePicker';

export const fileCache = {
  /** Deletes the exported files, picked media and thumbnails of the user. */
  async clear() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
};
