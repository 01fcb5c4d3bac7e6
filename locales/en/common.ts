import type { common as source } from '../ja/common';
import type { Translation } from '../types';

export const common: Translation<typeof source> = {
  appName: 'Minoribi',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  retry: 'Retry',
  delete: 'Delete',
  clear: 'Clear',
  loading: 'Loading',
  today: 'Today',
  graph: 'Graph',
  table: 'Table',
  exportCsv: 'Export CSV',
  viewPlans: 'See plans',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  labelledValue: '%{label}, %{value}',
  units: {
    celsius: '°C',
    degreeDays: '°C·days',
    millimeters: 'mm',
    hours: 'h',
  },
  topBar: {
    trial: 'Trial',
    paid: 'Paid',
    planLabel: 'Plan: %{plan}',
    stationLabel: 'Station: %{station}',
    noStation: 'Choose a station',
  },
};
