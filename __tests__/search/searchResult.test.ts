import { addDays, MONTH_DAYS } from '@/domain/calendar';
import { buildSearchResult, compareSeriesWithNormal } from '@/domain/searchResult';

import { createNormals, createObservations } from '../charts/fixtures';

function buildResult(dataType, columns, { startDate = '2026-07-01', ...weather } = {}) {
  const dayCount = Object.values(columns)[0].length;
  return buildSearchResult(
    dataType,
    { startDate, endDate: addDays(startDate, dayCount - 1) },
    {
      observations: createObservations(startDate, columns),
      normals: createNormals(),
      lastYearObservations: null,
      ...weather,
    },
  );
}

describe('statistics', () => {
  it('averages over the days that have a value', () => {
    expect(buildResult('mean', { meanC: [10, null, 20] }).series[0].statistics).toMatchObject({
      mean: 15,
      valueCount: 2,
    });
  });

  it('has no mean and no total when every day is missing', () => {
    expect(
      buildResult('precipitation', { precipMm: [null, null] }).series[0].statistics,
    ).toMatchObject({ mean: null, total: null });
  });

  it('sums decimals exactly', () => {
    expect(
      buildResult('sunshine', { sunshineH: [10.1, 10.1, 10.1] }).series[0].statistics.total,
    ).toBe(30.3);
  });

  it('counts zero as an observed value', () => {
    expect(buildResult('precipitation', { precipMm: [0, 0] }).completeDayCount).toBe(2);
  });

  it('counts a day that lacks only its minimum as incomplete', () => {
    expect(buildResult('maxMin', { maxC: [30, 31], minC: [20, null] }).completeDayCount).toBe(1);
  });

  it('finds the last observed day before a trailing gap', () => {
    expect(buildResult('mean', { meanC: [10, 11, null] }).lastObservedDate).toBe('2026-07-02');
  });
});

describe('normals', () => {
  it('gives a mean as its difference from normal', () => {
    expect(
      compareSeriesWithNormal(buildResult('mean', { meanC: [11, 12] }).series[0], 'mean'),
    ).toBe(1.5);
  });

  it('gives a total as a percentage of the normals of its observed days', () => {
    const [series] = buildResult('precipitation', { precipMm: [3, null, 3] }).series;
    expect(compareSeriesWithNormal(series, 'total')).toBe(150);
  });

  it('gives no percentage of a normal of zero', () => {
    const normals = createNormals({ precipMm: MONTH_DAYS.map(() => 0) });
    expect(
      compareSeriesWithNormal(
        buildResult('precipitation', { precipMm: [3] }, { normals }).series[0],
        'total',
      ),
    ).toBeNull();
  });

  it('has no normal line for an element without normals', () => {
    const normals = createNormals({ sunshineH: MONTH_DAYS.map(() => null) });
    expect(
      buildResult('sunshine', { sunshineH: [3] }, { normals }).series[0].normalValues,
    ).toBeNull();
  });
});

describe('last year', () => {
  it('pairs 29 February with 28 February', () => {
    const lastYearObservations = createObservations('2023-02-28', { meanC: [5, 7] });
    const result = buildResult(
      'mean',
      { meanC: [1, 2, 3] },
      { startDate: '2024-02-28', lastYearObservations },
    );
    expect(result.series[0].lastYearValues).toEqual([5, 5, 7]);
  });

  it("skips last year's 29 February", () => {
    const lastYearObservations = createObservations('2024-02-28', { meanC: [5, 6, 7] });
    const result = buildResult(
      'mean',
      { meanC: [1, 2] },
      { startDate: '2025-02-28', lastYearObservations },
    );
    expect(result.series[0].lastYearValues).toEqual([5, 7]);
  });
});
