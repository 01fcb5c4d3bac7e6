import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import type { CursorSeries } from './chartLayer';
import { createPlotScale, type PlotFrame } from './geometry/plotFrame';

interface ChartCursorProps {
  frame: PlotFrame;
  dayIndex: number;
  series: readonly CursorSeries[];
}

const DOT_SIZE = 13;

/** Plain views over the plot: a change inside the SVG would make the platform redraw all of it. */
export function ChartCursor({ frame, dayIndex, series }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const scale = createPlotScale(frame);
  return (
    <View
      testID="chart-cursor"
      style={[styles.cursor, { transform: [{ translateX: scale.x(dayIndex) }] }]}
    >
      <View
        style={[styles.line, { top: frame.plotTop, height: frame.plotBottom - frame.plotTop }]}
      />
      {series.map(({ values, color }, seriesIndex) => {
        const value = values[dayIndex] ?? null;
        if (value === null) return null;
        const transform = [{ translateY: scale.y(value) }];
        return (
          <View key={seriesIndex} style={[styles.dot, { backgroundColor: color, transform }]} />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  line: { position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.muted },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
