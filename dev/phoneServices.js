import { createDeviceServices } from '../services/device';
import { crashReporter } from './standins/crashReporter';

/** For Expo Go: the real device services, with crash reports kept on the device. */
export const phoneServices = { ...createDeviceServices(), crashReporter };
