import { v4 as createUuid } from 'uuid';

import {
  normalizeName,
  pickStoredResult,
  type SavedSimulation,
  type SimulationChanges,
} from '@/domain/savedSimulation';
import { getChangedFields, type PendingChange } from '@/domain/savedSimulationQueue';
import type { SimulationRun } from '@/domain/simulationRun';
import { pickSimulationSettings, type SimulationSettings } from '@/domain/simulationSettings';

import { selectUserId } from '../sessionSlice';
import type { AppThunk } from '../types';
import { trackEvent } from '../usageEventThunks';
import { selectEntry } from './selectors';
import { changesQueued, trialSimulationChanged } from './slice';

function createChange(
  type: PendingChange['type'],
  simulation: SavedSimulation,
  changedFields: SimulationChanges = {},
): PendingChange {
  return { changeId: createUuid(), type, simulation, changedFields };
}

function commitChange(change: PendingChange, isDeviceOnly: boolean): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId === null || isDeviceOnly) dispatch(trialSimulationChanged(change));
    else dispatch(changesQueued({ userId, changes: [change] }));
  };
}

/** Does nothing for a simulation that is read-only or no longer exists. */
export function updateSimulation(simulationId: string, fields: SimulationChanges): AppThunk {
  return (dispatch, getState) => {
    const entry = selectEntry(getState(), simulationId);
    if (!entry || entry.readOnlyReason !== null) return;
    const changedFields = getChangedFields(entry.simulation, fields);
    if (Object.keys(changedFields).length === 0) return;
    const change = createChange('update', { ...entry.simulation, ...changedFields }, changedFields);
    dispatch(commitChange(change, entry.isDeviceOnly));
  };
}

/** Does nothing for a simulation that is read-only or no longer exists. */
export function deleteSimulation(simulationId: string): AppThunk {
  return (dispatch, getState) => {
    const entry = selectEntry(getState(), simulationId);
    if (!entry || entry.readOnlyReason !== null) return;
    dispatch(commitChange(createChange('delete', entry.simulation), entry.isDeviceOnly));
  };
}

interface SaveRequest {
  name: string;
  settings: SimulationSettings;
  run: SimulationRun;
  /** The simulation that was being edited, or null for a new one. */
  simulationId: string | null;
}

/** Returns the id. An edit of a simulation that can no longer be changed is saved as a new one. */
export function saveSimulation({
  name,
  settings,
  run,
  simulationId,
}: SaveRequest): AppThunk<string> {
  return (dispatch, getState, { adapters }) => {
    const fields = {
      ...pickSimulationSettings(settings),
      ...pickStoredResult(run.result),
      name: normalizeName(name),
      stationId: run.stationId,
      referenceToday: settings.isReferenceDateFixed
        ? settings.referenceToday
        : run.input.referenceToday,
    };
    dispatch(trackEvent('simulation_saved', { pattern: settings.pattern }));
    const entry = selectEntry(getState(), simulationId);
    if (entry && entry.readOnlyReason === null) {
      dispatch(updateSimulation(entry.simulation.id, fields));
      return entry.simulation.id;
    }
    const createdAt = new Date(adapters.clock.now()).toISOString();
    const simulation = {
      ...fields,
      id: createUuid(),
      reminderDaysBefore: null,
      createdAt,
      updatedAt: createdAt,
    };
    dispatch(commitChange(createChange('create', simulation), false));
    return simulation.id;
  };
}

/** Moves trial simulations into the signed-in account. */
export function uploadTrialSimulations(simulations: readonly SavedSimulation[]): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    dispatch(
      changesQueued({
        userId,
        changes: simulations.map((simulation) => createChange('create', simulation)),
      }),
    );
  };
}
