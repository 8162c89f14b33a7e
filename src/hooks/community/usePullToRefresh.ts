import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** The spinner follows only the user's pull: on iOS, showing it for a background refetch shifts the list. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
