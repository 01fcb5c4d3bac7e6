import { fireEvent, screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { stationChosen } from '@/store/stationSlice';

import { pressControl } from '../support/renderApp';
import {
  deleteFromHome,
  EMAIL,
  getCard,
  listCardNames,
  listWrites,
  openDetail,
  renameFromHome,
  renderAccount,
  renderTrial,
  runNewSimulation,
  saveNewSimulation,
  submitName,
} from './savedApp';

const { yokohama, ebina } = STATION_IDS;
const SETTINGS = {
  baseC: 10.1,
  baseMethod: 'subtract',
  upperCutoffC: 30,
  fieldOffsetC: -1.2,
  forecastOffsetC: 2,
  secondTargetCD: 1100,
  presetId: 'tomato',
  isReferenceDateFixed: true,
  referenceToday: '2026-08-15',
};

describe('saving', () => {
  test('Plot A, then deleting it, returns Home to its empty state', async () => {
    await renderTrial([]);
    await saveNewSimulation('Plot A');
    await deleteFromHome('Plot A');
    expect(screen.getByText('No saved simulations yet')).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use at most 40 characters'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await renderTrial([]);
    await runNewSimulation();
    await pressControl('Save');
    await submitName(name);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('in a trial sends nothing to the server', async () => {
    const app = await renderTrial([]);
    await saveNewSimulation('Plot A');
    expect(listWrites(app)).toEqual([]);
  });

  test('in an account stores the trimmed name and the result', async () => {
    const app = await renderAccount([]);
    await saveNewSimulation(' Plot A ');
    expect(app.api.listSimulations(EMAIL)).toMatchObject([
      { name: 'Plot A', resultTotal: 1000, isReferenceDateFixed: false },
    ]);
  });
});

describe('the detail screen', () => {
  test("shows the simulation's own station", async () => {
    await renderAccount([{ stationId: ebina }]);
    await openDetail();
    expect(screen.getByRole('button', { name: 'Station: Ebina, Kanagawa' })).toBeOnTheScreen();
  });

  test('keeps the simulation when the deletion is cancelled', async () => {
    await renderTrial();
    await openDetail();
    await pressControl('Delete');
    await pressControl('Cancel');
    await pressControl('Back');
    expect(listCardNames()).toEqual(['Plot A']);
  });

  test('renames it on Home too', async () => {
    await renderTrial();
    await renameFromHome('Plot A', 'East paddy');
    expect(listCardNames()).toEqual(['East paddy']);
  });

  test('Edit then Save updates the same simulation', async () => {
    const app = await renderAccount([{ stationId: ebina }]);
    await openDetail();
    await pressControl('Edit');
    fireEvent.changeText(screen.getByLabelText(/^Target/), '900');
    await pressControl('Run');
    await pressControl('Save');
    await submitName('Plot A');
    expect(app.api.listSimulations(EMAIL)).toMatchObject([
      { id: 'plot-a', stationId: ebina, targetCD: 900, resultEnd: '2026-09-08' },
    ]);
  });

  test('an edit that was left with Back is kept for the next Edit', async () => {
    await renderAccount([{ stationId: ebina }]);
    await openDetail();
    await pressControl('Edit');
    fireEvent.changeText(screen.getByLabelText(/^Target/), '900');
    await pressControl('Back');
    await pressControl('Edit');
    expect(screen.getByLabelText(/^Target/)).toHaveDisplayValue('900');
  });

  test('Duplicate then Save adds a copy with every setting', async () => {
    const app = await renderAccount([SETTINGS]);
    await openDetail();
    await pressControl('Duplicate');
    await pressControl('Run');
    await pressControl('Save');
    await submitName('Plot B');
    expect(app.api.listSimulations(EMAIL)).toMatchObject([
      { name: 'Plot A' },
      { name: 'Plot B', ...SETTINGS },
    ]);
  });
});

describe('a re-run', () => {
  async function rerunOnWarmerData() {
    const app = await renderAccount();
    await openDetail();
    app.api.setObservations(yokohama, '2026-08-21', { meanC: [35, 35, 35, 35, 35] });
    await pressControl('Re-run');
    return app;
  }

  test('says how far the date moved', async () => {
    await rerunOnWarmerData();
    expect(screen.getByText('Moved 2 days earlier')).toBeOnTheScreen();
  });

  test('writes nothing to the server', async () => {
    expect(listWrites(await rerunOnWarmerData())).toEqual([]);
  });

  test('is the result that the next visit compares with', async () => {
    await rerunOnWarmerData();
    await pressControl('Back');
    await openDetail();
    expect(screen.queryByText(/^Moved/)).toBeNull();
  });

  test('opens Plans when the server answers that the station is locked', async () => {
    const app = await renderAccount([{ stationId: ebina }]);
    await openDetail();
    app.api.setEntitlement(EMAIL, null);
    app.api.hangRoute('GET /entitlement');
    await pressControl('Re-run');
    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  test('says so when it could not get new data', async () => {
    const app = await renderAccount();
    await openDetail();
    await app.setOffline(true);
    await pressControl('Re-run');
    expect(screen.getByText('Couldn’t get the latest data')).toBeOnTheScreen();
  });
});

describe('after the plan has expired', () => {
  const EXPIRES_AT = '2026-08-26T03:01:00Z';

  async function expirePlan(fields = { stationId: ebina }) {
    const app = await renderAccount([fields], {
      arrange: ({ api }) => api.setEntitlement(EMAIL, { expiresAt: EXPIRES_AT }),
      arrangeStore: (store) => store.dispatch(stationChosen(ebina)),
    });
    await app.restart({ now: '2026-08-27T03:00:00Z' });
    return app;
  }

  test('the app opens in Trial on the trial station', async () => {
    await expirePlan();
    expect(screen.getByRole('button', { name: 'Plan: Trial' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Station: Yokohama, Kanagawa' })).toBeOnTheScreen();
  });

  test('a simulation on the trial station is read-only too', async () => {
    await expirePlan({});
    expect(getCard()).toHaveTextContent(/Read-only/);
  });

  test('the detail screen shows the last result', async () => {
    await expirePlan();
    await openDetail();
    expect(screen.getByTestId('last-result')).toHaveTextContent(/12 Sep/);
  });

  test('the last result says what its date is', async () => {
    await expirePlan();
    await openDetail();
    expect(screen.getByTestId('last-result')).toHaveTextContent(/^Reaches 1,000 °C·days/);
  });

  test('the detail screen offers no change', async () => {
    await expirePlan();
    await openDetail();
    expect(
      screen.queryAllByRole('button', { name: /^(Re-run|Edit|Rename|Delete|Duplicate|Reminder)$/ }),
    ).toEqual([]);
  });

  test('the detail screen leads to Plans', async () => {
    await expirePlan();
    await openDetail();
    await pressControl('See plans');
    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  test('a simulation saved afterwards can be changed', async () => {
    await renderAccount([], { email: TEST_EMAILS.expired });
    await saveNewSimulation('Plot A');
    await renameFromHome('Plot A', 'Plot B');
    expect(listCardNames()).toEqual(['Plot B']);
  });
});

test('a locked station is not requested for its saved simulation', async () => {
  const app = await renderAccount([{ stationId: ebina }], { email: TEST_EMAILS.tokyo });
  await openDetail();
  expect(app.api.getRequests().filter(({ query }) => query.stationId === ebina)).toEqual([]);
});
