import { parseElevationOffset } from '@/domain/elevationOffset';
import { findPreset, PRESETS } from '@/domain/presets';
import {
  applyPreset,
  createDefaultForm,
  parseSimulationForm,
  toSimulationForm,
} from '@/domain/simulationForm';

const TODAY = '2026-08-26';
const defaultForm = createDefaultForm(TODAY);
const parseForm = (changes) => parseSimulationForm({ ...defaultForm, ...changes }, TODAY);

test.each([1, 2, 3])('the defaults of pattern %d are valid', (pattern) => {
  expect(parseForm({ pattern }).settings).not.toBeNull();
});

test.each([
  ['base', '-2', { code: 'belowMinimum', limit: 0 }],
  ['base', '−2', { code: 'belowMinimum', limit: 0 }],
  ['base', '－２', { code: 'belowMinimum', limit: 0 }],
  ['base', 'ー2', { code: 'belowMinimum', limit: 0 }],
  ['base', '40.5', { code: 'aboveMaximum', limit: 40 }],
  ['base', '7.1', { code: 'offStep', limit: 0.5 }],
  ['base', '10.5001', { code: 'offStep', limit: 0.5 }],
  ['target', ' ', { code: 'required' }],
  ['target', '1e3', { code: 'notNumber' }],
  ['target', '0', { code: 'notAboveMinimum', limit: 0 }],
  ['target', '20000.1', { code: 'aboveMaximum', limit: 20_000 }],
  ['secondTarget', '1000', { code: 'notAboveMinimum', limit: 1000 }],
  ['upperCutoff', '51', { code: 'aboveMaximum', limit: 50 }],
  ['fieldOffset', '-10.1', { code: 'belowMinimum', limit: -10 }],
  ['forecastOffset', '10.1', { code: 'aboveMaximum', limit: 10 }],
])('%s "%s" is refused with %j', (field, text, error) => {
  expect(parseForm({ [field]: text })).toMatchObject({
    settings: null,
    errors: { [field]: error },
  });
});

test('the subtract method takes its base in steps of 0.1', () => {
  expect(parseForm({ base: '7.1', baseMethod: 'subtract' }).settings.baseC).toBe(7.1);
});

test.each([
  ['', null],
  ['0', 0],
])('a base of "%s" is %s', (base, baseC) => {
  expect(parseForm({ base }).settings.baseC).toBe(baseC);
});

test('the upper cutoff must exceed the base', () => {
  expect(parseForm({ base: '10', upperCutoff: '10' }).errors.upperCutoff).toEqual({
    code: 'notAboveMinimum',
    limit: 10,
  });
});

test.each([
  ['2026-12-31', { code: 'endBeforeStart' }],
  ['2027-01-01', null],
  ['2028-12-31', null],
  ['2029-01-01', { code: 'periodTooLong', limit: 731 }],
])('a period from 2027-01-01 to %s has the error %j', (endDate, error) => {
  expect(parseForm({ pattern: 1, startDate: '2027-01-01', endDate }).errors.endDate).toEqual(error);
});

test('fields that the pattern does not use are neither checked nor kept', () => {
  const { settings } = parseForm({ pattern: 1, target: 'abc', secondTarget: 'abc' });
  expect(settings).toMatchObject({ targetCD: null, secondTargetCD: null });
});

test('every setting survives being put back into the form', () => {
  const { settings } = parseForm({
    target: '950.5',
    secondTarget: '1,100',
    base: '7.1',
    baseMethod: 'subtract',
    upperCutoff: '30',
    fieldOffset: '−1.2',
    forecastOffset: '2',
    fixedReferenceDate: '2026-08-15',
    presetId: 'tomato',
  });
  expect(
    parseSimulationForm(toSimulationForm(settings, '2027-03-01'), '2027-03-01').settings,
  ).toEqual(settings);
});

describe('presets', () => {
  test.each(PRESETS)('$id fills a valid form with its figures', (preset) => {
    const { id, targetCD, secondTargetCD, baseC, baseMethod } = preset;
    const { settings } = parseForm(applyPreset(defaultForm, preset, TODAY));
    expect(settings).toMatchObject({ presetId: id, targetCD, secondTargetCD, baseC, baseMethod });
  });

  test('ids are unique', () => {
    expect(new Set(PRESETS.map(({ id }) => id)).size).toBe(PRESETS.length);
  });

  test('a preset switches a period to the pattern that finds the date', () => {
    expect(applyPreset({ ...defaultForm, pattern: 1 }, findPreset('tomato'), TODAY).pattern).toBe(
      2,
    );
  });

  test('a preset that counts from New Year sets the start date', () => {
    expect(applyPreset(defaultForm, findPreset('mulberry-scale-shizuoka'), TODAY).startDate).toBe(
      '2026-01-01',
    );
  });
});

describe('offset from elevation', () => {
  test.each([
    ['239', -1.2],
    ['39', 0],
    ['0', 0.2],
  ])('a field at %s m with its station at 39 m differs by %d', (elevation, offset) => {
    expect(parseElevationOffset(elevation, 39).value).toBe(offset);
  });

  test('an elevation whose offset would be out of range is refused', () => {
    expect(parseElevationOffset('3000', 39).error).toEqual({ code: 'aboveMaximum', limit: 1705 });
  });
});
