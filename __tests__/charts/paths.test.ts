import fastCheck from 'fast-check';

import {
  createBandPath,
  createLinePath,
  getIsolatedPoints,
  getSegments,
  removeOverlappingPoints,
} from '@/components/charts/geometry/paths';

import { createDailyValuesArbitrary } from './fixtures';

fastCheck.configureGlobal({ seed: 1 });

const identityScale = { x: (dayIndex: number) => dayIndex, y: (value: number) => value };

describe('line geometry', () => {
  it('breaks the line at a missing day', () => {
    expect(createLinePath(getSegments([1, 2, null, 4, 5], identityScale))).toBe('M0,1L1,2M3,4L4,5');
  });

  it('draws zero as a value', () => {
    expect(createLinePath(getSegments([1, 0, 1], identityScale))).toBe('M0,1L1,0L2,1');
  });

  it('gives a dot for a value between two gaps', () => {
    expect(getIsolatedPoints(getSegments([1, 2, null, 7, null], identityScale))).toEqual([
      { x: 3, y: 7 },
    ]);
  });

  it('draws every value exactly once, as a vertex or as a dot', () => {
    fastCheck.assert(
      fastCheck.property(createDailyValuesArbitrary(-40, 40), (values) => {
        const segments = getSegments(values, identityScale);
        const vertexCount = createLinePath(segments).match(/[ML]/g)?.length ?? 0;
        expect(vertexCount + getIsolatedPoints(segments).length).toBe(
          values.filter((value) => value !== null).length,
        );
      }),
    );
  });
});

describe('createBandPath', () => {
  it('runs along the upper edge and back along the lower one', () => {
    expect(createBandPath([1, 2], [5, 6], identityScale)).toBe('M0,5L1,6L1,2L0,1Z');
  });

  it('leaves out days that lack either edge', () => {
    expect(createBandPath([null, 2, 3, 4], [5, 6, 7], identityScale)).toBe('M1,6L2,7L2,3L1,2Z');
  });
});

describe('removeOverlappingPoints', () => {
  it('keeps only points at least minDistance apart', () => {
    const points = [0, 2, 4, 6, 20].map((offset) => ({ x: offset, y: 0 }));
    expect(removeOverlappingPoints(points, 5).map((point) => point.x)).toEqual([0, 6, 20]);
  });
});
