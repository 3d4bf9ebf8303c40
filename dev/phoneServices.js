import { createDeviceServices } from '../services/device';
import { appleSignIn } from './standins/appleSignIn';
import { crashReporter } from './standins/crashReporter';

/** For Expo Go: the real device services, except for Apple sign-in and crash reports. */
export const phoneServices = { ...createDeviceServices(), appleSignIn, crashReporter };
