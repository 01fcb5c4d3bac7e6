import fastCheck from 'fast-check';

import { createBarPath, getBars } from '@/components/charts/geometry/bars';
import { createPlotScale } from '@/components/charts/geometry/plotFrame';
import type { DailyColumn } from '@/domain/weather';

import { createFrame, createDailyValuesArbitrary } from './fixtures';

fastCheck.configureGlobal({ seed: 1 });

/** The fixture frame is 100 points high for a domain of 0 to 100, so a bar's height is its value. */
function layOutBars(values: DailyColumn) {
  return getBars(values, createPlotScale(createFrame(values.length)));
}

describe('getBars', () => {
  it('draws a stub for zero and nothing for a missing day', () => {
    expect(layOutBars([50, 0, null]).map((bar) => bar.height)).toEqual([50, 1]);
  });

  it('never overlaps two bars', () => {
    fastCheck.assert(
      fastCheck.property(createDailyValuesArbitrary(0, 100), (values) =>
        layOutBars(values).every(
          (bar, index, bars) => bar.left + bar.width <= (bars[index + 1]?.left ?? Infinity),
        ),
      ),
    );
  });

  it('keeps every bar inside the plot area', () => {
    fastCheck.assert(
      fastCheck.property(createDailyValuesArbitrary(0, 100), (values) => {
        const { plotWidth } = createFrame(values.length);
        return layOutBars(values).every(
          (bar) => bar.left >= 0 && bar.left + bar.width <= plotWidth,
        );
      }),
    );
  });

  it('keeps the peak when several days share a column', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.integer({ min: 0, max: 730 }), (peakIndex) => {
        const values = Array.from({ length: 731 }, (_, dayIndex) =>
          dayIndex === peakIndex ? 75 : 2,
        );
        expect(Math.max(...layOutBars(values).map((bar) => bar.height))).toBe(75);
      }),
    );
  });

  it('tiles dense bars on whole points without gaps, which prevents moiré', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.integer({ min: 80, max: 731 }), (dayCount) =>
        layOutBars(Array(dayCount).fill(10)).every(
          (bar, index, bars) =>
            Number.isInteger(bar.left) &&
            bar.left + bar.width === (bars[index + 1] ?? createEndBar(dayCount)).left,
        ),
      ),
    );
  });

  it('limits the width of a single bar', () => {
    expect(layOutBars([10])[0]?.width).toBe(24);
  });
});

function createEndBar(dayCount: number) {
  return { left: createFrame(dayCount).plotWidth };
}

describe('createBarPath', () => {
  it('holds one closed subpath per bar', () => {
    fastCheck.assert(
      fastCheck.property(createDailyValuesArbitrary(0, 100), (values) => {
        const path = createBarPath(values, createPlotScale(createFrame(values.length)));
        expect(path.split('Z').length - 1).toBe(layOutBars(values).length);
      }),
    );
  });
});
