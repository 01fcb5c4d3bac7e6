import type { Preset } from '@/domain/presets';

import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

export interface PresetTexts {
  /** コシヒカリ（新潟） */
  formatPresetName: (preset: Preset) => string;
  /** 出穂日から収穫まで 1,000 ℃・日 */
  formatPresetDetails: (preset: Preset) => string;
}

export function usePresetTexts(): PresetTexts {
  const { translate } = useTranslation();
  const { formatCompactNumber } = useFormatters();

  function formatPresetName({ crop, region }: Preset): string {
    const cropName = translate(`simulator.presets.crops.${crop}`);
    if (region === null) return cropName;
    return translate('simulator.presets.nameWithRegion', {
      crop: cropName,
      region: translate(`simulator.presets.regions.${region}`),
    });
  }

  function formatTarget({ targetCD, secondTargetCD }: Preset): string {
    const low = formatCompactNumber(targetCD);
    if (secondTargetCD === null) return low;
    return translate('results.range.between', { low, high: formatCompactNumber(secondTargetCD) });
  }

  function formatPresetDetails(preset: Preset): string {
    const params = {
      start: translate(`simulator.presets.startEvents.${preset.startEvent}`),
      end: translate(`simulator.presets.endEvents.${preset.endEvent}`),
      target: formatTarget(preset),
    };
    if (preset.baseC === null) return translate('simulator.presets.details', params);
    const base = formatCompactNumber(preset.baseC);
    return translate('simulator.presets.detailsWithBase', { ...params, base });
  }

  return { formatPresetName, formatPresetDetails };
}
