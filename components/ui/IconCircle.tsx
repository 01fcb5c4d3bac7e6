import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconCircle({
  icon,
  size = 40,
  color = 'text',
  backgroundColor = 'raised',
}: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
