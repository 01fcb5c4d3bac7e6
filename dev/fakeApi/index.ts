import type { Clock } from '@/services/adapters';
import type { Simulation } from '@/services/api/generated';

import { createAccountRoutes } from './accountRoutes';
import { AccountStore } from './accountStore';
import { createBillingRoutes } from './billingRoutes';
import {
  createErrorResponse,
  createResponse,
  type FakeRequest,
  HttpError,
  readRequest,
  type Routes,
} from './http';
import { createSimulationRoutes } from './simulationRoutes';
import { createWeatherRoutes } from './weatherRoutes';
import { WeatherStore } from './weatherStore';

export { TEST_EMAILS, TEST_PASSWORD } from './accountStore';
export { STATION_IDS } from './stations';

export interface LoggedRequest extends FakeRequest {
  /** Null until a response is sent. */
  status: number | null;
}

type RouteFault =
  | { type: 'error'; error: HttpError }
  | { type: 'hang'; released: Promise<void>; release: () => void }
  | { type: 'lostResponse' };

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason ?? new Error('Aborted')));
  });
}

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** The server's JSON routes in memory. A `route` argument looks like `PATCH /simulations/{id}`. */
export function createFakeApi({ clock }: { clock: Clock }) {
  const accounts = new AccountStore(clock);
  const weather = new WeatherStore(clock);
  const routes: Routes = {
    'GET /health': () => ({ body: { status: 'ok' } }),
    ...createAccountRoutes(accounts),
    ...createBillingRoutes(accounts),
    ...createSimulationRoutes(accounts),
    ...createWeatherRoutes(weather, accounts),
  };
  const faultByRoute = new Map<string, RouteFault>();
  let requestLog: LoggedRequest[] = [];
  let isOffline = false;

  function handleRequest(request: FakeRequest, ifNoneMatch: string | null): Response {
    try {
      const fault = faultByRoute.get(request.route);
      if (fault?.type === 'error') throw fault.error;
      const handler = routes[request.route];
      if (!handler) throw new HttpError(404, 'not_found');
      return createResponse(handler(request), ifNoneMatch);
    } catch (error) {
      if (error instanceof HttpError) return createErrorResponse(error);
      throw error;
    }
  }

  async function fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    if (isOffline) throw createNetworkError();
    const request = input instanceof Request ? input : new Request(String(input), init);
    const loggedRequest: LoggedRequest = { ...(await readRequest(request)), status: null };
    requestLog.push(loggedRequest);
    const fault = faultByRoute.get(loggedRequest.route);
    const response = handleRequest(loggedRequest, request.headers.get('If-None-Match'));
    if (fault?.type === 'lostResponse') throw createNetworkError();
    if (fault?.type === 'hang') await Promise.race([fault.released, waitForAbort(request.signal)]);
    loggedRequest.status = response.status;
    return response;
  }

  function setRouteFault(route: string, fault: RouteFault): void {
    if (!routes[route])
      throw new Error(`Unknown route ${route}; expected one of ${Object.keys(routes).join(', ')}`);
    faultByRoute.set(route, fault);
  }

  /** Acts as another phone of the same account, without an entry in the request log. */
  function callRoute(email: string, route: string, id: string | null, body?: unknown): void {
    const { token } = accounts.createSession(email);
    routes[route]?.({ route, id, body, token, query: {} });
  }

  return {
    fetch,

    setOffline(nextIsOffline: boolean): void {
      isOffline = nextIsOffline;
    },
    /** Refuses every request to `route` until restoreRoute is called. */
    failRoute(route: string, { status = 500, code = 'internal_error', headers = {} } = {}): void {
      setRouteFault(route, { type: 'error', error: new HttpError(status, code, headers) });
    },
    /** Handles requests at once, but holds their responses until restoreRoute is called. */
    hangRoute(route: string): void {
      let release = (): void => undefined;
      const released = new Promise<void>((resolve) => {
        release = resolve;
      });
      setRouteFault(route, { type: 'hang', released, release });
    },
    /** Handles requests, then fails them as a dropped connection does. */
    loseResponses(route: string): void {
      setRouteFault(route, { type: 'lostResponse' });
    },
    restoreRoute(route: string): void {
      const fault = faultByRoute.get(route);
      faultByRoute.delete(route);
      if (fault?.type === 'hang') fault.release();
    },
    /** The requests that reached the server, oldest first; all of them when `route` is omitted. */
    getRequests: (route?: string): LoggedRequest[] =>
      requestLog.filter((request) => route === undefined || request.route === route),
    clearRequests(): void {
      requestLog = [];
    },

    addStation: weather.addStation.bind(weather),
    /** Overrides consecutive days from startDate on. A null is a missing value. */
    setObservations: weather.setObservations.bind(weather),
    /** Limits the stored days, which otherwise run from 17 years ago to yesterday. */
    setStoredRange: weather.setStoredRange.bind(weather),
    /** Overrides elements with a constant or a function of `MM-DD`. Null removes the normals. */
    setNormals: weather.setNormals.bind(weather),
    getObservations: weather.getObservations.bind(weather),
    getNormals: weather.getNormals.bind(weather),

    createSession: accounts.createSession.bind(accounts),
    revokeSessions: accounts.revokeSessions.bind(accounts),
    setEntitlement: accounts.setEntitlement.bind(accounts),
    /** The live record, which a test may change; undefined once the account is deleted. */
    findAccount: accounts.findAccount.bind(accounts),

    listSimulations: (email: string): Simulation[] => [
      ...accounts.getAccount(email).simulationById.values(),
    ],
    createSimulation: (email: string, fields: Partial<Simulation>): void =>
      callRoute(email, 'POST /simulations', null, fields),
    updateSimulation: (email: string, id: string, fields: Partial<Simulation>): void =>
      callRoute(email, 'PATCH /simulations/{id}', id, fields),
    deleteSimulation: (email: string, id: string): void =>
      callRoute(email, 'DELETE /simulations/{id}', id),
  };
}
