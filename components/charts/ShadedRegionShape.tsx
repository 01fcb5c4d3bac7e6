import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import type { ShadedRegion } from './chartLayer';
import type { PlotFrame, PlotScale } from './geometry/plotFrame';
import { estimateTextWidth } from './geometry/textWidth';
import { PlotLabel } from './PlotLabel';

interface ShadedRegionShapeProps {
  region: ShadedRegion;
  frame: PlotFrame;
  /** Supplied by VictoryChart. */
  scale?: PlotScale;
}

const CORNER_RADIUS = 6;
const LABEL_INSET = 8;

export function ShadedRegionShape({
  region,
  frame,
  scale,
}: ShadedRegionShapeProps): ReactElement | null {
  const { colors } = useTheme();
  if (!scale) return null;
  const { plotWidth, plotTop, plotBottom, fontSize } = frame;
  const left = scale.x(region.startIndex - 0.5);
  const width = plotWidth - left;
  const { label } = region;
  return (
    <G>
      <Rect
        testID="shaded-region"
        x={left}
        y={plotTop}
        width={width}
        height={plotBottom - plotTop}
        rx={CORNER_RADIUS}
        fill={colors.chartShade}
      />
      {label !== undefined && estimateTextWidth(label, fontSize) + LABEL_INSET <= width && (
        // Right-aligned, because a cumulative line that starts in the region rises from its left corner.
        <PlotLabel
          text={label}
          x={plotWidth - LABEL_INSET}
          y={plotBottom - fontSize}
          anchor="end"
          color={colors.muted}
          fontSize={fontSize}
        />
      )}
    </G>
  );
}
