import * as valibot from 'valibot';

import { canUseStation } from '@/domain/access';
import { getDayDifference } from '@/domain/calendar';
import { isoDateSchema } from '@/domain/savedSimulation';
import type { ObservationSeries } from '@/services/api/generated';

import type { AccountStore } from './accountStore';
import { type FakeRequest, HttpError, parseInput, type Routes } from './http';
import { REGIONS } from './stations';
import type { WeatherStore } from './weatherStore';

const MAX_RANGE_DAYS = 7500;

const rangeSchema = valibot.pipe(
  valibot.object({ from: isoDateSchema, to: isoDateSchema }),
  valibot.forward(
    valibot.check(({ from, to }) => from <= to && getDayDifference(from, to) < MAX_RANGE_DAYS),
    ['to'],
  ),
);

export function createWeatherRoutes(weather: WeatherStore, accounts: AccountStore): Routes {
  function getAccessibleStationId({ token, query }: FakeRequest): string {
    const entitlement =
      token === null ? null : accounts.getEntitlement(accounts.authenticate(token));
    const { stationId } = parseInput(valibot.object({ stationId: valibot.string() }), query);
    if (!canUseStation(weather.getStation(stationId), entitlement))
      throw new HttpError(403, 'station_locked');
    return stationId;
  }

  function getObservations(request: FakeRequest): ObservationSeries {
    const stationId = getAccessibleStationId(request);
    const { from, to } = parseInput(rangeSchema, request.query);
    return weather.getObservations(stationId, { startDate: from, endDate: to });
  }

  return {
    'GET /stations': () => ({
      body: { regions: REGIONS, stations: weather.listStations() },
      hasEtag: true,
    }),
    'GET /observations': (request) => ({ body: getObservations(request), hasEtag: true }),
    'GET /observations/means': (request) => {
      const { stationId, startDate, meanC } = getObservations(request);
      return { body: { stationId, startDate, meanC }, hasEtag: true };
    },
    'GET /normals': (request) => ({
      body: weather.getNormals(getAccessibleStationId(request)),
      hasEtag: true,
    }),
  };
}
