import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { createTranslate } from '@/locales';

import { pressControl, renderApp, waitForIdle } from '../support/renderApp';

const translate = createTranslate('en');

async function openPicker(options) {
  const app = await renderApp(options);
  await pressControl(/^Station: /);
  return app;
}

async function search(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await waitForIdle();
}

function hasLock(stationId) {
  return within(screen.getByTestId(`station-${stationId}`)).queryByTestId('lock-icon') !== null;
}

function listRowIds(prefix) {
  return screen
    .getAllByTestId(new RegExp(`^${prefix}-`))
    .map((row) => row.props.testID.slice(prefix.length + 1));
}

function withPosition(position) {
  return { adapters: { location: { getPosition: jest.fn(async () => position) } } };
}

describe('access', () => {
  test('a trial visitor sees a lock on every station but the trial station', async () => {
    await openPicker();

    await pressControl(/^Kanagawa,/);

    expect([STATION_IDS.yokohama, STATION_IDS.ebina, STATION_IDS.miura].map(hasLock)).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('tapping a locked station opens Plans and keeps the current station', async () => {
    await openPicker();
    await pressControl(/^Kanagawa,/);

    await pressControl(/^Ebina/);

    expect(screen.getByRole('heading', { name: translate('plans.title') })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Station: Yokohama, Kanagawa' })).toBeOnTheScreen();
  });

  test.each([
    ['Tokyo', STATION_IDS.tokyo, false],
    ['Hachioji', STATION_IDS.hachioji, false],
    ['Osaka', STATION_IDS.osaka, true],
  ])('with a plan for prefecture 13, %s (%s) has a lock: %s', async (name, stationId, isLocked) => {
    await openPicker({ email: TEST_EMAILS.tokyo });

    await search(name);

    expect(hasLock(stationId)).toBe(isLocked);
  });
});

describe('choosing', () => {
  test('the regions start with the two of Hokkaido', async () => {
    await openPicker();

    expect(listRowIds('region').slice(0, 2)).toEqual([
      'hokkaido-north-east',
      'hokkaido-central-south',
    ]);
  });

  test("a station chosen from its region becomes current, and the caller's screen returns", async () => {
    await openPicker({ email: TEST_EMAILS.all });
    await pressControl(/^Kanagawa,/);

    await pressControl(/^Ebina/);

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Station: Ebina, Kanagawa' })).toBeOnTheScreen();
  });

  test('Back from a region returns to the regions', async () => {
    await openPicker();
    await pressControl(/^Kanagawa,/);

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Regions' })).toBeOnTheScreen();
  });

  test('chosen stations are listed as recent, latest first', async () => {
    await openPicker({ email: TEST_EMAILS.all });

    for (const name of ['Ebina', 'Miura']) {
      await search(name);
      await pressControl(new RegExp(`^${name}`));
      await pressControl(/^Station: /);
    }

    expect(listRowIds('station')).toEqual([STATION_IDS.miura, STATION_IDS.ebina]);
  });
});

describe('search', () => {
  test('a result names its prefecture', async () => {
    await openPicker();

    await search('えびな');

    expect(screen.getByTestId(`station-${STATION_IDS.ebina}`)).toHaveTextContent(/Kanagawa/);
  });

  test('a query without matches says so', async () => {
    await openPicker();

    await search('zzz');

    expect(screen.getByText('No stations found')).toBeOnTheScreen();
  });
});

describe('nearest to me', () => {
  test('opening the picker does not ask for the position', async () => {
    const { adapters } = await openPicker();

    expect(adapters.location.getPosition).not.toHaveBeenCalled();
  });

  test('stations are listed by distance, with distance and elevation', async () => {
    await openPicker(withPosition({ status: 'granted', lat: 35.45, lon: 139.64 }));

    await pressControl('Nearest to me');

    expect(screen.getAllByTestId(/^station-/)[0]).toHaveTextContent(/Yokohama.*40 m.*1\.1 km/);
  });

  test('a denied permission offers the system settings', async () => {
    await openPicker(withPosition({ status: 'denied' }));
    await pressControl('Nearest to me');

    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('an unavailable position can be retried', async () => {
    const { adapters } = await openPicker(withPosition({ status: 'unavailable' }));
    await pressControl('Nearest to me');
    adapters.location.getPosition.mockResolvedValue({ status: 'granted', lat: 34.7, lon: 135.5 });

    await pressControl('Retry');

    expect(listRowIds('station')[0]).toBe(STATION_IDS.osaka);
  });

  test('a position that arrives after the user went back to the regions is ignored', async () => {
    let resolvePosition;
    await openPicker(withPosition(new Promise((resolve) => (resolvePosition = resolve))));
    await pressControl('Nearest to me');
    await pressControl('All regions');

    resolvePosition({ status: 'granted', lat: 34.7, lon: 135.5 });
    await waitForIdle();

    expect(screen.getByRole('heading', { name: 'Regions' })).toBeOnTheScreen();
  });
});

test('a station list that failed to load can be retried', async () => {
  const { api } = await openPicker({ arrange: ({ api }) => api.failRoute('GET /stations', {}) });
  api.restoreRoute('GET /stations');

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Regions' })).toBeOnTheScreen();
});
