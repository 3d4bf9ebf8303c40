const MEGABYTE = 1024 * 1024;

export function buildPickedVideo(overrides) {
  const file = {
    uri: 'file:///cache/ace.mp4',
    name: 'ace.mp4',
    mimeType: 'video/mp4',
    sizeBytes: 48 * MEGABYTE,
    durationSeconds: 42,
    ...overrides,
  };
  return { status: 'picked', file };
}

export function buildPickedImage(overrides) {
  return buildPickedVideo({
    uri: 'file:///cache/logo.png',
    name: 'logo.png',
    mimeType: 'image/png',
    sizeBytes: MEGABYTE,
    durationSeconds: null,
    ...overrides,
  });
}

export function createFakeMediaPicker() {
  return {
    pickVideo: jest.fn(async () => buildPickedVideo()),
    pickImage: jest.fn(async () => buildPickedImage()),
  };
}
