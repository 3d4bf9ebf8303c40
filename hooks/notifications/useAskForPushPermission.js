import { saveDevice } from '../../services/api/devices';
import { ApiError } from '../../services/api/errors';
import { createUserStore } from '../../stores/userStore';
import { useServices } from '../useServices';

// Android would show its prompt a second time after a refusal.
const usePushPromptStore = createUserStore(() => ({ hasAsked: false }), { name: 'push-prompt' });

/** Sends the push token, if there is one, to the server. After a failure the next launch does. */
export async function registerPushDevice({ pushService, crashReporter }) {
  try {
    const device = await pushService.registerDevice();
    if (device) await saveDevice(device);
  } catch (error) {
    if (!(error instanceof ApiError)) crashReporter.reportError(error);
  }
}

/** Returns the function to call after each message, registration or seeding. It asks only once. */
export function useAskForPushPermission() {
  const services = useServices();

  return async function askForPushPermission() {
    if (usePushPromptStore.getState().hasAsked) return;
    usePushPromptStore.setState({ hasAsked: true });
    if (await services.pushService.requestPermission()) registerPushDevice(services);
  };
}
