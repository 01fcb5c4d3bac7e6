import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

const TONE_COLORS = {
  neutral: { fill: 'raised', content: 'text' },
  inverse: { fill: 'inverse', content: 'onInverse' },
  accent: { fill: 'accent', content: 'onAccent' },
  /** For use on a `HeroCard`. */
  hero: { fill: 'onAccent', content: 'accent' },
  warm: { fill: 'raised', content: 'warmText' },
  cool: { fill: 'raised', content: 'coolText' },
  danger: { fill: 'raised', content: 'danger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors.border }, style]}
    >
      <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The border separates a neutral badge from the corner glow, which can match its fill.
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderWidth: 1, borderRadius: RADII.pill },
});
