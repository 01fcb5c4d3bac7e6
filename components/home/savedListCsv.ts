import type { CsvCell, CsvRow } from '@/domain/csv';
import { roundDecimal } from '@/domain/numbers';
import { findPreset } from '@/domain/presets';
import type { SavedEntry } from '@/domain/savedSimulationList';
import type { Translate, TranslationKey } from '@/locales';

type Column = [header: TranslationKey, getCell: (entry: SavedEntry) => CsvCell];

function roundTotal(value: CsvCell | undefined): CsvCell {
  return typeof value === 'number' ? roundDecimal(value) : (value ?? null);
}

/** One row per saved simulation, with its latest result and every setting. */
export function createSavedListRows(
  entries: readonly SavedEntry[],
  translate: Translate,
  getStationName: (stationId: string) => string,
): CsvRow[] {
  function getCropName({ simulation }: SavedEntry): string | null {
    const preset = findPreset(simulation.presetId);
    return preset && translate(`simulator.presets.crops.${preset.crop}`);
  }

  function getMethodName({ simulation: { baseC, baseMethod } }: SavedEntry): string {
    return translate(baseC === null ? 'results.csv.noBase' : `simulator.baseMethods.${baseMethod}`);
  }

  const columns: Column[] = [
    ['results.csv.name', ({ simulation }) => simulation.name],
    ['results.csv.station', ({ simulation }) => getStationName(simulation.stationId)],
    ['results.csv.crop', getCropName],
    [
      'results.csv.pattern',
      ({ simulation }) => translate(`simulator.patterns.${simulation.pattern}.title`),
    ],
    ['results.csv.status', ({ snapshot }) => translate(`results.csv.${snapshot.status}`)],
    ['results.csv.periodStart', ({ snapshot }) => snapshot.resultStart],
    ['results.csv.periodEnd', ({ snapshot }) => snapshot.resultEnd],
    ['results.csv.total', ({ snapshot }) => roundTotal(snapshot.resultTotal)],
    ['saved.csv.likelyLow', ({ snapshot }) => roundTotal(snapshot.likelyRange?.low)],
    ['saved.csv.likelyHigh', ({ snapshot }) => roundTotal(snapshot.likelyRange?.high)],
    ['results.csv.secondTargetDate', ({ snapshot }) => snapshot.secondEndDate],
    ['saved.csv.pastTotal', ({ snapshot }) => roundTotal(snapshot.pastTotal)],
    ['results.csv.lastObservedDate', ({ snapshot }) => snapshot.lastObservedDate],
    ['results.csv.filledDayCount', ({ snapshot }) => snapshot.filledDayCount],
    ['results.csv.referenceDate', ({ snapshot }) => snapshot.referenceToday],
    [
      'saved.csv.isReferenceDateFixed',
      ({ simulation }) =>
        translate(simulation.isReferenceDateFixed ? 'saved.csv.fixed' : 'saved.csv.followsToday'),
    ],
    ['results.csv.target', ({ simulation }) => simulation.targetCD],
    ['results.csv.secondTarget', ({ simulation }) => simulation.secondTargetCD],
    ['results.csv.base', ({ simulation }) => simulation.baseC],
    ['results.csv.method', getMethodName],
    ['results.csv.upperCutoff', ({ simulation }) => simulation.upperCutoffC],
    ['results.csv.fieldOffset', ({ simulation }) => simulation.fieldOffsetC],
    ['results.csv.forecastOffset', ({ simulation }) => simulation.forecastOffsetC],
    ['saved.csv.reminderDaysBefore', ({ simulation }) => simulation.reminderDaysBefore],
  ];
  return [
    columns.map(([header]) => translate(header)),
    ...entries.map((entry) => columns.map(([, getCell]) => getCell(entry))),
  ];
}
