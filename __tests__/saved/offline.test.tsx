import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/calendar';

import { createSimulation } from './fixtures';
import {
  getCard,
  listCardNames,
  openDetail,
  renderAccount,
  renderOffline,
  renderTrial,
} from './savedApp';

const NEXT_MORNING = '2026-08-26T21:00:00Z';

async function restartOffline(options) {
  const app = await renderOffline();
  await app.restart(options);
  return app;
}

async function removeCache() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('cache:')));
}

test('a cold start offline shows the saved list', async () => {
  await restartOffline();
  expect(getCard()).toHaveTextContent(/12 Sep.*550 \/ 1,000/);
});

describe('the next morning, offline', () => {
  test('the card counts down and says where its observations end', async () => {
    await restartOffline({ now: NEXT_MORNING });
    expect(getCard()).toHaveTextContent(/16 days left.*Observed through 25 Aug$/);
  });

  test('the latest day is the last one downloaded', async () => {
    await restartOffline({ now: NEXT_MORNING });
    expect(screen.getByTestId('latest-day')).toHaveTextContent(/Latest at Yokohama.*25 Aug/);
  });

  test('the detail screen runs through the end of the cached data', async () => {
    await restartOffline({ now: NEXT_MORNING });
    await openDetail();
    expect(screen.getByTestId('result-hero')).toHaveTextContent(
      /12 Sep.*550\.0 observed through 25 Aug/,
    );
  });

  test('the detail screen keeps the end of a harvest window that has opened', async () => {
    const app = await renderOffline([{ targetCD: 500, secondTargetCD: 1000 }]);
    await app.restart({ now: NEXT_MORNING });
    await openDetail();
    expect(screen.getByTestId('result-hero')).toHaveTextContent(/23 Aug.*12 Sep/);
  });

  test('the card catches up on reconnection', async () => {
    const app = await restartOffline({ now: NEXT_MORNING });
    await app.setOffline(false);
    expect(getCard()).toHaveTextContent(/575 \/ 1,000 °C·days$/);
  });
});

test.each([
  ['New Year’s Day', '2026-12-31T03:00:00Z', '2027-01-01T03:00:00Z', '30 Dec'],
  ['2 January', '2026-12-31T03:00:00Z', '2027-01-02T03:00:00Z', '30 Dec'],
  ['1 March of a leap year', '2028-02-29T03:00:00Z', '2028-03-01T03:00:00Z', '28 Feb'],
])('offline on %s, the detail screen runs on the cache', async (_title, cachedAt, now, lastDay) => {
  const app = await renderAccount([{ startDate: addDays(cachedAt.slice(0, 10), -10) }], {
    now: cachedAt,
  });
  await app.setOffline(true);
  await app.restart({ now });
  await openDetail();
  expect(screen.getByTestId('result-hero')).toHaveTextContent(
    new RegExp(`observed through ${lastDay}`),
  );
});

test('the next morning, the detail screen does not wait for requests that hang', async () => {
  const app = await renderAccount();
  ['GET /stations', 'GET /observations', 'GET /normals'].forEach(app.api.hangRoute);
  await app.restart({ now: NEXT_MORNING });
  await openDetail();
  expect(screen.getByTestId('result-hero')).toHaveTextContent(/observed through 25 Aug/);
});

test.each([
  ['an ordinary midnight', '2026-08-26T14:59:00Z', '2026-08-25'],
  ['the end of the year', '2026-12-31T14:59:00Z', '2026-12-30'],
])('at %s with the app open, the card adds the day that ended', async (_title, now, startDate) => {
  const app = await renderAccount([{ startDate }], { now });
  await app.advanceTime(60_000);
  expect(getCard()).toHaveTextContent(/\D50 \/ 1,000/);
});

describe('without cached weather', () => {
  test('Home shows the stored result', async () => {
    await restartOffline({ whileClosed: removeCache });
    expect(getCard()).toHaveTextContent(/12 Sep.*550 \/ 1,000/);
  });

  test('the detail screen shows the stored result', async () => {
    await restartOffline({ whileClosed: removeCache });
    await openDetail();
    expect(screen.getByTestId('last-result')).toHaveTextContent(/12 Sep/);
  });
});

describe('damaged storage', () => {
  test('loses only the damaged record', async () => {
    const app = await renderTrial([]);
    const records = [
      createSimulation({ id: 'damaged', targetCD: null }),
      'text',
      createSimulation(),
    ];
    const storedState = {
      trialSimulations: JSON.stringify(records),
      _persist: '{"version":1,"rehydrated":true}',
    };
    await app.restart({
      whileClosed: () =>
        AsyncStorage.setItem('persist:savedSimulations', JSON.stringify(storedState)),
    });
    expect(listCardNames()).toEqual(['Plot A']);
  });

  test('of the results leaves the simulations, which are run again', async () => {
    const app = await renderTrial();
    await app.restart({
      whileClosed: () => AsyncStorage.setItem('persist:savedResults', '{"latestById":"[7]"}'),
    });
    expect(getCard()).toHaveTextContent(/550 \/ 1,000/);
  });
});
