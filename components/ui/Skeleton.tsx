import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder block. Reanimated stops the pulse under Reduce Motion. */
export function Skeleton({ height, width, radius = 12, style }: SkeletonProps) {
  const { colors, isDark } = useTheme();
  // `raised` is too faint on a dark card once it pulses.
  const backgroundColor = isDark ? colors.border : colors.raised;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor }, style, pulseStyle]}
    />
  );
}
