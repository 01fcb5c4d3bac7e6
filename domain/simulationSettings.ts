import type { IsoDate } from './calendar';
import type { SimulationInput } from './simulation';

/** What a user chooses in the setup form, and what a saved simulation keeps. */
export interface SimulationSettings extends SimulationInput {
  /** When false, referenceToday is only the day of the last run, and the next run uses today. */
  isReferenceDateFixed: boolean;
  /** Closes a harvest window that targetCD opens. Pattern 2 only. */
  secondTargetCD: number | null;
  presetId: string | null;
}

/** The value of each optional setting when the user leaves it alone. */
export const DEFAULT_OPTIONS = {
  baseMethod: 'threshold',
  upperCutoffC: null,
  fieldOffsetC: 0,
  forecastOffsetC: 0,
  isReferenceDateFixed: false,
  secondTargetCD: null,
  presetId: null,
} as const satisfies Partial<SimulationSettings>;

export function toSimulationInput(settings: SimulationSettings, today: IsoDate): SimulationInput {
  return {
    pattern: settings.pattern,
    startDate: settings.startDate,
    endDate: settings.endDate,
    targetCD: settings.targetCD,
    baseC: settings.baseC,
    referenceToday: settings.isReferenceDateFixed ? settings.referenceToday : today,
    baseMethod: settings.baseMethod,
    upperCutoffC: settings.upperCutoffC,
    fieldOffsetC: settings.fieldOffsetC,
    forecastOffsetC: settings.forecastOffsetC,
  };
}

/** Copies only the settings out of a larger record, such as a saved simulation. */
export function pickSimulationSettings(source: SimulationSettings): SimulationSettings {
  return {
    ...toSimulationInput(source, source.referenceToday),
    isReferenceDateFixed: source.isReferenceDateFixed,
    secondTargetCD: source.secondTargetCD,
    presetId: source.presetId,
  };
}
