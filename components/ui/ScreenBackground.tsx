import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Glow } from './Glow';

/** The page colour and corner glow, with content inset from the status bar and any side cutouts. */
export function ScreenBackground({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Glow color={colors.accent} opacity={isDark ? 0.17 : 0.55} width={300} height={250} />
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
}));
