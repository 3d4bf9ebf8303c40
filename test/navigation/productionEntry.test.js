import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { apiClient } from '../../services/api/client';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
// jest-expo has no mock of the Android modules that these two require as they load.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = { apiUrl: 'https://api.release.test', socketUrl: 'wss://api.release.test/ws' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra } } };
});

it("opens Welcome with the real device services and the build's address", async () => {
  require('../../index');
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  expect(apiClient.defaults.baseURL).toBe('https://api.release.test');
});
