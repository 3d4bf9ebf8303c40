/** `tapNotice({ path })` acts as the user tapping a notice. */
export function createFakePushService({ isPermissionGranted = true, device = null } = {}) {
  const listeners = new Set();
  let hasPermission = false;

  return {
    requestPermission: jest.fn(async () => {
      hasPermission = isPermissionGranted;
      return hasPermission;
    }),
    registerDevice: async () => (hasPermission ? device : null),
    showNotice: jest.fn(async () => {}),
    clearNotices: jest.fn(async () => {}),
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tapNotice: (notice) => listeners.forEach((listener) => listener(notice)),
  };
}
