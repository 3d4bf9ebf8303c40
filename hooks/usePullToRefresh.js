import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns RefreshControl's props. The spinner shows for a pull only, not for other refetches. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }

  // An offline refetch stays paused until the connection returns.
  return { refreshing: refreshing && isOnline, onRefresh };
}
