const EARTH_RADIUS_KM = 6371;

export interface Coordinates {
  lat: number;
  lon: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lon - origin.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

export function findNearestStations<Station extends Coordinates>(
  stations: readonly Station[],
  position: Coordinates,
  count: number,
): { station: Station; distanceKm: number }[] {
  return stations
    .map((station) => ({ station, distanceKm: getDistanceKm(position, station) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, count);
}
