import * as valibot from 'valibot';

import { savedSimulationSchema, type SimulationChanges } from '@/domain/savedSimulation';
import { getOverridingFields, type PendingChange } from '@/domain/savedSimulationQueue';
import { type ApiError, toApiError } from '@/services/api/apiError';
import { api } from '@/services/api/generated';
import { refreshWeather, weatherApi } from '@/services/weather/weatherApi';

import type { AppDispatch, AppThunk } from '../types';
import { selectQueue } from './selectors';
import {
  changeConfirmed,
  deletionConfirmed,
  simulationListSchema,
  simulationsLoaded,
  simulationSyncRequested,
  syncFinished,
  syncStarted,
} from './slice';

const UNTRACKED = { track: false };
const REMOVED_CODES = ['simulation_deleted', 'simulation_not_found'];
const REFUSED_CODES = ['validation_failed', 'simulation_limit_reached'];

interface SyncSession {
  userId: string;
  /** False once the session has ended. Nothing is sent or stored for it from then on. */
  isCurrent: () => boolean;
}

/** Resolves to the server's record, or to null once it is deleted. */
async function sendChange(dispatch: AppDispatch, change: PendingChange): Promise<unknown> {
  const { updatedAt, ...simulationCreate } = change.simulation;
  const { id } = simulationCreate;
  const sendUpdate = (simulationUpdate: SimulationChanges): Promise<unknown> =>
    dispatch(api.endpoints.updateSimulation.initiate({ id, simulationUpdate }, UNTRACKED)).unwrap();

  if (change.type === 'create') {
    return dispatch(
      api.endpoints.createSimulation.initiate({ simulationCreate }, UNTRACKED),
    ).unwrap();
  }
  if (change.type === 'delete') {
    await dispatch(api.endpoints.deleteSimulation.initiate({ id }, UNTRACKED)).unwrap();
    return null;
  }
  return sendUpdate(change.changedFields).catch((error: unknown) => {
    if (!REFUSED_CODES.includes(toApiError(error).code)) throw error;
    return sendUpdate(getOverridingFields(change));
  });
}

/**
 * Sends the queue in order, and rejects at the first failure that would also stop the rest.
 * A change that the server refuses stays queued, with the later ones of its simulation, and
 * becomes the resolved value.
 */
function sendQueue({ userId, isCurrent }: SyncSession): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState) => {
    const refusedIds = new Set<string>();
    let refusal: ApiError | null = null;
    const findNextChange = (): PendingChange | undefined =>
      isCurrent()
        ? selectQueue(getState()).find(({ simulation }) => !refusedIds.has(simulation.id))
        : undefined;

    for (let change = findNextChange(); change; change = findNextChange()) {
      const { changeId } = change;
      const simulationId = change.simulation.id;
      try {
        const record = await sendChange(dispatch, change);
        if (!isCurrent()) break;
        if (change.type === 'delete') dispatch(deletionConfirmed({ userId, simulationId }));
        else
          dispatch(
            changeConfirmed({
              userId,
              changeId,
              simulation: valibot.parse(savedSimulationSchema, record),
            }),
          );
      } catch (error) {
        const apiError = toApiError(error);
        if (!isCurrent()) break;
        if (REMOVED_CODES.includes(apiError.code)) {
          dispatch(deletionConfirmed({ userId, simulationId }));
        } else if (REFUSED_CODES.includes(apiError.code)) {
          refusedIds.add(simulationId);
          refusal = apiError;
        } else {
          throw error;
        }
      }
    }
    return refusal;
  };
}

function loadList({ userId, isCurrent }: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!isCurrent()) return;
    const options = { forceRefetch: true, subscribe: false };
    const response = await dispatch(
      api.endpoints.listSimulations.initiate(undefined, options),
    ).unwrap();
    // A body that is not a list, such as a captive portal's, must not read as an empty account.
    const records = valibot.parse(valibot.array(valibot.unknown()), response);
    if (isCurrent())
      dispatch(
        simulationsLoaded({ userId, simulations: valibot.parse(simulationListSchema, records) }),
      );
  };
}

/**
 * Sends the queue, then downloads the list. Runs never overlap, so a list cannot be older than a
 * change that has already left the queue.
 */
export function runSimulationSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { session, savedSimulations } = getState();
    if (!session.token || !session.user || savedSimulations.sync.isRunning) return;
    const syncSession = {
      userId: session.user.userId,
      isCurrent: () => getState().session.token === session.token,
    };

    dispatch(syncStarted());
    try {
      const refusal = await dispatch(sendQueue(syncSession));
      await dispatch(loadList(syncSession));
      dispatch(syncFinished(refusal));
    } catch (error) {
      dispatch(syncFinished(toApiError(error)));
    }
  };
}

/** Asks the server again for the saved list and for all weather in use. Resolves with the latter. */
export function refreshHome(): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(simulationSyncRequested());
    dispatch(refreshWeather());
    return Promise.all(dispatch(weatherApi.util.getRunningQueriesThunk()));
  };
}
