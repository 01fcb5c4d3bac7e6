import * as valibot from 'valibot';

import { savedSimulationSchema, type SimulationChanges } from '@/domain/savedSimulation';
import { getOverridingFields, type PendingChange } from '@/domain/savedSimulationQueue';
import { type ApiError, toApiError } from '@/services/api/apiError';
import { api } from '@/services/api/generated';
import { FRESH_REQUEST, UNTRACKED_REQUEST } from '@/services/api/requestOptions';
import { refreshWeather, weatherApi } from '@/services/weather/weatherApi';

import type { AppDispatch, AppThunk } from '../types';
import { selectQueue } from './selectors';
import {
  changeConfirmed,
  changesMerged,
  deletionConfirmed,
  simulationListSchema,
  simulationsLoaded,
  simulationSyncRequested,
  syncFinished,
  syncStarted,
} from './slice';

const REMOVED_CODES = ['simulation_deleted', 'simulation_not_found'];
/** Client errors that concern the session or the connection, not the change that was sent. */
const SESSION_ERROR_STATUSES = [401, 408, 429];

interface SyncSession {
  userId: string;
  /** False once the session has ended. Nothing is sent or stored for it from then on. */
  isCurrent: () => boolean;
}

function isRefusal({ status }: ApiError): boolean {
  return (
    status !== null && status >= 400 && status < 500 && !SESSION_ERROR_STATUSES.includes(status)
  );
}

/** Resolves to the server's record, or to null once it is deleted. */
async function sendChange(dispatch: AppDispatch, change: PendingChange): Promise<unknown> {
  const { updatedAt, ...simulationCreate } = change.simulation;
  const { id } = simulationCreate;
  const sendUpdate = (simulationUpdate: SimulationChanges): Promise<unknown> =>
    dispatch(
      api.endpoints.updateSimulation.initiate({ id, simulationUpdate }, UNTRACKED_REQUEST),
    ).unwrap();

  if (change.type === 'create') {
    const record = await dispatch(
      api.endpoints.createSimulation.initiate({ simulationCreate }, UNTRACKED_REQUEST),
    ).unwrap();
    // A repeated POST changes nothing, so the updates merged into it are also sent as a PATCH.
    if (Object.keys(change.changedFields).length === 0) return record;
  }
  if (change.type === 'delete') {
    await dispatch(api.endpoints.deleteSimulation.initiate({ id }, UNTRACKED_REQUEST)).unwrap();
    return null;
  }
  return sendUpdate(change.changedFields).catch((error: unknown) => {
    if (toApiError(error).code !== 'validation_failed') throw error;
    return sendUpdate(getOverridingFields(change));
  });
}

/**
 * Sends the queue in order, and rejects at the first failure that would also stop the rest.
 * A change that the server refuses is sent again merged with the later ones of its simulation.
 * Without any, it stays queued and its error becomes the resolved value.
 */
function sendQueue({ userId, isCurrent }: SyncSession): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState) => {
    const refusedIds = new Set<string>();
    let refusal: ApiError | null = null;
    const findNextChange = (): PendingChange | undefined =>
      isCurrent()
        ? selectQueue(getState()).find(({ simulation }) => !refusedIds.has(simulation.id))
        : undefined;
    const countChanges = (simulationId: string): number =>
      selectQueue(getState()).filter(({ simulation }) => simulation.id === simulationId).length;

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
        } else if (!isRefusal(apiError)) {
          throw error;
        } else if (countChanges(simulationId) > 1) {
          dispatch(changesMerged({ userId, simulationId }));
        } else {
          refusedIds.add(simulationId);
          refusal = apiError;
        }
      }
    }
    return refusal;
  };
}

function loadList({ userId, isCurrent }: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!isCurrent()) return;
    const response = await dispatch(
      api.endpoints.listSimulations.initiate(undefined, FRESH_REQUEST),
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
