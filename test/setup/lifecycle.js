import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { apiClient } from '../../services/api/client';
import { queryClient } from '../../services/queryClient';
import { useSessionStore } from '../../stores/session';
import { resetUserStores } from '../../stores/userStore';
import { motion } from '../../styles';
import { fakeApi } from '../fake-api';
import { fakeSocket, FakeWebSocket } from '../fake-api/socket';
import { setFontScale } from '../support/textSize';

configure({ asyncUtilTimeout: 10_000 });

// On a slow machine a toast would expire before its test has read it.
motion.toastDurationMs = 10 * 60 * 1000;

apiClient.defaults.adapter = fakeApi.adapter;
globalThis.WebSocket = FakeWebSocket;

// A finite gcTime starts a timer that can outlive the test and keep jest's worker from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
  hydrate: { queries: { gcTime: Infinity } },
});

// A background refetch may finish between two awaits of a test.
notifyManager.setNotifyFunction((notify) => {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(() => void notify());
  else notify();
});

beforeEach(() => {
  fakeApi.reset();
  fakeSocket.reset();
  onlineManager.setOnline(true);
  // React Native's jest preset reports 2.
  setFontScale(1);
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  await resetUserStores();
  fakeApi.assertContractKept();
});
