import {
  addDays,
  type DateRange,
  getDayCount,
  getYear,
  getYearRange,
  type IsoDate,
} from './calendar';
import {
  type NumberError,
  type NumberRule,
  type ParsedNumber,
  parseNumberField,
} from './numberField';
import type { Preset } from './presets';
import { type BaseMethod, MAX_SIMULATION_DAYS, type SimulationPattern } from './simulation';
import type { SimulationSettings } from './simulationSettings';

/** The dates that the pickers offer; the server accepts the same. */
export const SELECTABLE_DATES: DateRange = { startDate: '1900-01-01', endDate: '2100-12-31' };

const TARGET_RULE: NumberRule = { minimum: 0, isMinimumExcluded: true, maximum: 20_000 };
/** Published bases for `subtract`, such as 7.1, need the finer step. */
const BASE_RULES: Record<BaseMethod, NumberRule> = {
  threshold: { minimum: 0, maximum: 40, step: 0.5 },
  subtract: { minimum: 0, maximum: 40, step: 0.1 },
};
const UPPER_CUTOFF_RULE: NumberRule = { minimum: 0, maximum: 50, step: 0.1 };
export const OFFSET_RULE: NumberRule = { minimum: -10, maximum: 10, step: 0.1 };

const DEFAULT_TARGET_CD = 1000;
const DEFAULT_PAST_DAY_COUNT = 21;
const DEFAULT_FUTURE_DAY_COUNT = 60;
const UNUSED_FIELD: ParsedNumber = { value: null, error: null };

export const ADVANCED_FIELDS = [
  'secondTarget',
  'upperCutoff',
  'fieldOffset',
  'forecastOffset',
] as const;
export type NumberFieldName = 'target' | 'base' | (typeof ADVANCED_FIELDS)[number];

/** The setup form as typed. A field that the pattern does not use keeps its value and is ignored. */
export interface SimulationForm extends Record<NumberFieldName, string> {
  pattern: SimulationPattern;
  startDate: IsoDate;
  endDate: IsoDate;
  /** Null follows today. */
  fixedReferenceDate: IsoDate | null;
  baseMethod: BaseMethod;
  presetId: string | null;
}

export type PeriodError = { code: 'endBeforeStart' } | { code: 'periodTooLong'; limit: number };
export type FieldError = NumberError | PeriodError;
export type SimulationFormErrors = Record<NumberFieldName, NumberError | null> & {
  endDate: PeriodError | null;
};

export interface ParsedSimulationForm {
  /** Null while any field has an error. */
  settings: SimulationSettings | null;
  errors: SimulationFormErrors;
}

function toText(value: number | null): string {
  return value === null ? '' : String(value);
}

export function createDefaultForm(today: IsoDate): SimulationForm {
  return {
    pattern: 2,
    startDate: addDays(today, -DEFAULT_PAST_DAY_COUNT),
    endDate: addDays(today, DEFAULT_FUTURE_DAY_COUNT),
    fixedReferenceDate: null,
    target: toText(DEFAULT_TARGET_CD),
    secondTarget: '',
    base: '',
    baseMethod: 'threshold',
    upperCutoff: '',
    fieldOffset: '',
    forecastOffset: '',
    presetId: null,
  };
}

export function toSimulationForm(settings: SimulationSettings, today: IsoDate): SimulationForm {
  const defaultForm = createDefaultForm(today);
  return {
    pattern: settings.pattern,
    startDate: settings.startDate ?? defaultForm.startDate,
    endDate: settings.endDate ?? defaultForm.endDate,
    fixedReferenceDate: settings.isReferenceDateFixed ? settings.referenceToday : null,
    target: toText(settings.targetCD ?? DEFAULT_TARGET_CD),
    secondTarget: toText(settings.secondTargetCD),
    base: toText(settings.baseC),
    baseMethod: settings.baseMethod,
    upperCutoff: toText(settings.upperCutoffC),
    fieldOffset: toText(settings.fieldOffsetC || null),
    forecastOffset: toText(settings.forecastOffsetC || null),
    presetId: settings.presetId,
  };
}

/** Fills target, base and method. Pattern 1 has no target, so it changes to pattern 2. */
export function applyPreset(form: SimulationForm, preset: Preset, today: IsoDate): SimulationForm {
  const referenceYear = getYear(form.fixedReferenceDate ?? today);
  return {
    ...form,
    pattern: form.pattern === 1 ? 2 : form.pattern,
    startDate:
      preset.startEvent === 'newYear' ? getYearRange(referenceYear).startDate : form.startDate,
    target: toText(preset.targetCD),
    secondTarget: toText(preset.secondTargetCD),
    base: toText(preset.baseC),
    baseMethod: preset.baseMethod,
    presetId: preset.id,
  };
}

function findPeriodError(form: SimulationForm): PeriodError | null {
  if (form.pattern !== 1) return null;
  const dayCount = getDayCount(form);
  if (dayCount < 1) return { code: 'endBeforeStart' };
  if (dayCount > MAX_SIMULATION_DAYS) return { code: 'periodTooLong', limit: MAX_SIMULATION_DAYS };
  return null;
}

function requireAbove(rule: NumberRule, limit: number | null): NumberRule {
  return limit === null ? rule : { ...rule, minimum: limit, isMinimumExcluded: true };
}

export function parseSimulationForm(form: SimulationForm, today: IsoDate): ParsedSimulationForm {
  const { pattern } = form;
  const target =
    pattern === 1
      ? UNUSED_FIELD
      : parseNumberField(form.target, { ...TARGET_RULE, isRequired: true });
  const secondTarget =
    pattern === 2
      ? parseNumberField(form.secondTarget, requireAbove(TARGET_RULE, target.value))
      : UNUSED_FIELD;
  const base = parseNumberField(form.base, BASE_RULES[form.baseMethod]);
  // A cutoff at or below the base would make every day count as zero.
  const upperCutoff = parseNumberField(
    form.upperCutoff,
    requireAbove(UPPER_CUTOFF_RULE, base.value),
  );
  const fieldOffset = parseNumberField(form.fieldOffset, OFFSET_RULE);
  const forecastOffset = parseNumberField(form.forecastOffset, OFFSET_RULE);

  const errors: SimulationFormErrors = {
    endDate: findPeriodError(form),
    target: target.error,
    secondTarget: secondTarget.error,
    base: base.error,
    upperCutoff: upperCutoff.error,
    fieldOffset: fieldOffset.error,
    forecastOffset: forecastOffset.error,
  };
  if (Object.values(errors).some((error) => error !== null)) return { settings: null, errors };

  const settings: SimulationSettings = {
    pattern,
    startDate: pattern === 3 ? null : form.startDate,
    endDate: pattern === 2 ? null : form.endDate,
    targetCD: target.value,
    secondTargetCD: secondTarget.value,
    baseC: base.value,
    baseMethod: form.baseMethod,
    upperCutoffC: upperCutoff.value,
    fieldOffsetC: fieldOffset.value ?? 0,
    forecastOffsetC: forecastOffset.value ?? 0,
    referenceToday: form.fixedReferenceDate ?? today,
    isReferenceDateFixed: form.fixedReferenceDate !== null,
    presetId: form.presetId,
  };
  return { settings, errors };
}
