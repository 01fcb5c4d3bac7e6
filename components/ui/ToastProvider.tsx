import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADII, SPACING } from '@/constants/theme';
import { ToastContext } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';

const TOAST_DURATION_MS = 3500;
/** Clears two stacked buttons at the bottom of a screen. */
const TOAST_BOTTOM_OFFSET = 148;
const LARGE_TEXT_TOAST_BOTTOM_OFFSET = 204;

/** Shows the messages of `useToast` above the navigator, so that they outlive a screen change. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = useIsLargeText() ? LARGE_TEXT_TOAST_BOTTOM_OFFSET : TOAST_BOTTOM_OFFSET;
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.anchor, { bottom: insets.bottom + bottomOffset }]}>
          <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.toast}>
            <AppText variant="secondaryStrong" color="onInverse" align="center">
              {toast.message}
            </AppText>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.large,
    right: SPACING.large,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    // Welcome is dark in both appearances, like the light appearance's toast.
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.inverse,
  },
}));
