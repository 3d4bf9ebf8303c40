const listeners = new Set();
let state = { isConnected: true, isInternetReachable: true };

export function setConnected(isConnected) {
  state = { isConnected, isInternetReachable: isConnected };
  listeners.forEach((listener) => listener(state));
}

export default {
  configure: jest.fn(),
  refresh: jest.fn(async () => state),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
