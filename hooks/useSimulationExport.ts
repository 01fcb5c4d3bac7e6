import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';

import { getLikelyRange } from '@/domain/likelyRange';
import { findPreset } from '@/domain/presets';
import { listSimulationCsvRows } from '@/domain/simulationCsv';
import { getCountedRange } from '@/domain/simulationSummary';
import { getLoadedData } from '@/services/loadState';

import { useCsvExport } from './useCsvExport';
import { useFormatters } from './useFormatters';
import { usePresetTexts } from './usePresetTexts';
import type { SimulationReportState } from './useSimulationReport';
import { useStationCatalog } from './useStationCatalog';
import { useTranslation } from './useTranslation';

interface ExportAction {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The top bar's action that exports a report as CSV; undefined until the run has loaded. */
export function useSimulationExport(
  { state, settings, secondResult, ensemble }: SimulationReportState,
  name: string | null = null,
): ExportAction | undefined {
  const { translate } = useTranslation();
  const { formatName, formatStation } = useFormatters();
  const { formatPresetName } = usePresetTexts();
  const exportCsv = useCsvExport();
  const catalog = getLoadedData(useStationCatalog());
  const run = getLoadedData(state);
  const station = run && catalog?.stationById.get(run.stationId);
  if (!run || !station) return undefined;

  const exportReport = (): void => {
    const preset = findPreset(settings.presetId);
    const rows = listSimulationCsvRows(
      {
        name,
        stationName: formatStation(station, catalog?.regionById.get(station.regionId)),
        cropName: preset && formatPresetName(preset),
        input: run.input,
        result: run.result,
        secondTargetCD: settings.secondTargetCD,
        secondResult,
        likelyRange: ensemble && getLikelyRange(run.input, ensemble),
      },
      translate,
    );
    const { startDate, endDate } = getCountedRange(run.result);
    const fileName = translate('results.csv.fileName', {
      station: formatName(station),
      startDate,
      endDate,
    });
    void exportCsv({ fileName, rows }, 'simulation');
  };

  return { icon: Share, accessibilityLabel: translate('common.exportCsv'), onPress: exportReport };
}
