/**
 * Replacements for Victory's axis primitives. VictoryAxis clones each one per tick and supplies the
 * optional props.
 */
import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { PlotLabel } from './PlotLabel';
import type { PlotLayout } from './usePlotLayout';

interface GridLineProps {
  layout: PlotLayout;
  index?: number;
  y1?: number;
}

interface TickLabelProps {
  layout: PlotLayout;
  index?: number;
  y?: number;
}

const ZERO_LINE_OPACITY = 0.5;

export function HiddenAxisPart(): null {
  return null;
}

/** Victory's own x1 and x2 end at day 0, where it would cross the axes, so they are not used. */
export function GridLine({ layout, index = 0, y1 }: GridLineProps): ReactElement {
  const { colors } = useTheme();
  const { frame, valueTicks } = layout;
  // In a chart that goes below zero, this is the frost line.
  const isCrossedZero = valueTicks[index] === 0 && frame.valueDomain[0] < 0;
  return (
    <Line
      testID="grid-line"
      x1={0}
      x2={frame.plotWidth}
      y1={y1}
      y2={y1}
      stroke={isCrossedZero ? colors.muted : colors.border}
      strokeOpacity={isCrossedZero ? ZERO_LINE_OPACITY : 1}
    />
  );
}

export function ValueTickLabel({ layout, index = 0, y = 0 }: TickLabelProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontSize } = layout.frame;
  const text = layout.valueLabels[index] ?? '';
  return (
    <PlotLabel text={text} x={width} y={y} anchor="end" color={colors.muted} fontSize={fontSize} />
  );
}

export function DateTickLabel({ layout, index = 0 }: TickLabelProps): ReactElement | null {
  const { colors } = useTheme();
  const { height, fontSize } = layout.frame;
  const tick = layout.dateTicks[index];
  if (!tick) return null;
  return (
    <PlotLabel
      text={tick.label}
      x={tick.labelX}
      y={height - fontSize * 0.7}
      anchor="middle"
      color={colors.muted}
      fontSize={fontSize}
    />
  );
}
