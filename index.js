import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from './App';
import { configureReachability } from './services/connectivity';
import { createDeviceServices } from './services/device';

const { apiUrl, socketUrl, bugsnag } = Constants.expoConfig.extra;

if (!apiUrl || !socketUrl) {
  throw new Error('API_URL and SOCKET_URL must be set in the environment of the build');
}

// Comes first, because the crash reporter subscribes to NetInfo as it starts.
configureReachability(apiUrl);

const services = {
  config: { apiUrl, socketUrl },
  ...createDeviceServices({ bugsnagApiKey: bugsnag?.apiKey }),
};

registerRootComponent(() => <App services={services} />);
