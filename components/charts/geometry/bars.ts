import type { DailyColumn } from '@/domain/weather';

import { roundCoordinate } from './paths';
import type { PlotScale } from './plotFrame';

export interface Bar {
  left: number;
  width: number;
  height: number;
}

/** Below this slot width, the gaps between bars beat against the pixel grid as moiré. */
const MIN_SEPARATED_SLOT_WIDTH = 5;
const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 24;
const MAX_CORNER_RADIUS = 2.5;
/** An observed zero keeps a stub, which tells it apart from a missing day. */
const MIN_BAR_HEIGHT = 1;

function getBarHeight(value: number, scale: PlotScale): number {
  return Math.max(scale.y(0) - scale.y(value), MIN_BAR_HEIGHT);
}

function getSeparatedBars(values: DailyColumn, scale: PlotScale, slotWidth: number): Bar[] {
  const width = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return values.flatMap((value, dayIndex) =>
    value === null
      ? []
      : [{ left: scale.x(dayIndex) - width / 2, width, height: getBarHeight(value, scale) }],
  );
}

/** Gapless bars on whole points. Days that share a column show their maximum, so no peak is lost. */
function getContiguousBars(values: DailyColumn, scale: PlotScale): Bar[] {
  const bars: Bar[] = [];
  for (const [dayIndex, value] of values.entries()) {
    if (value === null) continue;
    const left = Math.floor(scale.x(dayIndex - 0.5));
    const width = Math.max(Math.floor(scale.x(dayIndex + 0.5)) - left, 1);
    const height = getBarHeight(value, scale);
    const previous = bars[bars.length - 1];
    if (previous?.left === left) {
      previous.height = Math.max(previous.height, height);
    } else {
      bars.push({ left, width, height });
    }
  }
  return bars;
}

function isDense(scale: PlotScale): boolean {
  return scale.x(1) - scale.x(0) < MIN_SEPARATED_SLOT_WIDTH;
}

export function getBars(values: DailyColumn, scale: PlotScale): Bar[] {
  return isDense(scale)
    ? getContiguousBars(values, scale)
    : getSeparatedBars(values, scale, scale.x(1) - scale.x(0));
}

/** All bars as a single path: one native view instead of one per day. */
export function createBarPath(values: DailyColumn, scale: PlotScale): string {
  const baseline = roundCoordinate(scale.y(0));
  const maxRadius = isDense(scale) ? 0 : MAX_CORNER_RADIUS;
  return getBars(values, scale)
    .map(({ left, width, height }) => {
      const radius = roundCoordinate(Math.min(width / 2, height, maxRadius));
      const side = `M${roundCoordinate(left)},${baseline}v${roundCoordinate(radius - height)}`;
      const top = `h${roundCoordinate(width - 2 * radius)}`;
      if (radius === 0) return `${side}${top}V${baseline}Z`;
      const corner = `a${radius},${radius} 0 0 1 ${radius},`;
      return `${side}${corner}${-radius}${top}${corner}${radius}V${baseline}Z`;
    })
    .join('');
}
