import { addDays, getDayDifference, type IsoDate } from './calendar';
import type { ReadOnlyReason, SavedSimulation } from './savedSimulation';
import type { ResultSnapshot } from './savedSimulationSnapshot';
import { getSolvedDate } from './simulationSummary';
import { normalizeSearchText } from './text';

/** A harvest is still under way for some days after its date, so it stays in view. */
const FINISHED_AFTER_DAYS = 7;

/** A saved simulation with what this device knows about it. */
export interface SavedEntry {
  simulation: SavedSimulation;
  snapshot: ResultSnapshot;
  readOnlyReason: ReadOnlyReason | null;
  /** Saved without an account, and not uploaded. */
  isDeviceOnly: boolean;
  hasUnsentChanges: boolean;
}

type DatedEntry = Pick<SavedEntry, 'simulation' | 'snapshot'>;

/** The solved date, or the end of the period for pattern 1. Null when the target is not reached. */
export function getHeadlineDate({ simulation, snapshot }: DatedEntry): IsoDate | null {
  return simulation.pattern === 1
    ? simulation.endDate
    : getSolvedDate(simulation.pattern, snapshot);
}

/** The end of the harvest window or of the period. Null when there is no end. */
function getLastDate({ snapshot }: DatedEntry): IsoDate | null {
  return snapshot.secondEndDate ?? snapshot.resultEnd;
}

function getNextDate(entry: DatedEntry, today: IsoDate): IsoDate | null {
  const headlineDate = getHeadlineDate(entry);
  return headlineDate !== null && headlineDate < today ? getLastDate(entry) : headlineDate;
}

export function isFinished(entry: DatedEntry, today: IsoDate): boolean {
  const lastDate = getLastDate(entry);
  return lastDate !== null && lastDate < addDays(today, -FINISHED_AFTER_DAYS);
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Dates to come, nearest first; then past dates, latest first; then entries without a date. */
export function sortByNextDate<Entry extends DatedEntry>(
  entries: readonly Entry[],
  today: IsoDate,
): Entry[] {
  const keyedEntries = entries.map((entry) => {
    const date = getNextDate(entry, today);
    return date === null
      ? { entry, group: 2, date: '' }
      : { entry, group: date < today ? 1 : 0, date };
  });
  keyedEntries.sort(
    (first, second) =>
      first.group - second.group ||
      compareText(first.date, second.date) * (first.group === 1 ? -1 : 1) ||
      compareText(first.entry.simulation.name, second.entry.simulation.name) ||
      compareText(first.entry.simulation.id, second.entry.simulation.id),
  );
  return keyedEntries.map(({ entry }) => entry);
}

export interface Progress {
  pastTotal: number;
  /** The target, or the expected total for pattern 1. */
  finalTotal: number;
  fraction: number;
}

export function getProgress({ simulation, snapshot }: DatedEntry): Progress | null {
  const { pastTotal } = snapshot;
  const finalTotal = simulation.pattern === 1 ? snapshot.resultTotal : simulation.targetCD;
  if (pastTotal === null || finalTotal === null || finalTotal <= 0) return null;
  return { pastTotal, finalTotal, fraction: pastTotal / finalTotal };
}

export type DateStatus =
  | { type: 'daysLeft' | 'daysAgo' | 'startIn'; dayCount: number }
  | { type: 'today' | 'startToday' | 'startPassed' | 'reached' | 'ended' | 'notReached' };

export function getDateStatus(entry: DatedEntry, today: IsoDate): DateStatus {
  const { pattern } = entry.simulation;
  const date = getHeadlineDate(entry);
  if (date === null) return { type: 'notReached' };
  const dayCount = getDayDifference(today, date);
  if (dayCount > 0) return { type: pattern === 3 ? 'startIn' : 'daysLeft', dayCount };
  if (dayCount === 0) return { type: pattern === 3 ? 'startToday' : 'today' };
  if (pattern !== 2) return { type: pattern === 3 ? 'startPassed' : 'ended' };
  // A date that rests on normals has only passed; no observation says that the target was reached.
  return date < entry.snapshot.referenceToday
    ? { type: 'reached' }
    : { type: 'daysAgo', dayCount: -dayCount };
}

/** Every word of `query` must occur in one of `texts`, in either kana, width and case. */
export function matchesQuery(texts: readonly string[], query: string): boolean {
  const searchText = normalizeSearchText(texts.join(' '));
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => searchText.includes(word));
}
