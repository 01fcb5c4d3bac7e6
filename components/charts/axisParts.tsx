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
  x1?: number;
  x2?: number;
  y1?: number;
  y2?: number;
}

interface TickLabelProps {
  layout: PlotLayout;
  index?: number;
  y?: number;
}

export function HiddenAxisPart(): null {
  return null;
}

export function GridLine({ x1, x2, y1, y2 }: GridLineProps): ReactElement {
  const { colors } = useTheme();
  return <Line x1={x1} x2={x2} y1={y1} y2={y2} stroke={colors.border} strokeWidth={1} />;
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
