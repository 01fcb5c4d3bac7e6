import { findNearestStations, getDistanceKm } from '@/domain/geo';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceKm({ lat: 35, lon: 139 }, { lat: 36, lon: 139 })).toBeCloseTo(111.2, 1);
});

test('one degree of longitude is half as long at 60° north', () => {
  expect(getDistanceKm({ lat: 60, lon: 139 }, { lat: 60, lon: 140 })).toBeCloseTo(55.6, 1);
});

test('the nearest stations come first, up to the requested count', () => {
  const stations = [38, 35.1, 36].map((lat) => ({ lat, lon: 139 }));

  const nearest = findNearestStations(stations, { lat: 35, lon: 139 }, 2);

  expect(nearest.map(({ station }) => station.lat)).toEqual([35.1, 36]);
});
