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
  yesterday: 'Yesterday',
  graph: 'Graph',
  table: 'Table',
  exportCsv: 'Export CSV',
  selectDate: 'Choose a date',
  viewPlans: 'See plans',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  dayCount: { one: '%{count} day', other: '%{count} days' },
  labelledValue: '%{label}, %{value}',
  units: {
    celsius: '°C',
    degreeDays: '°C·days',
    millimeters: 'mm',
    hours: 'h',
    days: 'days',
  },
  topBar: {
    trial: 'Trial',
    paid: 'Paid',
    planLabel: 'Plan: %{plan}',
    stationLabel: 'Station: %{station}',
    noStation: 'Choose a station',
  },
};
