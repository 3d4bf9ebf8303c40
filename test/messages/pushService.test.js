import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from '../../services/device/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const NOTICE = { title: 'Coach Bell', body: 'Hi Maya', path: '/inbox' };
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const buildResponse = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({ granted: true }));

it('shows a banner while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates a channel on Android only, and returns the answer to the prompt', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pushService.requestPermission()).toBe(false);
  const channelCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(channelCount);
});

it('returns the device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await pushService.registerDevice()).toEqual({ token: 'abc', platform: Platform.OS });
});

it('returns null when the OS gives no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

  expect(await pushService.registerDevice()).toBeNull();
});

it('shows a notice that carries its path', async () => {
  await pushService.showNotice(NOTICE);

  const [[{ content }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(content).toEqual({ title: 'Coach Bell', body: 'Hi Maya', data: { path: '/inbox' } });
});

it('neither shows a notice nor asks for a token without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await pushService.showNotice(NOTICE);
  await pushService.registerDevice();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('reports the notice that launched the app, and later taps', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('/launch'));
  const listener = jest.fn();

  pushService.onReceive(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse('/later'));

  expect(listener.mock.calls).toEqual([[{ path: '/launch' }], [{ path: '/later' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
