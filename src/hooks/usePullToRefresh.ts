import { useState } from 'react';

import { isOnline } from '@/lib/network';

/** The spinner shows for a pull only, never for a refresh in the background. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    if (!refetch || !isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
