import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  /**
   * Opens the share sheet for a file with this content.
   *
   * @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} options
   */
  async shareFile({ fileName, mimeType, content }) {
    // The file stays in the private cache, because Android's receiver reads it after this resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
