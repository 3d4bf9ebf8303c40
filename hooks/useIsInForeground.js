import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => focusManager.subscribe(listener);
const getSnapshot = () => focusManager.isFocused();

export function useIsInForeground() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
