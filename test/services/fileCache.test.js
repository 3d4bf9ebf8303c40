import { Directory } from 'expo-file-system';
import { Image } from 'expo-image';

import { fileCache } from '../../services/device/fileCache';

jest.mock('expo-file-system', () => ({ Paths: { cache: 'cache' }, Directory: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

/** Returns the set of paths that exist. Like the native module, `delete` throws for any other. */
function createDirectories(initialPaths) {
  const paths = new Set(initialPaths);
  Directory.mockImplementation((...segments) => {
    const path = segments.join('/');
    return {
      exists: paths.has(path),
      delete() {
        if (!paths.delete(path)) throw new Error(`Directory ${path} does not exist`);
      },
    };
  });
  return paths;
}

it('deletes exports and picked media, and keeps the rest of the cache', async () => {
  const paths = createDirectories(['cache/exports', 'cache/ImagePicker', 'cache/fonts']);

  await fileCache.clear();

  expect([...paths]).toEqual(['cache/fonts']);
});

it('deletes thumbnails when the user has exported and picked nothing', async () => {
  createDirectories([]);

  await fileCache.clear();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
