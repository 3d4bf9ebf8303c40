import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: { cache: 'file:///cache' }, File: jest.fn() }));

it('writes the content to the cache before sharing that file', async () => {
  const contentByUri = {};
  let sharedContent;
  File.mockImplementation((...segments) => {
    const uri = segments.join('/');
    return { uri, create: jest.fn(), write: (content) => (contentByUri[uri] = content) };
  });
  shareAsync.mockImplementation(async (uri) => (sharedContent = contentByUri[uri]));

  await sharing.shareFile({ fileName: 'list.csv', mimeType: 'text/csv', content: 'Name' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/list.csv', {
    mimeType: 'text/csv',
  });
  expect(sharedContent).toBe('Name');
});
