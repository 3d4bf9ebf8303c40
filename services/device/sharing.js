import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_DIRECTORY_NAME } from './fileCache';

export const sharing = {
  /**
   * Opens the share sheet for a file with this content.
   *
   * @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} options
   */
  async shareFile({ fileName, mimeType, content }) {
    // The file stays until sign-out, because Android's receiver reads it after this resolves.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
