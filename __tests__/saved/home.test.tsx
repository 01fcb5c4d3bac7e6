import { fireEvent, screen, within } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';
import { runEnsemble } from '@/domain/ensemble';
import { createFormatters } from '@/locales/formatters';
import { deviceChanged } from '@/store/deviceSlice';

import { pressControl, renderApp, waitForIdle } from '../support/renderApp';
import { createSimulation, TODAY } from './fixtures';
import {
  dispatchAndWait,
  EMAIL,
  getCard,
  listCardNames,
  renderAccount,
  renderTrial,
} from './savedApp';

const { yokohama } = STATION_IDS;
const FINISHED = { id: 'spring', name: 'Spring', startDate: '2026-04-01' };

function createPlots(count, getFields = () => ({})) {
  return Array.from({ length: count }, (_, index) => ({
    id: `plot-${index}`,
    name: `Plot ${index}`,
    ...getFields(index),
  }));
}

describe('the latest day', () => {
  test('compares yesterday with its normal', async () => {
    await renderAccount([], {
      arrange: ({ api }) => api.setObservations(yokohama, '2026-08-25', { meanC: [26.4] }),
    });
    expect(screen.getByTestId('latest-day')).toHaveTextContent(
      /Yokohama yesterday.*\+1\.4 °C vs normal.*26\.4/,
    );
  });

  test('names its date when yesterday has not arrived', async () => {
    await renderAccount([], {
      arrange: ({ api }) => api.setStoredRange(yokohama, { endDate: '2026-08-21' }),
    });
    expect(screen.getByTestId('latest-day')).toHaveTextContent(/Latest at Yokohama.*Fri 21 Aug/);
  });

  test('loads on Retry after a server error', async () => {
    const app = await renderAccount([], {
      arrange: ({ api }) => api.failRoute('GET /observations'),
    });
    app.api.restoreRoute('GET /observations');
    await pressControl('Retry');
    expect(screen.getByTestId('latest-day')).toBeOnTheScreen();
  });

  test('is shown without the comparison at a station without normals', async () => {
    await renderAccount([], { arrange: ({ api }) => api.setNormals(yokohama, null) });
    expect(screen.getByTestId('latest-day')).not.toHaveTextContent(/vs normal/);
  });
});

describe('a card', () => {
  test('shows the date, the days left and the progress', async () => {
    await renderTrial();
    expect(getCard()).toHaveTextContent(/12 Sep.*17 days left.*550 \/ 1,000 °C·days/);
  });

  test('follows the current data, not the result that was saved', async () => {
    await renderTrial([{ resultEnd: '2026-09-30', referenceToday: '2026-08-10' }]);
    expect(getCard()).toHaveTextContent(/12 Sep/);
  });

  test('keeps a reference date that the user set', async () => {
    await renderTrial([{ referenceToday: '2026-08-10', isReferenceDateFixed: true }]);
    expect(getCard()).toHaveTextContent(/150 \/ 1,000/);
  });

  test('shows the total of a period', async () => {
    await renderTrial([{ pattern: 1, targetCD: null, endDate: '2026-08-31' }]);
    expect(getCard()).toHaveTextContent(/700\.0/);
  });

  test('says that a solved start date has passed', async () => {
    await renderTrial([{ pattern: 3, startDate: null, endDate: '2026-09-12' }]);
    expect(getCard()).toHaveTextContent(/4 Aug.*Start has passed/);
  });

  test('shows both dates of a harvest window', async () => {
    await renderTrial([{ secondTargetCD: 1200 }]);
    expect(getCard()).toHaveTextContent(/Window 12 – 20 Sep/);
  });

  test('shows the last observed date and the filled days of stale data', async () => {
    await renderAccount([{}], {
      arrange: ({ api }) => api.setStoredRange(yokohama, { endDate: '2026-08-20' }),
    });
    expect(getCard()).toHaveTextContent(/Observed through 20 Aug · 5 days filled/);
  });

  test('shows the likely range of the ensemble', async () => {
    const { api } = await renderApp({
      email: EMAIL,
      arrange: (device) => device.api.createSimulation(EMAIL, createSimulation()),
    });
    const { p10, p90 } = runEnsemble(createSimulation(), {
      observations: api.getObservations(yokohama, {
        startDate: '2010-01-01',
        endDate: '2026-08-25',
      }),
      normals: api.getNormals(yokohama),
    });
    const expectedRange = createFormatters('en', TODAY).formatDateRange(
      p10.resultEnd,
      p90.resultEnd,
    );
    expect(within(getCard()).getByText(`Likely ${expectedRange}`)).toBeOnTheScreen();
  });

  test('does not wait for the history', async () => {
    await renderAccount([{}], { arrange: ({ api }) => api.hangRoute('GET /observations/means') });
    expect(getCard()).toHaveTextContent(/550 \/ 1,000/);
  });

  test('rolls over at midnight', async () => {
    const app = await renderAccount([{}], { now: '2026-08-26T14:59:00Z' });
    await app.advanceTime(120_000);
    expect(getCard()).toHaveTextContent(/16 days left.*575 \/ 1,000/);
  });
});

describe('the list', () => {
  test('is sorted by the next date', async () => {
    await renderTrial([{}, { id: 'plot-b', name: 'Plot B', targetCD: 700 }]);
    expect(listCardNames()).toEqual(['Plot B', 'Plot A']);
  });

  test('collapses finished simulations', async () => {
    await renderTrial([{}, FINISHED]);
    expect(listCardNames()).toEqual(['Plot A']);
  });

  test('expands finished simulations on request', async () => {
    await renderTrial([{}, FINISHED]);
    await pressControl('Finished (1)');
    expect(listCardNames()).toEqual(['Plot A', 'Spring']);
  });

  test('shows finished simulations when there are no others', async () => {
    await renderTrial([FINISHED]);
    expect(listCardNames()).toEqual(['Spring']);
  });

  test('has no search field while it is short', async () => {
    await renderTrial(createPlots(7));
    expect(screen.queryByLabelText('Name or station')).toBeNull();
  });

  test.each([
    ['name, finished ones included', 'spr', ['Spring']],
    ['station', 'えびな', ['Plot 3']],
  ])('is searched by %s', async (_title, query, expectedNames) => {
    await renderAccount([
      ...createPlots(8, (index) => (index === 3 ? { stationId: STATION_IDS.ebina } : {})),
      FINISHED,
    ]);
    fireEvent.changeText(screen.getByLabelText('Name or station'), query);
    await waitForIdle();
    expect(listCardNames()).toEqual(expectedNames);
  });

  test('says so when nothing matches the search', async () => {
    await renderTrial(createPlots(8));
    fireEvent.changeText(screen.getByLabelText('Name or station'), 'orchard');
    await waitForIdle();
    expect(screen.getByText('No matching simulations')).toBeOnTheScreen();
  });

  test('mounts only the first cards of 500', async () => {
    await renderAccount(createPlots(500));
    expect(listCardNames().length).toBeGreaterThan(0);
    expect(listCardNames().length).toBeLessThan(50);
  });

  test('does not claim to be empty before the account has answered', async () => {
    await renderAccount([{}], { arrange: ({ api }) => api.hangRoute('GET /simulations') });
    expect(screen.queryByText('No saved simulations yet')).toBeNull();
  });

  test('loads on Retry after a server error', async () => {
    const app = await renderAccount([{}], {
      arrange: ({ api }) => api.failRoute('GET /simulations'),
    });
    app.api.restoreRoute('GET /simulations');
    await pressControl('Retry');
    expect(listCardNames()).toEqual(['Plot A']);
  });

  test('is refreshed by a pull', async () => {
    const app = await renderAccount();
    app.api.setObservations(yokohama, '2026-08-25', { meanC: [35] });
    fireEvent(screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');
    await waitForIdle();
    expect(getCard()).toHaveTextContent(/560 \/ 1,000/);
  });
});

describe('50 simulations on 10 stations', () => {
  const stationIds = Array.from({ length: 10 }, (_, index) => `station-${index}`);

  async function renderManyPlots() {
    const app = await renderAccount(
      createPlots(50, (index) => ({ stationId: stationIds[index % 10], targetCD: 800 + index })),
      { arrange: ({ api }) => stationIds.forEach((id) => api.addStation({ id })) },
    );
    await waitForIdle();
    return app;
  }

  test('take three requests per station', async () => {
    const { api } = await renderManyPlots();
    expect(
      api.getRequests().filter(({ query }) => stationIds.includes(query.stationId)),
    ).toHaveLength(30);
  });

  test('all get a current result', async () => {
    const { store } = await renderManyPlots();
    const snapshots = Object.values(store.getState().savedResults.latestById);
    expect(snapshots.filter(({ likelyRange }) => likelyRange !== null)).toHaveLength(50);
  });
});

describe('the export of all simulations', () => {
  async function exportRows(simulations) {
    const app = await renderTrial(simulations);
    await pressControl('Export all as CSV');
    const [{ content }] = app.adapters.fileSharing.shareCsv.mock.calls[0];
    const [headers, ...rows] = content
      .slice(1)
      .trimEnd()
      .split('\r\n')
      .map((line) => line.replace(/"[^"]*"/g, 'quoted').split(','));
    return rows.map((row) =>
      Object.fromEntries(headers.map((header, index) => [header, row[index]])),
    );
  }

  test('includes the finished ones', async () => {
    expect((await exportRows([{}, FINISHED])).map((row) => row.Name)).toEqual(['Plot A', 'Spring']);
  });

  test('holds every setting', async () => {
    const [row] = await exportRows([
      {
        baseC: 10.1,
        baseMethod: 'subtract',
        upperCutoffC: 30,
        fieldOffsetC: -1.2,
        forecastOffsetC: 2,
        secondTargetCD: 1100,
        presetId: 'tomato',
      },
    ]);
    expect(row).toMatchObject({
      Crop: 'Tomato',
      'Base temperature (°C)': '10.1',
      Method: 'Add only the part above the base',
      'Upper cutoff (°C)': '30',
      'Field offset (°C)': '-1.2',
      'Offset for days to come (°C)': '2',
      'Second target (°C·days)': '1100',
    });
  });

  test('keeps a name that looks like a formula as text', async () => {
    const [row] = await exportRows([{ name: '=1+1' }]);
    expect(row.Name).toBe("'=1+1");
  });
});

test('a full storage is reported', async () => {
  const app = await renderTrial();
  await dispatchAndWait(app, deviceChanged({ isStorageFull: true }));
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('an unreadable storage is reported', async () => {
  const app = await renderTrial();
  await dispatchAndWait(app, deviceChanged({ isStorageUnreadable: true }));
  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
});
