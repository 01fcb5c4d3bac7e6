import { expect } from '@playwright/test';

import { addDays, getJapanDate } from '@/domain/calendar';
import { WEATHER_ELEMENTS } from '@/domain/weather';

import { createErrorMatcher, describeContract } from './client';

function getObservationsPath(stationId: string, from = '2025-04-01', to = '2025-04-10'): string {
  return `/observations?stationId=${stationId}&from=${from}&to=${to}`;
}

function listColumnLengths(series: Record<string, unknown[]>): number[] {
  return WEATHER_ELEMENTS.map((element) => series[element].length);
}

describeContract((test) => {
  test('the station list is public and has one trial station, in Kanagawa', async ({ client }) => {
    const { body } = await client.send('GET', '/stations');
    expect(body.stations.filter(({ isTrial }) => isTrial)).toEqual([
      {
        id: 'demo-yokohama',
        regionId: 'kanagawa',
        prefectureCode: 14,
        name: '横浜',
        nameKana: 'ヨコハマ',
        nameEn: 'Yokohama',
        lat: expect.any(Number),
        lon: expect.any(Number),
        elevationM: expect.any(Number),
        hasSunshine: true,
        isTrial: true,
        firstObservationDate: expect.any(String),
        lastObservationDate: expect.any(String),
      },
    ]);
  });

  test('the regions start with the two halves of Hokkaido', async ({ client }) => {
    const { body } = await client.send('GET', '/stations');
    expect(body.regions.slice(0, 2)).toMatchObject([
      { nameEn: 'Hokkaido North/East', prefectureCode: 1 },
      { nameEn: 'Hokkaido Central/South', prefectureCode: 1 },
    ]);
  });

  test('observations have one entry per day', async ({ client }) => {
    const { body } = await client.send('GET', getObservationsPath('demo-yokohama'));
    expect(body).toMatchObject({ stationId: 'demo-yokohama', startDate: '2025-04-01' });
    expect(listColumnLengths(body)).toEqual([10, 10, 10, 10, 10]);
  });

  test('days that are not observed yet are null', async ({ client }) => {
    const today = getJapanDate(Date.now());
    const { body } = await client.send(
      'GET',
      getObservationsPath('demo-yokohama', today, addDays(today, 1)),
    );
    expect(body.meanC).toEqual([null, null]);
  });

  test('the mean history holds the means of the observations', async ({ client }) => {
    const path = getObservationsPath('demo-yokohama');
    const { stationId, startDate, meanC } = (await client.send('GET', path)).body;
    expect((await client.send('GET', path.replace('?', '/means?'))).body).toEqual({
      stationId,
      startDate,
      meanC,
    });
  });

  test('normals have 365 days', async ({ client }) => {
    const { body } = await client.send('GET', '/normals?stationId=demo-yokohama');
    expect([body.monthDay.length, ...listColumnLengths(body)]).toEqual(Array(6).fill(365));
  });

  for (const [title, from, to] of [
    ['a reversed range', '2025-04-10', '2025-04-01'],
    ['a range of 7,501 days', '2000-01-01', addDays('2000-01-01', 7500)],
    ['a date that does not exist', '2025-02-30', '2025-04-01'],
  ]) {
    test(`${title} is refused`, async ({ client }) => {
      const response = await client.send('GET', getObservationsPath('demo-yokohama', from, to));
      expect(response).toMatchObject(createErrorMatcher(422, 'validation_failed'));
    });
  }

  test('an unknown station is not found', async ({ client }) => {
    const response = await client.send('GET', getObservationsPath('unknown'));
    expect(response).toMatchObject(createErrorMatcher(404, 'station_not_found'));
  });

  for (const [email, stationId, expectedStatus] of [
    [null, 'demo-ebina', 403],
    ['no-plan@example.com', 'demo-ebina', 403],
    ['expired@example.com', 'demo-ebina', 403],
    ['expired@example.com', 'demo-yokohama', 200],
    ['tokyo@example.com', 'demo-tokyo', 200],
    ['tokyo@example.com', 'demo-osaka', 403],
    ['all@example.com', 'demo-osaka', 200],
  ] as const) {
    test(`${email ?? 'a visitor'} gets ${expectedStatus} at ${stationId}`, async ({ client }) => {
      if (email) await client.signIn(email);
      const responses = [
        await client.send('GET', getObservationsPath(stationId)),
        await client.send('GET', `/normals?stationId=${stationId}`),
      ];
      expect(responses.map(({ status }) => status)).toEqual([expectedStatus, expectedStatus]);
    });
  }

  test('an invalid token is refused even on the trial station', async ({ client }) => {
    client.token = 'invalid';
    const response = await client.send('GET', getObservationsPath('demo-yokohama'));
    expect(response).toMatchObject(createErrorMatcher(401, 'invalid_token'));
  });

  test('an unchanged response is a 304', async ({ client }) => {
    const path = getObservationsPath('demo-yokohama');
    const { headers } = await client.send('GET', path);
    expect(
      (await client.send('GET', path, undefined, { 'If-None-Match': headers.get('ETag') })).status,
    ).toBe(304);
  });

  test('access is checked before a 304', async ({ client }) => {
    const path = getObservationsPath('demo-osaka');
    await client.signIn('all@example.com');
    const { headers } = await client.send('GET', path);
    const response = await client
      .createPeer()
      .send('GET', path, undefined, { 'If-None-Match': headers.get('ETag') });
    expect(response).toMatchObject(createErrorMatcher(403, 'station_locked'));
  });
});
