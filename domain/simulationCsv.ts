import type { Translate } from '../locales';
import type { CsvCell, CsvRow } from './csv';
import type { LikelyRange } from './likelyRange';
import type { SimulationInput, SimulationResult } from './simulation';
import { summarizeSimulation } from './simulationSummary';

const VALUE_COLUMNS = [
  'meanC',
  'contribution',
  'runningTotal',
  'maxC',
  'minC',
  'precipMm',
  'sunshineH',
] as const;

export interface SimulationExport {
  /** Null for a simulation that has not been saved. */
  name: string | null;
  stationName: string;
  cropName: string | null;
  input: SimulationInput;
  result: SimulationResult;
  secondTargetCD: number | null;
  secondResult: SimulationResult | null;
  likelyRange: LikelyRange | null;
}

/** One row per fact. A setting that is not in use has no row. */
function listFactRows(data: SimulationExport, translate: Translate): CsvRow[] {
  const { input, result, secondResult, likelyRange } = data;
  const { lastObservedDate, sourceCounts } = summarizeSimulation(result);
  const notReached = translate('results.csv.notReached');
  const method = translate(
    input.baseC === null ? 'results.csv.noBase' : `simulator.baseMethods.${input.baseMethod}`,
  );
  const percentiles: CsvCell[] = likelyRange
    ? [likelyRange.low, likelyRange.median, likelyRange.high].map((value) => value ?? notReached)
    : [null];
  const rows: CsvRow[] = [
    [translate('results.csv.name'), data.name],
    [translate('results.csv.station'), data.stationName],
    [translate('results.csv.pattern'), translate(`simulator.patterns.${input.pattern}.title`)],
    [translate('results.csv.crop'), data.cropName],
    [translate('results.csv.target'), input.targetCD],
    [translate('results.csv.secondTarget'), data.secondTargetCD],
    [translate('results.csv.base'), input.baseC],
    [translate('results.csv.method'), method],
    [translate('results.csv.upperCutoff'), input.upperCutoffC],
    [translate('results.csv.fieldOffset'), input.fieldOffsetC || null],
    [translate('results.csv.forecastOffset'), input.forecastOffsetC || null],
    [translate('results.csv.referenceDate'), input.referenceToday],
    [
      translate('results.csv.status'),
      input.pattern === 1 ? null : translate(`results.csv.${result.status}`),
    ],
    [translate('results.csv.periodStart'), result.resultStart],
    [translate('results.csv.periodEnd'), result.resultEnd],
    [translate('results.csv.total'), result.resultTotal],
    [
      translate('results.csv.secondTargetDate'),
      secondResult && (secondResult.resultEnd ?? notReached),
    ],
    [translate('results.csv.likelyRange'), ...percentiles],
    [translate('results.csv.lastObservedDate'), lastObservedDate],
    [translate('results.csv.filledDayCount'), sourceCounts.filled],
  ];
  return rows.filter(([, value]) => value !== null);
}

/** The settings and the result, an empty row, then one row per counted day. */
export function listSimulationCsvRows(data: SimulationExport, translate: Translate): CsvRow[] {
  const columns = ['date', 'source', ...VALUE_COLUMNS] as const;
  return [
    ...listFactRows(data, translate),
    [],
    columns.map((column) => translate(`results.csv.columns.${column}`)),
    ...data.result.dailyValues.map((day) => [
      day.date,
      translate(`results.csv.sources.${day.source}`),
      ...VALUE_COLUMNS.map((column) => day[column]),
    ]),
  ];
}
