import { screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { stationChosen } from '@/store/stationSlice';

import { pickDate, pressControl, renderApp } from '../support/renderApp';

/** Opens Weather search. `columns` are the trial station's observations from 1 July 2026. */
export async function openSearch({ columns, ...options } = {}) {
  const app = await renderApp({
    arrange: ({ api }) =>
      columns && api.setObservations(STATION_IDS.yokohama, '2026-07-01', columns),
    ...options,
  });
  await pressControl(/^Weather search/);
  return app;
}

export function openSearchAt(stationId) {
  return openSearch({
    email: TEST_EMAILS.all,
    arrangeStore: (store) => store.dispatch(stationChosen(stationId)),
  });
}

export async function pickRange(startDate, endDate) {
  await pickDate('Start', startDate);
  await pickDate('End', endDate);
}

export async function fetchRange(startDate, endDate) {
  await pickRange(startDate, endDate);
  await pressControl('Fetch');
}

export async function showTableRows() {
  await pressControl('Table', 'tab');
  return screen.getAllByTestId('table-row');
}
