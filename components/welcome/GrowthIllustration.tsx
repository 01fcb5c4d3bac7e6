import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const BAR_COUNT = 22;
const OBSERVED_BAR_COUNT = 14;
const SUN_RADIUS = 13;
const SUN_CLEARANCE = 2 * SUN_RADIUS + 14;
const MIN_HEIGHT_FRACTION = 0.11;

/** An S-shaped curve from `MIN_HEIGHT_FRACTION` to 1, like a heat sum from spring to autumn. */
function getHeightFraction(barIndex: number): number {
  const progress = 0.06 + (0.84 * barIndex) / (BAR_COUNT - 1);
  const smoothstep = progress * progress * (3 - 2 * progress);
  return MIN_HEIGHT_FRACTION + (1 - MIN_HEIGHT_FRACTION) * smoothstep;
}

/** Solid bars for observed days and outlines for the days ahead, rising towards the sun. */
export function GrowthIllustration() {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const barPitch = (width - SUN_RADIUS / 2) / BAR_COUNT;
  const barWidth = barPitch * 0.62;

  return (
    <View aria-hidden onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.frame}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {Array.from({ length: BAR_COUNT }, (_item, index) => {
            const barHeight = (height - SUN_CLEARANCE) * getHeightFraction(index);
            const isObserved = index < OBSERVED_BAR_COUNT;
            return (
              <Rect
                key={index}
                x={index * barPitch + 1}
                y={height - barHeight - 1}
                width={barWidth}
                height={barHeight}
                rx={barWidth / 2}
                fill={isObserved ? colors.accent : 'none'}
                stroke={isObserved ? 'none' : colors.accent}
                opacity={isObserved ? 0.3 + (0.7 * index) / (OBSERVED_BAR_COUNT - 1) : 0.5}
              />
            );
          })}
          <Circle
            cx={(BAR_COUNT - 1) * barPitch + 1 + barWidth / 2}
            cy={SUN_RADIUS + 1}
            r={SUN_RADIUS}
            fill={colors.sunshine}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 4, minHeight: 130, maxHeight: 320 } });
