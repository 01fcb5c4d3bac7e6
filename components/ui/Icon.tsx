import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control around it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
