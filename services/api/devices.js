import { apiClient } from './client';

/** @param {{ token: string, platform: 'ios' | 'android' }} device */
export async function saveDevice(device) {
  await apiClient.post('/devices', device);
}
