import { useState } from 'react';
import { useIsOnline } from '../stores/network';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Returns the pull-to-refresh props of a list. Background refetches do not show the spinner. */
export function useRefresh(refresh?: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  // Offline, a refetch is paused and would keep the spinner turning.
  return { refreshing: isRefreshing && isOnline, onRefresh: handleRefresh };
}
