import { screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';

import { pressControl } from '../support/renderApp';
import { openSearch, pickRange, showTableRows } from './openSearch';

const storeFrom2020 = ({ api }) =>
  api.setStoredRange(STATION_IDS.yokohama, { startDate: '2020-06-01' });

describe('search form', () => {
  it.each([
    ['an end before the start', '2026-07-10', '2026-07-09', 'The end can’t be before the start'],
    ['more than 366 days', '2025-01-01', '2026-01-02', 'Choose a period of at most 366 days'],
    ['today', '2026-08-01', '2026-08-26', 'Choose a date up to yesterday'],
    [
      'a day before the first stored year',
      '2019-12-31',
      '2020-01-10',
      'This station has no records before 1 Jan 2020',
    ],
  ])(
    'refuses %s with an inline error and a disabled Fetch',
    async (_, startDate, endDate, expectedError) => {
      await openSearch({ arrange: storeFrom2020 });
      await pickRange(startDate, endDate);
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(screen.getByRole('button', { name: 'Fetch' })).toBeDisabled();
    },
  );

  it('limits the date picker to the searchable days', async () => {
    await openSearch({ arrange: storeFrom2020 });
    await pressControl(/^End/);
    expect(screen.getByTestId('date-picker').props).toMatchObject({
      minimumDate: '2020-01-01',
      maximumDate: '2026-08-25',
    });
  });

  it('takes yesterday from Japan time', async () => {
    await openSearch({ now: '2026-03-31T15:30:00Z' });
    expect(screen.getByRole('button', { name: 'End, 31 Mar 2026' })).toBeOnTheScreen();
  });

  it('shows no data before the first fetch', async () => {
    await openSearch();
    expect(screen.getByText('Choose a period')).toBeOnTheScreen();
  });

  it('fetches a quick range with one press', async () => {
    await openSearch();
    await pressControl('Last month');
    expect(await showTableRows()).toHaveLength(31);
  });

  it('keeps the inputs after Back', async () => {
    await openSearch();
    await pressControl('Precip.', 'radio');
    await pickRange('2026-05-02', '2026-05-20');
    await pressControl('Back');
    await pressControl(/^Weather search/);
    expect(screen.getByRole('radio', { name: 'Precip.' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Start, 2 May 2026' })).toBeOnTheScreen();
  });
});
