import { createDeviceServices } from '../services/device';
import { appleSignIn } from './standins/appleSignIn';
import { crashReporter } from './standins/crashReporter';

/** For Expo Go: the real device services, with Apple's stand-in and crash reports kept on the device. */
export const phoneServices = { ...createDeviceServices(), appleSignIn, crashReporter };
