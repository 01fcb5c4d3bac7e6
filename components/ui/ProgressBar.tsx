import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  fraction: number;
  accessibilityLabel: string;
  /** `hero` for use on a `HeroCard`. */
  tone?: 'default' | 'hero';
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'default',
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  const isHero = tone === 'hero';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: isHero ? colors.onAccentTrack : colors.border },
        style,
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: isHero ? colors.onAccent : colors.accentText },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
