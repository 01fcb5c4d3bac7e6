import { addDays, getDateParts, type IsoDate, listDates } from '@/domain/calendar';

import { clampValue, createPlotScale, type PlotFrame } from './plotFrame';
import { estimateTextWidth } from './textWidth';

export type DateTickUnit = 'day' | 'month' | 'year';
export type FormatDateTick = (date: IsoDate, unit: DateTickUnit) => string;

export interface DateTick {
  dayIndex: number;
  label: string;
  /** The label's centre: its day's x, moved inward where the label would be clipped. */
  labelX: number;
}

const DAY_STEPS = [1, 2, 3, 5, 7, 10, 15, 20];
/** Divisors of 12, so that January, which carries the year, is always a tick. */
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];
const MAX_DATE_TICK_COUNT = 5;
const MIN_LABEL_GAP_EM = 1;

function hasLabelCollision(ticks: readonly DateTick[], fontSize: number): boolean {
  return ticks.some((tick, index) => {
    const next = ticks[index + 1];
    if (!next) return false;
    const meanWidth = estimateTextWidth(tick.label + next.label, fontSize) / 2;
    return next.labelX - tick.labelX < meanWidth + MIN_LABEL_GAP_EM * fontSize;
  });
}

/** The densest evenly spaced days, or else first days of months, whose labels do not collide. */
export function getDateTicks(
  startDate: IsoDate,
  frame: PlotFrame,
  formatLabel: FormatDateTick,
): DateTick[] {
  const scale = createPlotScale(frame);
  const dates = listDates({ startDate, endDate: addDays(startDate, frame.dayCount - 1) });
  const days = dates.map((date, dayIndex) => ({ date, dayIndex, ...getDateParts(date) }));

  const createTick = (date: IsoDate, dayIndex: number, unit: DateTickUnit): DateTick => {
    const label = formatLabel(date, unit);
    const halfWidth = estimateTextWidth(label, frame.fontSize) / 2;
    return {
      dayIndex,
      label,
      labelX: clampValue(scale.x(dayIndex), halfWidth, frame.width - halfWidth),
    };
  };

  const candidates = [
    ...DAY_STEPS.map((step) => ({
      isMonthly: false,
      tickDays: days.filter(({ dayIndex }) => dayIndex % step === 0),
    })),
    ...MONTH_STEPS.map((step) => ({
      isMonthly: true,
      tickDays: days.filter(({ day, month }) => day === 1 && (month - 1) % step === 0),
    })),
  ];
  for (const { isMonthly, tickDays } of candidates) {
    if (tickDays.length === 0 || tickDays.length > MAX_DATE_TICK_COUNT) continue;
    const ticks = tickDays.map(({ date, dayIndex, month }) => {
      const monthlyUnit = month === 1 ? 'year' : 'month';
      return createTick(date, dayIndex, isMonthly ? monthlyUnit : 'day');
    });
    if (!hasLabelCollision(ticks, frame.fontSize)) return ticks;
  }
  return [createTick(startDate, 0, 'day')];
}
