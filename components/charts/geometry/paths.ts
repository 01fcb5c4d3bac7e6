import type { DailyColumn } from '@/domain/weather';

import type { PlotScale } from './plotFrame';

export interface Point {
  x: number;
  y: number;
}

/** Two decimals are finer than any display's pixel grid and keep the path data short. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`;
}

/** The runs of consecutive non-null values, as points. */
export function getSegments(values: DailyColumn, scale: PlotScale): Point[][] {
  const segments: Point[][] = [];
  let segment: Point[] | null = null;
  for (const [dayIndex, value] of values.entries()) {
    if (value === null) {
      segment = null;
      continue;
    }
    if (segment === null) {
      segment = [];
      segments.push(segment);
    }
    segment.push({ x: scale.x(dayIndex), y: scale.y(value) });
  }
  return segments;
}

export function createLinePath(segments: readonly Point[][]): string {
  return segments
    .filter((segment) => segment.length > 1)
    .map((segment) => `M${segment.map(formatPoint).join('L')}`)
    .join('');
}

/** Points with a gap on both sides, which a stroked path would not show. */
export function getIsolatedPoints(segments: readonly Point[][]): Point[] {
  return segments.filter((segment) => segment.length === 1).flat();
}

/** One circle per point, as a single path. */
export function createDotPath(points: readonly Point[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0 `;
  return points
    .map(
      ({ x, y }) =>
        `M${formatPoint({ x: x - radius, y })}${arc}${2 * radius},0${arc}${-2 * radius},0Z`,
    )
    .join('');
}

/** Drops each point that lies within `minDistance` of the last kept one, so markers stay distinct. */
export function removeOverlappingPoints(points: readonly Point[], minDistance: number): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const previous = keptPoints[keptPoints.length - 1];
    if (!previous || Math.hypot(point.x - previous.x, point.y - previous.y) >= minDistance) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

/** The area between two series, on the days that have both values. */
export function createBandPath(
  lowerValues: DailyColumn,
  upperValues: DailyColumn,
  scale: PlotScale,
): string {
  const getPairedSegments = (values: DailyColumn, otherValues: DailyColumn): Point[][] =>
    getSegments(
      values.map((value, dayIndex) => (typeof otherValues[dayIndex] === 'number' ? value : null)),
      scale,
    );
  const lowerSegments = getPairedSegments(lowerValues, upperValues);
  return getPairedSegments(upperValues, lowerValues)
    .map((upperSegment, segmentIndex) => {
      const outline = [...upperSegment, ...(lowerSegments[segmentIndex] ?? []).reverse()];
      return `${createLinePath([outline])}Z`;
    })
    .join('');
}
