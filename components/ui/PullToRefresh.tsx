import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A themed `refreshControl` that spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // On Android the scroll view passes itself and its layout style through these props.
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.muted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
}
