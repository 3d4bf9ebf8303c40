import { createDeviceServices } from '../services/device';
import { crashReporter } from './standins/crashReporter';

/** For Expo Go: the real device services, with crash reports kept on the device. */
export const phoneServices = { ...createDeviceServices(), crashReporter };
import { pushService } from '../services/device/pushService';
import { tokenStorage } from '../services/device/tokenStorage';
import { crashReporter } from './standins/crashReporter';

/** For Expo Go: the real device services, and a stand-in for each that must not run there. */
export const phoneServices = {
  crashReporter,
  pushService,
  tokenStorage,
};
