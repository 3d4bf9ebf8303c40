import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { addresses } from './addresses';
import { SignInPanel } from './panel/SignInPanel';

// Loaded on demand, because some device modules throw when a browser imports them.
const loadServices = Platform.select({
  native: () => require('./phoneServices').phoneServices,
  default: () => require('./browserServices').browserServices,
});

const { apiUrl, socketUrl, mailUrl } = addresses;
const services = { config: { apiUrl, socketUrl }, ...loadServices() };

function DevApp() {
  return (
    <>
      <App services={services} />
      {mailUrl && <SignInPanel mailUrl={mailUrl} />}
    </>
  );
}

registerRootComponent(DevApp);
