import { createFakeAppleSignIn } from './appleSignIn';
import { fakeDateTimePicker } from './dateTimePicker';
import { createFakeFileUploader } from './fileUploader';
import { createFakeMediaPicker } from './mediaPicker';
import { createFakePushService } from './pushService';
import { createFakeTokenStorage } from './tokenStorage';

/** A fake of every service that App takes. */
export function createFakeServices() {
  return {
    appleSignIn: createFakeAppleSignIn(),
    config: { apiUrl: 'https://api.firstpick.test', socketUrl: 'wss://api.firstpick.test/ws' },
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    dateTimePicker: fakeDateTimePicker,
    fileCache: { clear: jest.fn(async () => {}) },
    fileUploader: createFakeFileUploader(),
    mediaPicker: createFakeMediaPicker(),
    pushService: createFakePushService(),
    sharing: { shareFile: jest.fn(async () => {}) },
    tokenStorage: createFakeTokenStorage(),
  };
}
