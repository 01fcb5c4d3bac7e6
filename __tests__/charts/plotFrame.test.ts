import fastCheck from 'fast-check';

import { createPlotScale, getDayIndexAt } from '@/components/charts/geometry/plotFrame';

import { createFrame } from './fixtures';

fastCheck.configureGlobal({ seed: 1 });

describe('getDayIndexAt', () => {
  it('inverts the x scale', () => {
    fastCheck.assert(
      fastCheck.property(
        fastCheck.integer({ min: 1, max: 731 }),
        fastCheck.nat(),
        (dayCount, seed) => {
          const frame = createFrame(dayCount);
          const dayIndex = seed % dayCount;
          return getDayIndexAt(frame, createPlotScale(frame).x(dayIndex)) === dayIndex;
        },
      ),
    );
  });

  it('gives the first day for a touch left of the plot', () => {
    expect(getDayIndexAt(createFrame(31), -40)).toBe(0);
  });

  it('gives the last day for a touch on the value labels', () => {
    const frame = createFrame(31);
    expect(getDayIndexAt(frame, frame.width)).toBe(30);
  });
});
