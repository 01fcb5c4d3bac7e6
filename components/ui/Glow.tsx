import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  opacity: number;
  width: number;
  height: number;
}

/** A radial gradient that fades out from the top right corner of its parent. */
export function Glow({ color, opacity, width, height }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={width} height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={100}
            cy={0}
            fx={100}
            fy={0}
            r={100}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.45} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
