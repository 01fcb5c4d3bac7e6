import type { SimulationSettings } from '@/domain/simulationSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** One short text for each optional setting that is in use. */
export function useOptionTexts(settings: SimulationSettings | null): string[] {
  const { translate } = useTranslation();
  const { formatCompactNumber, formatSignedNumber } = useFormatters();
  if (!settings) return [];
  const { secondTargetCD, baseC, baseMethod, upperCutoffC, fieldOffsetC, forecastOffsetC } =
    settings;
  const options = [
    ['secondTarget', secondTargetCD, formatCompactNumber],
    [baseMethod, baseC, formatCompactNumber],
    ['upperCutoff', upperCutoffC, formatCompactNumber],
    ['fieldOffset', fieldOffsetC || null, formatSignedNumber],
    ['forecastOffset', forecastOffsetC || null, formatSignedNumber],
  ] as const;
  return options.flatMap(([name, value, formatValue]) =>
    value === null ? [] : translate(`simulator.options.${name}`, { value: formatValue(value) }),
  );
}
