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
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
});
