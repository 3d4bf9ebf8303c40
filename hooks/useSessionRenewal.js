import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { renewSessionIfDue } from '../services/session';
import { useIsOnline } from './useIsOnline';

/** Checks the token's age on start, on reconnection and on each return to the foreground. */
export function useSessionRenewal() {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    renewSessionIfDue();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) renewSessionIfDue();
    });
  }, [isOnline]);
}
