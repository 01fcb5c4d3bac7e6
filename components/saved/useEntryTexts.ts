import {
  getDateStatus,
  getHeadlineDate,
  getProgress,
  type SavedEntry,
} from '@/domain/savedSimulationList';
import { hasOutdatedObservations } from '@/domain/savedSimulationSnapshot';
import { useFormatters } from '@/hooks/useFormatters';
import { useLikelyRangeText } from '@/hooks/useLikelyRangeText';
import { useStation } from '@/hooks/useStation';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

export interface EntryTexts {
  /** The station and the given dates. */
  subtitle: string;
  /** The solved date, or the total for pattern 1. */
  headline: string;
  status: string;
  /** False once the date lies behind without a target reached, and when there is no date. */
  isStatusPositive: boolean;
  progress: { fraction: number; label: string } | null;
  /** The likely range and the harvest window, where the result has them. */
  outlookNotes: string[];
  /** What the result rests on; empty when that is complete observations through yesterday. */
  dataNote: string;
}

const POSITIVE_STATUSES = ['daysLeft', 'today', 'startIn', 'startToday', 'reached'];

type OptionalText = string | false | null;

function listPresent(texts: OptionalText[]): string[] {
  return texts.filter((text) => typeof text === 'string');
}

/** The texts that describe a saved simulation's stored result. */
export function useEntryTexts(entry: SavedEntry): EntryTexts {
  const { translate } = useTranslation();
  const {
    formatDateRange,
    formatName,
    formatNumber,
    formatCompactNumber,
    formatShortDate,
    joinDetails,
  } = useFormatters();
  const { formatLikelyRange } = useLikelyRangeText();
  const today = useToday();
  const { simulation, snapshot } = entry;
  const { pattern, startDate, endDate } = simulation;
  const station = useStation(simulation.stationId);
  const headlineDate = getHeadlineDate(entry);
  const dateStatus = getDateStatus(entry, today);
  const joinPresent = (texts: OptionalText[]): string => joinDetails(listPresent(texts));

  function formatPeriod(): string | null {
    if (pattern === 2)
      return startDate && translate('saved.card.from', { date: formatShortDate(startDate) });
    if (pattern === 3)
      return endDate && translate('saved.card.until', { date: formatShortDate(endDate) });
    return startDate && endDate && formatDateRange(startDate, endDate);
  }

  function formatHeadline(): string {
    if (pattern === 1) return formatNumber(snapshot.resultTotal);
    return headlineDate === null ? formatNumber(null) : formatShortDate(headlineDate);
  }

  function formatStatus(): string {
    if (dateStatus.type === 'today') return translate('common.today');
    return translate(
      `saved.card.${dateStatus.type}`,
      'dayCount' in dateStatus ? { count: dateStatus.dayCount } : {},
    );
  }

  function getProgressTexts(): EntryTexts['progress'] {
    const progress = getProgress(entry);
    if (!progress) return null;
    // Rounding up would show a target as reached a day early.
    const pastTotal = formatNumber(
      pattern === 1 ? progress.pastTotal : Math.floor(progress.pastTotal),
      0,
    );
    const finalTotal =
      pattern === 1
        ? formatNumber(progress.finalTotal, 0)
        : formatCompactNumber(progress.finalTotal);
    return {
      fraction: progress.fraction,
      label: translate('saved.card.progress', { pastTotal, finalTotal }),
    };
  }

  function formatLikelyNote(): string | null {
    const { likelyRange } = snapshot;
    if (!likelyRange) return null;
    const repeatsStatus =
      snapshot.status === 'notReached' && likelyRange.low === null && likelyRange.high === null;
    return repeatsStatus
      ? null
      : translate('saved.card.likely', { range: formatLikelyRange(likelyRange) });
  }

  function formatDataNote(): string {
    const { lastObservedDate, filledDayCount, referenceToday, resultEnd } = snapshot;
    const isObservationDateShown =
      Boolean(filledDayCount) || hasOutdatedObservations(snapshot, today);
    const hasNormalDays = resultEnd === null || resultEnd >= referenceToday;
    return joinPresent([
      lastObservedDate === null
        ? hasNormalDays &&
          referenceToday !== today &&
          translate('saved.card.calculatedOn', { date: formatShortDate(referenceToday) })
        : isObservationDateShown &&
          translate('saved.card.observedThrough', { date: formatShortDate(lastObservedDate) }),
      filledDayCount !== null &&
        filledDayCount > 0 &&
        translate('saved.card.filledDays', { count: filledDayCount }),
    ]);
  }

  return {
    subtitle: joinPresent([station && formatName(station), formatPeriod()]),
    headline: formatHeadline(),
    status: formatStatus(),
    isStatusPositive: POSITIVE_STATUSES.includes(dateStatus.type),
    progress: getProgressTexts(),
    outlookNotes: listPresent([
      formatLikelyNote(),
      headlineDate &&
        snapshot.secondEndDate &&
        translate('saved.card.window', {
          range: formatDateRange(headlineDate, snapshot.secondEndDate),
        }),
    ]),
    dataNote: formatDataNote(),
  };
}
