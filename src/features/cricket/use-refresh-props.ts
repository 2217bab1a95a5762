import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from '@/shared/theme';

/** Returns the props of a `RefreshControl` that spins for a pull, and not for the periodic refetch. */
export function useRefreshProps(refetch: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
