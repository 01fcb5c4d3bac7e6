import * as valibot from 'valibot';

import {
  type AccessEntitlement,
  type AccessStation,
  canUseStation,
  isEntitlementActive,
} from './access';
import { getDayDifference, getJapanDate, type IsoDate, isValidDate } from './calendar';
import { MAX_SIMULATION_DAYS, type SimulationInput, type SimulationResult } from './simulation';
import type { SimulationSettings } from './simulationSettings';
import { countCodePoints } from './text';

export const MAX_NAME_LENGTH = 40;

export type StoredResult = Omit<SimulationResult, 'dailyValues'>;

/** The result fields are those of the last save; a re-run does not change them. */
export interface SavedSimulation extends SimulationSettings, StoredResult {
  id: string;
  name: string;
  stationId: string;
  reminderDaysBefore: number | null;
  createdAt: string;
  updatedAt: string;
}

export type SimulationChanges = Partial<Omit<SavedSimulation, 'id' | 'createdAt' | 'updatedAt'>>;

export type NameError = 'required' | 'tooLong';

/** Control characters, which pasted text may hold, become spaces. */
export function normalizeName(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f-\u009f]/g, ' ').trim();
}

export function getNameLength(text: string): number {
  return countCodePoints(normalizeName(text));
}

export function validateName(text: string): NameError | null {
  const length = getNameLength(text);
  if (length === 0) return 'required';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

export function hasPatternFields({
  pattern,
  startDate,
  endDate,
  targetCD,
}: SimulationInput): boolean {
  if (pattern !== 1) return targetCD !== null && (pattern === 2 ? startDate : endDate) !== null;
  if (startDate === null || endDate === null) return false;
  return startDate <= endDate && getDayDifference(startDate, endDate) < MAX_SIMULATION_DAYS;
}

export function pickStoredResult({
  status,
  resultStart,
  resultEnd,
  resultTotal,
}: StoredResult): StoredResult {
  return { status, resultStart, resultEnd, resultTotal };
}

export type ReadOnlyReason = 'planExpired' | 'stationLocked';

interface ReadOnlyContext {
  /** Null while the station list is not loaded. */
  station: AccessStation | null;
  entitlement: (AccessEntitlement & { expiresAt: string }) | null;
  /** A record that belongs to no account does not depend on the plan's expiry. */
  isDeviceOnly: boolean;
  today: IsoDate;
}

export function getReadOnlyReason(
  { createdAt }: SavedSimulation,
  { station, entitlement, isDeviceOnly, today }: ReadOnlyContext,
): ReadOnlyReason | null {
  if (entitlement && !isEntitlementActive(entitlement) && !isDeviceOnly) {
    const expiresAt = Date.parse(entitlement.expiresAt);
    // A refunded plan can keep a future expiresAt, which must not freeze what is saved afterwards.
    if (Date.parse(createdAt) < expiresAt && getJapanDate(expiresAt) <= today) return 'planExpired';
  }
  return station && !canUseStation(station, entitlement) ? 'stationLocked' : null;
}

export const isoDateSchema = valibot.pipe(valibot.string(), valibot.check(isValidDate));
const targetSchema = valibot.nullable(valibot.pipe(valibot.number(), valibot.gtValue(0)));

export const storedResultSchema = valibot.object({
  status: valibot.picklist(['reached', 'notReached']),
  resultStart: isoDateSchema,
  resultEnd: valibot.nullable(isoDateSchema),
  resultTotal: valibot.number(),
});

export const changeableFieldsSchema = valibot.object({
  ...storedResultSchema.entries,
  name: valibot.pipe(
    valibot.string(),
    valibot.trim(),
    valibot.check((name) => validateName(name) === null),
  ),
  stationId: valibot.string(),
  pattern: valibot.picklist([1, 2, 3]),
  startDate: valibot.nullable(isoDateSchema),
  endDate: valibot.nullable(isoDateSchema),
  targetCD: targetSchema,
  secondTargetCD: targetSchema,
  baseC: valibot.nullable(valibot.pipe(valibot.number(), valibot.minValue(0))),
  baseMethod: valibot.picklist(['threshold', 'subtract']),
  upperCutoffC: valibot.nullable(valibot.number()),
  fieldOffsetC: valibot.number(),
  forecastOffsetC: valibot.number(),
  referenceToday: isoDateSchema,
  isReferenceDateFixed: valibot.boolean(),
  presetId: valibot.nullable(valibot.string()),
  reminderDaysBefore: valibot.nullable(valibot.number()),
});

/** Accepts only a record that the simulator can run, and drops unknown fields. */
export const savedSimulationSchema: valibot.GenericSchema<unknown, SavedSimulation> = valibot.pipe(
  valibot.object({
    ...changeableFieldsSchema.entries,
    id: valibot.string(),
    createdAt: valibot.string(),
    updatedAt: valibot.string(),
  }),
  valibot.check((simulation) => hasPatternFields(simulation)),
);
