import { createCrashReporter } from './crashReporter';
import { tokenStorage } from './tokenStorage';

/** Returns the phone's implementation of every service that App takes, except `config`. */
export function createDeviceServices({ bugsnagApiKey } = {}) {
  return {
    crashReporter: createCrashReporter(bugsnagApiKey),
    tokenStorage,
  };
}
