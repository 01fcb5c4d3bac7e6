import * as valibot from 'valibot';

import {
  getReadOnlyReason,
  normalizeName,
  savedSimulationSchema,
  validateName,
} from '@/domain/savedSimulation';

import { createSimulation, TODAY } from './fixtures';

describe('validateName', () => {
  test.each([
    ['one character', 'A', null],
    ['40 emoji', '🌾'.repeat(40), null],
    ['40 characters inside spaces', ` ${'あ'.repeat(40)}\u3000`, null],
    ['41 emoji', '🌾'.repeat(41), 'tooLong'],
    ['only spaces', ' \u3000 ', 'required'],
    ['only control characters', '\u0000\u001f\u0085', 'required'],
  ])('%s', (_title, name, expectedError) => {
    expect(validateName(name)).toBe(expectedError);
  });
});

test('normalizeName turns a pasted line break into a space', () => {
  expect(normalizeName('East\npaddy\n')).toBe('East paddy');
});

describe('savedSimulationSchema', () => {
  test.each([
    ['pattern 2 without a target', { targetCD: null }],
    ['pattern 3 without an end date', { pattern: 3 }],
    ['a reversed period', { pattern: 1, endDate: '2026-08-03' }],
    ['a period of 732 days', { pattern: 1, endDate: '2028-08-04' }],
    ['a date that does not exist', { startDate: '2026-02-30' }],
  ])('rejects %s', (_title, fields) => {
    expect(valibot.is(savedSimulationSchema, createSimulation(fields))).toBe(false);
  });
});

describe('getReadOnlyReason', () => {
  const trialStation = { isTrial: true, prefectureCode: 14 };
  const paidStation = { isTrial: false, prefectureCode: 27 };
  const activePlan = {
    scope: 'all',
    prefectureCodes: [],
    status: 'active',
    expiresAt: '2027-01-01T00:00:00Z',
  };
  const expiredPlan = { ...activePlan, status: 'expired', expiresAt: '2026-08-25T00:00:00Z' };
  const context = { station: trialStation, entitlement: null, isDeviceOnly: false, today: TODAY };

  test.each([
    ['without a plan on the trial station', {}, {}, null],
    [
      'on a station that the plan opens',
      {},
      { station: paidStation, entitlement: activePlan },
      null,
    ],
    ['on a station without a plan', {}, { station: paidStation }, 'stationLocked'],
    [
      'outside the prefecture of the plan',
      {},
      {
        station: paidStation,
        entitlement: { ...activePlan, scope: 'prefecture', prefectureCodes: [13] },
      },
      'stationLocked',
    ],
    ['saved before the expiry', {}, { entitlement: expiredPlan }, 'planExpired'],
    [
      'saved after the expiry',
      { createdAt: '2026-08-25T00:00:01Z' },
      { entitlement: expiredPlan },
      null,
    ],
    [
      'kept on the device through an expiry',
      {},
      { entitlement: expiredPlan, isDeviceOnly: true },
      null,
    ],
    [
      'on the trial station after a refund',
      {},
      { entitlement: { ...activePlan, status: 'revoked' } },
      null,
    ],
  ])('%s', (_title, simulationFields, contextFields, expectedReason) => {
    const reason = getReadOnlyReason(createSimulation(simulationFields), {
      ...context,
      ...contextFields,
    });
    expect(reason).toBe(expectedReason);
  });
});
