import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a notice is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notice.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Shows the phone's own notices for socket events. It uses no push vendor. */
export const pushService = {
  /** Shows the system's prompt, if it may still be shown. Resolves to whether notices are allowed. */
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Resolves to `{ token, platform }`, or to null without permission or when the OS gives none. */
  async registerDevice() {
    if (!(await hasPermission())) return null;
    // It rejects on Android without Firebase, in Expo Go and offline. Notices need no token.
    const pushToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return pushToken && { token: pushToken.data, platform: pushToken.type };
  },

  /** @param {{ title: string, body: string, path: string }} notice */
  async showNotice({ title, body, path }) {
    if (!(await hasPermission())) return;
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },

  /**
   * Calls `listener({ path })` for each notice that the user taps, including the one that launched
   * the app. Returns the function that removes it.
   */
  onReceive(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener({ path: response.notification.request.content.data?.path });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  clearNotices: () => Notifications.dismissAllNotificationsAsync(),
};
