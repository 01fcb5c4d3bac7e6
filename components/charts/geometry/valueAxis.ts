import type { DailyColumn } from '@/domain/weather';

import type { ChartLayer } from '../chartLayer';

export type Interval = readonly [minimum: number, maximum: number];

export const MAX_VALUE_TICK_COUNT = 5;

/** Keeps a flat series from filling the plot with noise, and keeps every tick an integer. */
const MIN_DOMAIN_SPAN = 4;
const DOMAIN_PADDING_RATIO = 0.08;
/** A threshold's label is drawn above its line and needs more room than a data point. */
const THRESHOLD_PADDING_RATIO = 0.16;

function getLayerValues(layer: ChartLayer): DailyColumn {
  switch (layer.kind) {
    case 'band':
      return [...layer.lowerValues, ...layer.upperValues];
    case 'threshold':
      return [layer.value];
    case 'bars':
      return [0, ...layer.values];
    default:
      return layer.values;
  }
}

/** The y domain that contains every layer. Bars and areas stand on zero without padding. */
export function getValueDomain(layers: readonly ChartLayer[]): Interval {
  const values = layers.flatMap(getLayerValues).filter((value) => value !== null);
  if (values.length === 0) return [0, MIN_DOMAIN_SPAN];

  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const span = Math.max(maximum - minimum, MIN_DOMAIN_SPAN);
  const hasThreshold = layers.some((layer) => layer.kind === 'threshold');
  const topPadding = span * (hasThreshold ? THRESHOLD_PADDING_RATIO : DOMAIN_PADDING_RATIO);
  const hasFill = layers.some((layer) => layer.kind === 'bars' || layer.kind === 'band');
  if (hasFill && minimum === 0) return [0, span + topPadding];

  const center = (minimum + maximum) / 2;
  return [center - span / 2 - span * DOMAIN_PADDING_RATIO, center + span / 2 + topPadding];
}

/** The multiples of the smallest 1, 2 or 5 × 10ⁿ step that gives at most MAX_VALUE_TICK_COUNT. */
export function getValueTicks([minimum, maximum]: Interval): number[] {
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      const firstMultiple = Math.ceil(minimum / step);
      const tickCount = Math.floor(maximum / step) - firstMultiple + 1;
      if (tickCount <= MAX_VALUE_TICK_COUNT) {
        return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
      }
    }
  }
}
