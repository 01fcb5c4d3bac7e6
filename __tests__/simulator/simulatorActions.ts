import { fireEvent, screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';

import { pickDate, pressControl, renderApp } from '../support/renderApp';

export async function openSetup(options = {}) {
  const app = await renderApp(options);
  await pressControl(/^Accumulation simulator/);
  return app;
}

/** Every day since 2009 has the mean `observed`, and every normal is `normal`. */
export function arrangeSteadyWeather({ observed, normal }) {
  return ({ api }) => {
    api.setNormals(STATION_IDS.yokohama, { meanC: normal });
    api.setObservations(STATION_IDS.yokohama, '2009-01-01', { meanC: Array(6446).fill(observed) });
  };
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function choosePeriod(startDate, endDate) {
  await pressControl(/^Total for a period/, 'radio');
  await pickDate('Start date', startDate);
  await pickDate('End date', endDate);
}

export async function runFrom(startDate, target) {
  await pickDate('Start date', startDate);
  typeInto('Target (°C·days)', target);
  await pressControl('Run');
}

export async function exportCsvLines(app) {
  await pressControl('Export CSV');
  return app.adapters.fileSharing.shareCsv.mock.lastCall[0].content.slice(1).split('\r\n');
}
