import {useState} from 'react';

/** Returns the props of a refresh control that spins until `refreshContent` settles. */
export function usePullToRefresh(refreshContent?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): Promise<void>;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshContent?.();
    setIsRefreshing(false);
  }

  return {refreshing: isRefreshing, onRefresh: runRefresh};
}
