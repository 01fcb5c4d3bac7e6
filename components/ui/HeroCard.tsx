import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Card, type CardProps } from './Card';
import { Glow } from './Glow';

/** The accent-filled card. Its fill is the same in both themes, so its content uses `onAccent`. */
export function HeroCard({ children, style, ...cardProps }: CardProps) {
  const styles = useStyles();
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <Glow color="#FFFFFF" opacity={0.55} width={190} height={90} />
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.accent, borderWidth: 0, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.onAccentTrack,
    opacity: 0.7,
  },
  outerRing: { width: 170, height: 170, top: -64, right: -48 },
  innerRing: { width: 110, height: 110, top: -34, right: -18 },
}));
