import fastCheck from 'fast-check';

import { type FormatDateTick, getDateTicks } from '@/components/charts/geometry/dateAxis';
import { estimateTextWidth } from '@/components/charts/geometry/textWidth';
import { addDays, getDateParts } from '@/domain/calendar';

import { createFrame } from './fixtures';

fastCheck.configureGlobal({ seed: 1 });

const formatLabel: FormatDateTick = (date, unit) => {
  const { year, month, day } = getDateParts(date);
  return { day: `${month}/${day}`, month: `${month}月`, year: `${year}年` }[unit];
};

const axisArbitrary = fastCheck
  .record({
    startOffset: fastCheck.integer({ min: 0, max: 1461 }),
    dayCount: fastCheck.oneof(
      fastCheck.integer({ min: 1, max: 70 }),
      fastCheck.integer({ min: 1, max: 731 }),
    ),
    width: fastCheck.integer({ min: 254, max: 600 }),
    fontSize: fastCheck.constantFrom(12, 15.6),
  })
  .map(({ startOffset, dayCount, width, fontSize }) => {
    const ticks = getDateTicks(
      addDays('2024-01-01', startOffset),
      createFrame(dayCount, width, fontSize),
      formatLabel,
    );
    const boxes = ticks.map(({ label, labelX }) => {
      const halfWidth = estimateTextWidth(label, fontSize) / 2;
      return { left: labelX - halfWidth, right: labelX + halfWidth };
    });
    return { dayCount, width, boxes };
  });

function listLabels(startDate: string, dayCount: number) {
  return getDateTicks(startDate, createFrame(dayCount), formatLabel).map((tick) => tick.label);
}

describe('getDateTicks', () => {
  it('never lets two labels collide', () => {
    fastCheck.assert(
      fastCheck.property(axisArbitrary, ({ boxes }) =>
        boxes.every((box, index) => box.right < (boxes[index + 1]?.left ?? Infinity)),
      ),
    );
  });

  it('never clips a label', () => {
    fastCheck.assert(
      fastCheck.property(axisArbitrary, ({ boxes, width }) =>
        boxes.every((box) => box.left >= 0 && box.right <= width + 1e-9),
      ),
    );
  });

  it('labels at least two days of any longer period', () => {
    fastCheck.assert(
      fastCheck.property(
        axisArbitrary,
        ({ boxes, dayCount }) => boxes.length >= Math.min(dayCount, 2),
      ),
      { numRuns: 500 },
    );
  });

  it('labels a single day', () => {
    expect(listLabels('2026-07-21', 1)).toEqual(['7/21']);
  });

  it('labels a month by weeks', () => {
    expect(listLabels('2026-07-01', 31)).toEqual(['7/1', '7/8', '7/15', '7/22', '7/29']);
  });

  it('labels a long period by months, with the year on January', () => {
    expect(listLabels('2025-08-26', 366)).toEqual(['10月', '2026年', '4月', '7月']);
  });
});
