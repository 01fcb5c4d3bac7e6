import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

import type { LegendEntry } from './chartContent';
import { HOLLOW_MARKER_STYLE, LINE_STYLES, MUTED_FILL_OPACITY } from './shapeStyles';

const SWATCH_WIDTH = 17;
const SWATCH_HEIGHT = 10;
const CENTER_Y = SWATCH_HEIGHT / 2;

function SwatchShape({ swatch, color }: Omit<LegendEntry, 'label'>): ReactElement {
  switch (swatch) {
    case 'fill':
    case 'mutedFill':
      return (
        <Rect
          x={1}
          width={SWATCH_WIDTH - 2}
          height={SWATCH_HEIGHT}
          rx={3}
          fill={color}
          fillOpacity={swatch === 'fill' ? 1 : MUTED_FILL_OPACITY}
        />
      );
    case 'hollowMarker':
      return (
        <Circle
          cx={SWATCH_WIDTH / 2}
          cy={CENTER_Y}
          r={HOLLOW_MARKER_STYLE.radius}
          strokeWidth={HOLLOW_MARKER_STYLE.strokeWidth}
          stroke={color}
          fill="none"
        />
      );
    default:
      return (
        <Line
          x1={1.5}
          x2={SWATCH_WIDTH - 1.5}
          y1={CENTER_Y}
          y2={CENTER_Y}
          {...LINE_STYLES[swatch]}
          stroke={color}
          strokeLinecap="round"
        />
      );
  }
}

export const ChartLegend = memo(function ChartLegend({
  entries,
}: {
  entries: readonly LegendEntry[];
}): ReactElement {
  return (
    <View testID="chart-legend" style={styles.legend}>
      {entries.map(({ label, swatch, color }) => (
        <View key={label} style={styles.entry}>
          <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
            <SwatchShape swatch={swatch} color={color} />
          </Svg>
          <AppText variant="caption" color="muted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
