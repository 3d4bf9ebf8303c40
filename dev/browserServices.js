import { crashReporter } from './standins/crashReporter';
import { tokenStorage } from './standins/tokenStorage';

/** For the browser preview, the browser tests and the screenshots. */
export const browserServices = {
  crashReporter,
  tokenStorage,
};
