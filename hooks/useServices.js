import { createContext, use } from 'react';

/**
 * What the entry point hands to App: the addresses, and one object per device capability.
 *
 * @typedef {object} Services
 * @property {{ apiUrl: string, socketUrl: string }} config
 * @property {typeof import('../services/device/dateTimePicker').dateTimePicker} dateTimePicker
 * @property {typeof import('../services/device/fileCache').fileCache} fileCache
 * @property {typeof import('../services/device/fileUploader').fileUploader} fileUploader
 * @property {typeof import('../services/device/mediaPicker').mediaPicker} mediaPicker
 * @property {typeof import('../services/device/pushService').pushService} pushService
 * @property {typeof import('../services/device/sharing').sharing} sharing
 * @property {typeof import('../services/device/tokenStorage').tokenStorage} tokenStorage
 * @property {typeof import('../services/device/appleSignIn').appleSignIn} appleSignIn
 * @property {{ reportError(error: Error): void, setUserId(id: string | null): void }} crashReporter
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return use(ServicesContext);
}
