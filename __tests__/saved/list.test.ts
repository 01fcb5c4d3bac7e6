import {
  getDateStatus,
  getProgress,
  isFinished,
  matchesQuery,
  sortByNextDate,
} from '@/domain/savedSimulationList';
import { getCurrentSnapshot, getResultMovement } from '@/domain/savedSimulationSnapshot';

import { createEntry, createSimulation, TODAY } from './fixtures';

const NOT_REACHED = { status: 'notReached', resultEnd: null };
const BACKWARD = { pattern: 3, startDate: null, endDate: '2026-10-30', resultEnd: '2026-10-30' };

describe('sortByNextDate', () => {
  const listNames = (entries) =>
    sortByNextDate(entries, TODAY).map(({ simulation }) => simulation.name);

  test('puts coming dates first, then past dates, then unreached targets', () => {
    const names = listNames([
      createEntry({ name: 'never', ...NOT_REACHED }),
      createEntry({ name: 'long ago', resultEnd: '2026-08-05' }),
      createEntry({ name: 'later', resultEnd: '2026-09-20' }),
      createEntry({ name: 'yesterday', resultEnd: '2026-08-25' }),
      createEntry({ name: 'today', resultEnd: TODAY }),
    ]);
    expect(names).toEqual(['today', 'later', 'yesterday', 'long ago', 'never']);
  });

  test('sorts an open harvest window by its last day', () => {
    const names = listNames([
      createEntry({ name: 'later', resultEnd: '2026-09-20' }),
      createEntry({ name: 'window', resultEnd: '2026-08-20' }, { secondEndDate: '2026-08-30' }),
    ]);
    expect(names).toEqual(['window', 'later']);
  });
});

test.each([
  ['7 days after its date', createEntry({ resultEnd: '2026-08-19' }), false],
  ['8 days after its date', createEntry({ resultEnd: '2026-08-18' }), true],
  [
    'during its harvest window',
    createEntry({ resultEnd: '2026-08-10' }, { secondEndDate: TODAY }),
    false,
  ],
  ['when its target is not reached', createEntry(NOT_REACHED), false],
  [
    'between a solved start and its end',
    createEntry({ ...BACKWARD, resultStart: '2026-07-01' }),
    false,
  ],
])('isFinished %s', (_title, entry, expected) => {
  expect(isFinished(entry, TODAY)).toBe(expected);
});

test.each([
  ['a coming date', {}, { type: 'daysLeft', dayCount: 17 }],
  ['today', { resultEnd: TODAY }, { type: 'today' }],
  ['an observed date', { resultEnd: '2026-08-20' }, { type: 'reached' }],
  [
    'a past date that rests on normals',
    { resultEnd: '2026-08-20', referenceToday: '2026-08-10' },
    { type: 'daysAgo', dayCount: 6 },
  ],
  ['an unreached target', NOT_REACHED, { type: 'notReached' }],
  ['a coming start', { ...BACKWARD, resultStart: '2026-08-29' }, { type: 'startIn', dayCount: 3 }],
  ['a past start', { ...BACKWARD, resultStart: '2026-08-25' }, { type: 'startPassed' }],
  ['a past period', { pattern: 1, endDate: '2026-08-25' }, { type: 'ended' }],
])('getDateStatus of %s', (_title, fields, expectedStatus) => {
  expect(getDateStatus(createEntry(fields), TODAY)).toEqual(expectedStatus);
});

test('a period whose total is not positive has no progress', () => {
  expect(getProgress(createEntry({ pattern: 1, resultTotal: -20 }, { pastTotal: -10 }))).toBeNull();
});

test.each(['こしひかり', 'ｺｼﾋｶﾘ', 'ＥＢＩＮＡ', '東　ebina'])('matchesQuery finds %s', (query) => {
  expect(matchesQuery(['東の田 コシヒカリ', 'Ebina'], query)).toBe(true);
});

test('matchesQuery requires every word', () => {
  expect(matchesQuery(['東の田 コシヒカリ', 'Ebina'], '東 miura')).toBe(false);
});

describe('getCurrentSnapshot', () => {
  const { snapshot } = createEntry({}, { resultEnd: '2026-09-10' });

  test('keeps the stored result over a rename', () => {
    expect(getCurrentSnapshot(createSimulation({ name: 'Plot B' }), snapshot)).toBe(snapshot);
  });

  test.each([
    { targetCD: 900 },
    { baseC: 0 },
    { stationId: 'other' },
    { secondTargetCD: 1100 },
    { isReferenceDateFixed: true },
  ])('discards the stored result after the edit %j', (fields) => {
    expect(getCurrentSnapshot(createSimulation(fields), snapshot).resultEnd).toBe('2026-09-12');
  });
});

test.each([
  ['no change', 2, {}, {}, null],
  [
    'an earlier end',
    2,
    {},
    { resultEnd: '2026-09-10' },
    { type: 'date', dayCount: -2, previousDate: '2026-09-12' },
  ],
  [
    'a later start',
    3,
    {},
    { resultStart: '2026-08-05' },
    { type: 'date', dayCount: 1, previousDate: '2026-08-04' },
  ],
  ['a changed total', 1, {}, { resultTotal: 1004.6 }, { type: 'total', difference: 4.6 }],
  ['a target that is now reached', 2, NOT_REACHED, {}, { type: 'becameReached' }],
  ['a target that is no longer reached', 2, {}, NOT_REACHED, { type: 'becameNotReached' }],
])('getResultMovement for %s', (_title, pattern, previousFields, fields, expectedMovement) => {
  expect(
    getResultMovement(pattern, createSimulation(previousFields), createSimulation(fields)),
  ).toEqual(expectedMovement);
});
