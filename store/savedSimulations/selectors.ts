import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  getReadOnlyReason,
  type ReadOnlyReason,
  type SavedSimulation,
} from '@/domain/savedSimulation';
import { type SavedEntry, sortByNextDate } from '@/domain/savedSimulationList';
import { applyChanges, type PendingChange } from '@/domain/savedSimulationQueue';
import { getCurrentSnapshot, type ResultSnapshot } from '@/domain/savedSimulationSnapshot';

import { selectUserId } from '../sessionSlice';
import { selectCatalog } from '../stationSelectors';
import type { RootState } from '../types';

const EMPTY_LIST: never[] = [];

export function selectTrialSimulations(state: RootState): SavedSimulation[] {
  return state.savedSimulations.trialSimulations;
}

/** The unsent changes of the signed-in account, oldest first. */
export function selectQueue(state: RootState): PendingChange[] {
  const userId = selectUserId(state);
  return (userId !== null && state.savedSimulations.queueByUserId[userId]) || EMPTY_LIST;
}

function selectServerCopy(state: RootState): RootState['savedSimulations']['serverCopy'] {
  const { serverCopy } = state.savedSimulations;
  return serverCopy?.userId === selectUserId(state) ? serverCopy : null;
}

/** False while a signed-in account's list has never been downloaded to this phone. */
export function selectIsListComplete(state: RootState): boolean {
  return selectUserId(state) === null || selectServerCopy(state)?.isComplete === true;
}

const selectUnsentIds = createSelector(
  [selectQueue],
  (queue) => new Set(queue.map(({ simulation }) => simulation.id)),
);

/** The number of simulations whose save, edit or deletion has not reached the server. */
export function selectUnsentChangeCount(state: RootState): number {
  return selectUnsentIds(state).size;
}

/** The signed-in account's simulations, then the trial ones. */
export const selectSimulations = createSelector(
  [
    (state: RootState) => selectServerCopy(state)?.simulations ?? EMPTY_LIST,
    selectQueue,
    selectTrialSimulations,
  ],
  (serverSimulations, queue, trialSimulations) => [
    ...applyChanges(serverSimulations, queue),
    ...trialSimulations,
  ],
);

export const selectSavedStationIds = createSelector([selectSimulations], (simulations) => [
  ...new Set(simulations.map(({ stationId }) => stationId)),
]);

/** Keeps an entry's identity while its parts are unchanged, so that its card does not render again. */
const createEntry = weakMapMemoize(
  (
    simulation: SavedSimulation,
    storedSnapshot: ResultSnapshot | undefined,
    readOnlyReason: ReadOnlyReason | null,
    isDeviceOnly: boolean,
    hasUnsentChanges: boolean,
  ): SavedEntry => ({
    simulation,
    snapshot: getCurrentSnapshot(simulation, storedSnapshot),
    readOnlyReason,
    isDeviceOnly,
    hasUnsentChanges,
  }),
);

const selectEntries = createSelector(
  [
    selectSimulations,
    selectTrialSimulations,
    selectUnsentIds,
    selectCatalog,
    (state: RootState) => state.savedResults.latestById,
    (state: RootState) => state.session.entitlement,
    (state: RootState) => state.device.today,
  ],
  (simulations, trialSimulations, unsentIds, catalog, latestById, entitlement, today) => {
    const trialSimulationSet = new Set(trialSimulations);
    return simulations.map((simulation) => {
      const { id, stationId } = simulation;
      const isDeviceOnly = trialSimulationSet.has(simulation);
      const station = catalog?.stationById.get(stationId) ?? null;
      const readOnlyReason = getReadOnlyReason(simulation, {
        station,
        entitlement,
        isDeviceOnly,
        today,
      });
      return createEntry(
        simulation,
        latestById[id],
        readOnlyReason,
        isDeviceOnly,
        unsentIds.has(id),
      );
    });
  },
);

export const selectSortedEntries = createSelector(
  [selectEntries, (state: RootState) => state.device.today],
  (entries, today) => sortByNextDate(entries, today),
);

export function selectEntry(state: RootState, simulationId: string | null): SavedEntry | null {
  return selectEntries(state).find(({ simulation }) => simulation.id === simulationId) ?? null;
}

/** The simulations that are re-run. The list keeps its identity while only results change. */
export const selectRunnableSimulations = createSelector(
  [selectEntries],
  (entries) =>
    entries
      .filter(({ readOnlyReason }) => readOnlyReason === null)
      .map(({ simulation }) => simulation),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectReminderEntries = createSelector(
  [selectEntries],
  (entries) => entries.filter(({ simulation }) => simulation.reminderDaysBefore !== null),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectIsUploadOffered(state: RootState): boolean {
  const { trialSimulations, isUploadDeclined } = state.savedSimulations;
  return selectUserId(state) !== null && trialSimulations.length > 0 && !isUploadDeclined;
}
