import { type ParsedNumber, parseNumberField } from './numberField';
import { roundDecimal } from './numbers';
import { OFFSET_RULE } from './simulationForm';

const LAPSE_RATE_C_PER_M = 0.006;
/** Reclaimed farmland lies a few metres below sea level. */
const LOWEST_ELEVATION_M = -10;

/** The field offset for a typed field elevation: 0.6 °C cooler per 100 m above the station. */
export function parseElevationOffset(
  elevationText: string,
  stationElevationM: number,
): ParsedNumber {
  const maxDifferenceM = OFFSET_RULE.maximum / LAPSE_RATE_C_PER_M;
  const { value: elevationM, error } = parseNumberField(elevationText, {
    minimum: Math.max(Math.ceil(stationElevationM - maxDifferenceM), LOWEST_ELEVATION_M),
    maximum: Math.floor(stationElevationM + maxDifferenceM),
  });
  if (elevationM === null) return { value: null, error };
  return { value: roundDecimal((stationElevationM - elevationM) * LAPSE_RATE_C_PER_M), error };
}
