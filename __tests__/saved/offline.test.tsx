import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createSimulation } from './fixtures';
import { getCard, listCardNames, openDetail, renderAccount, renderTrial } from './savedApp';

const NEXT_MORNING = '2026-08-26T21:00:00Z';

async function restartOffline(options) {
  const app = await renderAccount();
  await app.setOffline(true);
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

  test('the card catches up on reconnection', async () => {
    const app = await restartOffline({ now: NEXT_MORNING });
    await app.setOffline(false);
    expect(getCard()).toHaveTextContent(/575 \/ 1,000 °C·days$/);
  });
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
