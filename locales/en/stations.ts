import type { stations as source } from '../ja/stations';
import type { Translation } from '../types';

export const stations: Translation<typeof source> = {
  title: 'Stations',
  searchPlaceholder: 'Search by name',
  findNearest: 'Nearest to me',
  nearestTitle: 'Nearest first',
  recent: 'Recent',
  regions: 'Regions',
  allRegions: 'All regions',
  stationCount: { one: '%{count} station', other: '%{count} stations' },
  resultCount: { one: '%{count} match', other: '%{count} matches' },
  elevation: 'elev. %{meters} m',
  trialStation: 'Free',
  locked: 'locked',
  selected: 'selected',
  plansTitle: 'Use a station near your field',
  plansMessage: 'Plans cover one prefecture or all of Japan',
  upgradeTitle: 'Use stations in other regions',
  upgradeMessage: 'The all-prefecture plan opens every station',
  offlineMessage: 'Once loaded, the station list works without a signal.',
  noMatchesTitle: 'No station found',
  noMatchesMessage: 'Try a nearby town or the prefecture’s name.',
  deniedTitle: 'Location access is off',
  deniedMessage:
    'Allow it in Settings to list stations by distance. Your location never leaves this phone.',
  openSettings: 'Open Settings',
  unavailableTitle: 'Couldn’t find your location',
  unavailableMessage: 'Check that location services are on, then try again.',
};
