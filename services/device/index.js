import { appleSignIn } from './appleSignIn';
import { createCrashReporter } from './crashReporter';
import { dateTimePicker } from './dateTimePicker';
import { fileCache } from './fileCache';
import { fileUploader } from './fileUploader';
import { mediaPicker } from './mediaPicker';
import { pushService } from './pushService';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** Returns the phone's implementation of every service that App takes, except `config`. */
export function createDeviceServices({ bugsnagApiKey } = {}) {
  return {
    appleSignIn,
    crashReporter: createCrashReporter(bugsnagApiKey),
    dateTimePicker,
    fileCache,
    fileUploader,
    mediaPicker,
    pushService,
    sharing,
    tokenStorage,
  };
}
