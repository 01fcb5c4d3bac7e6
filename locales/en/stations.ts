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
  elevation: 'elev.\u00A0%{meters}\u00A0m',
  trialStation: 'Trial',
  locked: 'locked',
  selected: 'selected',
  chosenFromSimulation: '%{station} is now your station. To move this simulation, use Edit.',
  plansTitle: 'Use a station near your field',
  plansMessage: 'One prefecture, or all of Japan',
  upgradeTitle: 'Use stations in other regions',
  upgradeMessage: 'See the all-prefecture plan',
  offlineMessage: 'Once loaded, the station list works without a signal.',
  noMatchesTitle: 'No stations found',
  noMatchesMessage: 'Try a nearby town or a prefecture.',
  deniedTitle: 'Location access is off',
  deniedMessage:
    'Allow it in Settings to list stations by distance. Your location stays on this phone.',
  openSettings: 'Open Settings',
  unavailableTitle: 'Couldn’t find your location',
  unavailableMessage: 'Check that location services are on, then try again.',
};
