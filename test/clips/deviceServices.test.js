import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { fileUploader } from '../../services/device/fileUploader';
import { mediaPicker } from '../../services/device/mediaPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const URI = 'file:///cache/1.mov';
const upload = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  File.mockImplementation(() => ({ name: '1.mov', size: 5000, upload }));
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: URI, fileName: null, fileSize: null, duration: 61_500 }],
  });
});

describe('mediaPicker', () => {
  it('reads the size from the file and the duration in seconds', async () => {
    const { file } = await mediaPicker.pickVideo();

    expect(file).toMatchObject({ name: '1.mov', sizeBytes: 5000, durationSeconds: 61.5 });
  });

  it('lets iOS download a video from iCloud', async () => {
    await mediaPicker.pickVideo();

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['videos'],
      shouldDownloadFromNetwork: true,
    });
  });

  it('asks iOS for an image in a compatible format', async () => {
    await mediaPicker.pickImage();

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
    );
  });

  it('opens no library without permission', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await mediaPicker.pickVideo()).toEqual({ status: 'denied' });
    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled pick', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await mediaPicker.pickVideo()).toEqual({ status: 'cancelled' });
  });
});

describe('fileUploader', () => {
  const request = { method: 'POST', url: 'https://api.firstpick.test/clips', file: { uri: URI } };

  it('streams the file as multipart with its fields', () => {
    fileUploader.upload({ ...request, fieldName: 'file', fields: { title: 'Ace' } });

    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({ uploadType: 1, fieldName: 'file', parameters: { title: 'Ace' } }),
    );
  });

  it('reports progress as a fraction once the total is known', () => {
    const onProgress = jest.fn();
    fileUploader.upload({ ...request, onProgress });
    const [, options] = upload.mock.calls[0];

    options.onProgress({ bytesSent: 0, totalBytes: -1 });
    options.onProgress({ bytesSent: 50, totalBytes: 200 });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});
