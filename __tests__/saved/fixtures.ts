import { STATION_IDS } from '@/dev/fakeApi';
import { getCurrentSnapshot } from '@/domain/savedSimulationSnapshot';
import { DEFAULT_OPTIONS } from '@/domain/simulationSettings';

export const TODAY = '2026-08-26';

/** At 25 °C a day, its 1,000 °C·days from 4 August are reached on 12 September. */
export function createSimulation(fields = {}) {
  return {
    ...DEFAULT_OPTIONS,
    id: 'plot-a',
    name: 'Plot A',
    stationId: STATION_IDS.yokohama,
    pattern: 2,
    startDate: '2026-08-04',
    endDate: null,
    targetCD: 1000,
    baseC: null,
    referenceToday: TODAY,
    status: 'reached',
    resultStart: '2026-08-04',
    resultEnd: '2026-09-12',
    resultTotal: 1000,
    reminderDaysBefore: null,
    createdAt: '2026-08-20T00:00:00.000Z',
    updatedAt: '2026-08-20T00:00:00.000Z',
    ...fields,
  };
}

export function createEntry(simulationFields = {}, snapshotFields = {}, entryFields = {}) {
  const simulation = createSimulation(simulationFields);
  return {
    simulation,
    snapshot: { ...getCurrentSnapshot(simulation, undefined), ...snapshotFields },
    readOnlyReason: null,
    isDeviceOnly: false,
    hasUnsentChanges: false,
    ...entryFields,
  };
}

export function createChange(type, simulationFields = {}, changedFields = {}) {
  const simulation = createSimulation({ ...simulationFields, ...changedFields });
  return { changeId: `${type}-${simulation.id}`, type, simulation, changedFields };
}

/** 25 °C on every day of 2026, observed and normal, and too short a record for a likely range. */
export function setConstantWeather(api, stationId = STATION_IDS.yokohama) {
  api.setStoredRange(stationId, { startDate: '2026-01-01' });
  api.setObservations(stationId, '2026-01-01', { meanC: Array(365).fill(25) });
  api.setNormals(stationId, { meanC: 25 });
}
