import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as valibot from 'valibot';

import { type SavedSimulation, savedSimulationSchema } from '@/domain/savedSimulation';
import {
  applyChanges,
  enqueueChange,
  mergeChanges,
  omitChanges,
  type PendingChange,
  pendingChangeSchema,
} from '@/domain/savedSimulationQueue';
import type { ApiError } from '@/services/api/apiError';

import type { PersistedFormat } from '../persistence';
import { sessionEnded, sessionStarted } from '../sessionSlice';
import { createLenientArraySchema, createLenientRecordSchema } from './schemas';

interface ServerCopy {
  userId: string;
  simulations: SavedSimulation[];
  /** False until the account's whole list has been downloaded once. */
  isComplete: boolean;
}

interface SyncState {
  isRequested: boolean;
  isRunning: boolean;
  /** Of the last run. */
  error: ApiError | null;
  consecutiveFailureCount: number;
}

export interface SavedSimulationsState {
  /** Saved without an account. */
  trialSimulations: SavedSimulation[];
  isUploadDeclined: boolean;
  /** What the server has confirmed. The user sees it with the account's queue applied. */
  serverCopy: ServerCopy | null;
  /** A queue outlives a rejected token, and is used only while its account is signed in. */
  queueByUserId: Record<string, PendingChange[]>;
  sync: SyncState;
}

export const simulationListSchema = createLenientArraySchema(savedSimulationSchema);

const serverCopySchema = valibot.object({
  userId: valibot.string(),
  simulations: simulationListSchema,
  isComplete: valibot.boolean(),
});

export const savedSimulationsFormat: PersistedFormat<SavedSimulationsState> = {
  key: 'savedSimulations',
  version: 1,
  schema: valibot.object({
    trialSimulations: valibot.optional(simulationListSchema, []),
    isUploadDeclined: valibot.fallback(valibot.boolean(), false),
    serverCopy: valibot.fallback(valibot.nullable(serverCopySchema), null),
    queueByUserId: valibot.optional(
      createLenientRecordSchema(createLenientArraySchema(pendingChangeSchema)),
      {},
    ),
  }),
};

const initialState: SavedSimulationsState = {
  trialSimulations: [],
  isUploadDeclined: false,
  serverCopy: null,
  queueByUserId: {},
  sync: { isRequested: true, isRunning: false, error: null, consecutiveFailureCount: 0 },
};

type AccountAction<Payload> = PayloadAction<Payload & { userId: string }>;

function updateQueue(
  state: SavedSimulationsState,
  userId: string,
  getNextQueue: (queue: PendingChange[]) => PendingChange[],
): void {
  const queue = getNextQueue(state.queueByUserId[userId] ?? []);
  if (queue.length > 0) state.queueByUserId[userId] = queue;
  else delete state.queueByUserId[userId];
}

function getServerCopy(state: SavedSimulationsState, userId: string): ServerCopy {
  if (state.serverCopy?.userId !== userId)
    state.serverCopy = { userId, simulations: [], isComplete: false };
  return state.serverCopy;
}

const savedSimulationsSlice = createSlice({
  name: 'savedSimulations',
  initialState,
  reducers: {
    trialSimulationChanged(state, { payload: change }: PayloadAction<PendingChange>) {
      state.trialSimulations = applyChanges(state.trialSimulations, [change]);
    },
    /** A change that creates a trial simulation in the account also takes it off the trial list. */
    changesQueued(
      state,
      { payload: { userId, changes } }: AccountAction<{ changes: PendingChange[] }>,
    ) {
      const changedIds = new Set(changes.map(({ simulation }) => simulation.id));
      state.trialSimulations = state.trialSimulations.filter(({ id }) => !changedIds.has(id));
      updateQueue(state, userId, (queue) => changes.reduce(enqueueChange, queue));
      state.sync.isRequested = true;
    },
    changesMerged(
      state,
      { payload: { userId, simulationId } }: AccountAction<{ simulationId: string }>,
    ) {
      updateQueue(state, userId, (queue) => mergeChanges(queue, simulationId));
    },
    uploadDeclined(state) {
      state.isUploadDeclined = true;
    },
    changeConfirmed(
      state,
      { payload }: AccountAction<{ changeId: string; simulation: SavedSimulation }>,
    ) {
      const { userId, changeId, simulation } = payload;
      updateQueue(state, userId, (queue) => queue.filter((change) => change.changeId !== changeId));
      const serverCopy = getServerCopy(state, userId);
      serverCopy.simulations = [
        ...serverCopy.simulations.filter(({ id }) => id !== simulation.id),
        simulation,
      ];
    },
    deletionConfirmed(
      state,
      { payload: { userId, simulationId } }: AccountAction<{ simulationId: string }>,
    ) {
      updateQueue(state, userId, (queue) => omitChanges(queue, simulationId));
      const serverCopy = getServerCopy(state, userId);
      serverCopy.simulations = serverCopy.simulations.filter(({ id }) => id !== simulationId);
    },
    simulationsLoaded(
      state,
      { payload: { userId, simulations } }: AccountAction<{ simulations: SavedSimulation[] }>,
    ) {
      const serverCopy = getServerCopy(state, userId);
      const knownById = new Map(
        serverCopy.simulations.map((simulation) => [simulation.id, simulation]),
      );
      // An unchanged record keeps its identity, so that its card does not render again.
      const nextSimulations = simulations.map((simulation) => {
        const knownSimulation = knownById.get(simulation.id);
        return knownSimulation && shallowEqual(knownSimulation, simulation)
          ? knownSimulation
          : simulation;
      });
      if (!shallowEqual(serverCopy.simulations, nextSimulations))
        serverCopy.simulations = nextSimulations;
      serverCopy.isComplete = true;
    },
    /** Asks useSimulationSync to send the queue and then download the list. */
    simulationSyncRequested(state) {
      state.sync.isRequested = true;
    },
    syncStarted({ sync }) {
      sync.isRequested = false;
      sync.isRunning = true;
    },
    syncFinished({ sync }, { payload: error }: PayloadAction<ApiError | null>) {
      sync.isRunning = false;
      sync.error = error;
      sync.consecutiveFailureCount = error ? sync.consecutiveFailureCount + 1 : 0;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (state) => {
        state.isUploadDeclined = false;
        state.sync = { ...initialState.sync, isRunning: state.sync.isRunning };
      })
      .addCase(sessionEnded, (state, { payload: { reason, userId } }) => {
        state.serverCopy = null;
        if (reason !== 'tokenRejected') delete state.queueByUserId[userId];
      });
  },
});

export const {
  trialSimulationChanged,
  changesQueued,
  changesMerged,
  uploadDeclined,
  changeConfirmed,
  deletionConfirmed,
  simulationsLoaded,
  simulationSyncRequested,
  syncStarted,
  syncFinished,
} = savedSimulationsSlice.actions;
export const savedSimulationsReducer = savedSimulationsSlice.reducer;
