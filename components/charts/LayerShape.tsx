import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import type { ChartLayer, LineLayer, MarkerLayer, ThresholdLayer } from './chartLayer';
import { createBarPath } from './geometry/bars';
import {
  createBandPath,
  createDotPath,
  createLinePath,
  getIsolatedPoints,
  getSegments,
  removeOverlappingPoints,
} from './geometry/paths';
import type { PlotFrame, PlotScale } from './geometry/plotFrame';
import {
  HOLLOW_MARKER_STYLE,
  LINE_STYLES,
  MUTED_FILL_OPACITY,
  SOLID_MARKER_STYLE,
} from './shapeStyles';
import { PlotLabel } from './PlotLabel';

interface ShapeProps<Layer> {
  layer: Layer;
  frame: PlotFrame;
  scale: PlotScale;
}

/** Below DENSE_SLOT_WIDTH points per day, a full-width stroke merges neighbouring days into a blot. */
const DENSE_STROKE_RATIO = 0.6;
const DENSE_SLOT_WIDTH = 2;
const OUTLINE_WIDTH = 1;

function LineShape({ layer, frame, scale }: ShapeProps<LineLayer>): ReactElement {
  const { colors } = useTheme();
  const segments = getSegments(layer.values, scale);
  const isolatedPoints = getIsolatedPoints(segments);
  const style = LINE_STYLES[layer.variant];
  const isDense = layer.variant === 'solid' && frame.plotWidth / frame.dayCount < DENSE_SLOT_WIDTH;
  const strokeWidth = style.strokeWidth * (isDense ? DENSE_STROKE_RATIO : 1);
  const pathProps = {
    ...style,
    d: createLinePath(segments),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <G>
      {layer.hasOutline && (
        <Path {...pathProps} stroke={colors.card} strokeWidth={strokeWidth + 2 * OUTLINE_WIDTH} />
      )}
      <Path
        {...pathProps}
        testID={`line-${layer.variant}`}
        stroke={layer.color}
        strokeWidth={strokeWidth}
      />
      {isolatedPoints.length > 0 && (
        <Path
          testID={`dots-${layer.variant}`}
          d={createDotPath(isolatedPoints, strokeWidth + 0.75)}
          fill={layer.color}
          fillOpacity={style.strokeOpacity}
        />
      )}
    </G>
  );
}

function MarkerShape({ layer, scale }: ShapeProps<MarkerLayer>): ReactElement {
  const { colors } = useTheme();
  const isHollow = layer.variant === 'hollow';
  const { radius, strokeWidth } = isHollow ? HOLLOW_MARKER_STYLE : SOLID_MARKER_STYLE;
  const points = removeOverlappingPoints(getSegments(layer.values, scale).flat(), 1.5 * radius);
  return (
    <Path
      testID={`markers-${layer.variant}`}
      d={createDotPath(points, radius)}
      fill={isHollow ? colors.card : layer.color}
      stroke={isHollow ? layer.color : colors.card}
      strokeWidth={strokeWidth}
    />
  );
}

function ThresholdShape({ layer, frame, scale }: ShapeProps<ThresholdLayer>): ReactElement {
  const lineY = scale.y(layer.value);
  const labelOffset = frame.fontSize * (layer.labelPlacement === 'above' ? -0.85 : 0.95);
  return (
    <G testID="threshold">
      <Line
        x1={0}
        x2={frame.plotWidth}
        y1={lineY}
        y2={lineY}
        stroke={layer.color}
        strokeWidth={1.5}
      />
      <PlotLabel
        text={layer.label}
        x={1}
        y={lineY + labelOffset}
        anchor="start"
        color={layer.color}
        fontSize={frame.fontSize}
        fontRole="strong"
      />
    </G>
  );
}

interface LayerShapeProps {
  layer: ChartLayer;
  frame: PlotFrame;
  /** Supplied by VictoryChart. */
  scale?: PlotScale;
}

/** Draws a whole series as one path; Victory's own series create a data object, or a view, per day. */
export function LayerShape({ layer, frame, scale }: LayerShapeProps): ReactElement | null {
  if (!scale) return null;
  switch (layer.kind) {
    case 'line':
      return <LineShape layer={layer} frame={frame} scale={scale} />;
    case 'markers':
      return <MarkerShape layer={layer} frame={frame} scale={scale} />;
    case 'threshold':
      return <ThresholdShape layer={layer} frame={frame} scale={scale} />;
    case 'bars':
      return (
        <Path
          testID="bars"
          d={createBarPath(layer.values, scale)}
          fill={layer.color}
          fillOpacity={layer.isMuted ? MUTED_FILL_OPACITY : 1}
        />
      );
    case 'band':
      return (
        <Path
          testID="band"
          d={createBandPath(layer.lowerValues, layer.upperValues, scale)}
          fill={layer.color}
          fillOpacity={layer.opacity}
        />
      );
  }
}
