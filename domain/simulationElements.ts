import type { DateRange } from './calendar';
import { getDailyStatistics } from './dailyStatistics';
import type { DailyValue, DaySource, SimulationResult } from './simulation';
import { getCountedRange } from './simulationSummary';
import type { DailyColumn } from './weather';

export type DailyElement = 'meanC' | 'precipMm' | 'sunshineH';
/** Only a mean is ever `filled`; a past amount without an observation stays `missing`. */
export type ElementSource = DaySource | 'missing';

/** One weather element over a simulation's counted days. */
export interface ElementDays {
  range: DateRange;
  values: DailyColumn;
  sources: ElementSource[];
  /** The mean of temperatures or the total of amounts; null when every day is missing. */
  aggregate: number | null;
  /** The same over the observed days only. */
  observedAggregate: number | null;
  missingDayCount: number;
}

function getElementSource(day: DailyValue, element: DailyElement): ElementSource {
  if (element === 'meanC') return day.source;
  if (day[element] === null) return 'missing';
  return day.source === 'normal' ? 'normal' : 'observed';
}

export function getElementDays(result: SimulationResult, element: DailyElement): ElementDays {
  const aggregation = element === 'meanC' ? 'mean' : 'total';
  const values = result.dailyValues.map((day) => day[element]);
  const sources = result.dailyValues.map((day) => getElementSource(day, element));
  const observedValues = values.filter((_, dayIndex) => sources[dayIndex] === 'observed');
  const statistics = getDailyStatistics(values);
  return {
    range: getCountedRange(result),
    values,
    sources,
    aggregate: statistics[aggregation],
    observedAggregate: getDailyStatistics(observedValues)[aggregation],
    missingDayCount: values.length - statistics.valueCount,
  };
}
