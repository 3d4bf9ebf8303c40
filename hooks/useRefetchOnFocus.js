import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Refetches a stale `query` when the user returns to its screen, which has stayed mounted. */
export function useRefetchOnFocus({ isStale, refetch }) {
  // Undefined outside a screen, such as in a sheet.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!isStale) return undefined;
    return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);
}
