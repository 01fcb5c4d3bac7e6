import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Padding for a screen's scrolling content. A footer clears the home indicator by itself. */
export function useContentPadding(hasFooter = false): ContentPadding {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.tight,
      paddingBottom: hasFooter ? SPACING.gutter : bottom + SPACING.large,
    }),
    [bottom, hasFooter],
  );
}
