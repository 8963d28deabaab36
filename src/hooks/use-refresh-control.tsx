import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/constants/theme';
import { recheckNetwork, useIsOnline } from '@/data/network';

/** A pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    if (!isOnline) recheckNetwork();
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      // An offline refetch pauses until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}
