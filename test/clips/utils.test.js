import { formatDuration, getClipFileError, mergeUploads } from '../../utils/clips';
import { buildPickedVideo } from '../fakes/mediaPicker';

const MAX_SIZE_BYTES = 200 * 1024 * 1024;
const getError = (overrides) => getClipFileError(buildPickedVideo(overrides).file);

it.each([
  [7, '0:07'],
  [59.6, '1:00'],
  [180, '3:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  { sizeBytes: MAX_SIZE_BYTES },
  { durationSeconds: 180.4 },
  { durationSeconds: null, mimeType: null },
  { mimeType: 'video/quicktime' },
])('accepts a file with %j', (file) => {
  expect(getError(file)).toBeUndefined();
});

it.each([
  [{ sizeBytes: MAX_SIZE_BYTES + 1 }, 'That clip is 201 MB'],
  [{ durationSeconds: 181 }, 'That clip is 3:01 long'],
  [{ sizeBytes: 0 }, 'That file is empty'],
  [{ mimeType: 'video/webm' }, "isn't an MP4 or MOV"],
])('refuses a file with %j', (file, expectedText) => {
  expect(getError(file)).toContain(expectedText);
});

describe('mergeUploads', () => {
  it("prefers the server's clip when only the reply was lost", () => {
    const clip = { client_id: 'a', status: 'ready' };

    expect(mergeUploads([clip], [{ client_id: 'a', status: 'failed' }])).toEqual([clip]);
  });

  it('prefers the retry to the failed clip that it replaces', () => {
    const upload = { client_id: 'a', status: 'uploading' };

    expect(mergeUploads([{ client_id: 'a', status: 'failed' }], [upload])).toEqual([upload]);
  });
});
