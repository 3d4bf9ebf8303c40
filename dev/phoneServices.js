import { tokenStorage } from '../services/device/tokenStorage';
import { crashReporter } from './standins/crashReporter';

/** For Expo Go: the real device services, and a stand-in for each that must not run there. */
export const phoneServices = {
  crashReporter,
  tokenStorage,
};
