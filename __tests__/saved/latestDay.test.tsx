import { screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';
import { getLatestDayRange } from '@/domain/latestDay';

import { renderAccount } from './savedApp';

const { yokohama } = STATION_IDS;

describe('Home at a station without recent observations', () => {
  test('shows the last observed day with its year, against its normal', async () => {
    await renderAccount([], {
      arrange({ api }) {
        api.setStoredRange(yokohama, { endDate: '2019-06-28' });
        api.setObservations(yokohama, '2019-06-28', { meanC: [21.5] });
      },
    });

    expect(screen.getByTestId('latest-day')).toHaveTextContent(
      /Fri 28 Jun 2019.*−3\.5 °C vs normal.*21\.5/,
    );
  });

  test('skips a last day that has no mean', async () => {
    await renderAccount([], {
      arrange({ api }) {
        api.setStoredRange(yokohama, { endDate: '2020-01-01' });
        api.setObservations(yokohama, '2019-12-31', { meanC: [5, null] });
      },
    });

    expect(screen.getByTestId('latest-day')).toHaveTextContent(/Tue 31 Dec 2019/);
  });

  test('says so when the station has no observation at all', async () => {
    await renderAccount([], {
      arrange: ({ api }) => api.setStoredRange(yokohama, { startDate: '2100-01-01' }),
    });

    expect(screen.getByText(/observations have arrived from Yokohama/)).toBeOnTheScreen();
  });
});

describe('getLatestDayRange', () => {
  test.each([
    ['a station list that lags by 30 days', '2026-07-26'],
    ['a station without observations', null],
    ['a last observation after the device date', '2026-09-30'],
  ])('ends yesterday for %s', (_, lastObservationDate) => {
    expect(getLatestDayRange(lastObservationDate, '2026-08-26').endDate).toBe('2026-08-25');
  });

  test('ends on a last observation that precedes the past 31 days', () => {
    expect(getLatestDayRange('2026-07-25', '2026-08-26').endDate).toBe('2026-07-25');
  });
});
