import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureReachability, watchConnectivity } from '../../services/connectivity';
import { fakeApi } from '../fake-api';

let stopWatching;

beforeEach(() => {
  stopWatching = watchConnectivity('https://api.firstpick.test');
});

afterEach(() => stopWatching());

it('counts any reply of /health as reachable', async () => {
  configureReachability('https://other.firstpick.test');

  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityUrl).toBe('https://other.firstpick.test/health');
  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

it('follows the network state', () => {
  fakeApi.setOffline(true);
  expect(onlineManager.isOnline()).toBe(false);

  fakeApi.setOffline(false);
  expect(onlineManager.isOnline()).toBe(true);
});

it('regains focus and rechecks the network in the foreground', () => {
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('background');
  expect(focusManager.isFocused()).toBe(false);

  handleAppStateChange('active');
  expect(focusManager.isFocused()).toBe(true);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it("keeps NetInfo's listeners by configuring an address only once", () => {
  NetInfo.configure.mockClear();

  configureReachability('https://api.firstpick.test');

  expect(NetInfo.configure).not.toHaveBeenCalled();
});
