import { act, screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';
import { REQUEST_TIMEOUT_MS } from '@/services/api/baseQuery';
import { stationChosen } from '@/store/stationSlice';

import { pressControl, waitForIdle } from '../support/renderApp';
import { fetchRange, openSearch, openSearchAt } from './openSearch';

const OBSERVATIONS_ROUTE = 'GET /observations';

/** A year that Home has not loaded. */
const fetchPastYear = () => fetchRange('2023-07-01', '2023-07-10');

describe('search load states', () => {
  it('shows a skeleton while the observations load', async () => {
    const { api } = await openSearch();
    api.hangRoute(OBSERVATIONS_ROUTE);
    await fetchPastYear();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('does not wait for the normals', async () => {
    await openSearch({ arrange: ({ api }) => api.hangRoute('GET /normals') });
    await fetchPastYear();
    expect(screen.getByTestId('search-chart')).toBeOnTheScreen();
  });

  it('gives up after 15 seconds', async () => {
    const app = await openSearch();
    app.api.hangRoute(OBSERVATIONS_ROUTE);
    await fetchPastYear();
    await app.advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  it('loads the same dates on Retry after a server error', async () => {
    const { api } = await openSearch();
    api.failRoute(OBSERVATIONS_ROUTE);
    await fetchPastYear();
    api.restoreRoute(OBSERVATIONS_ROUTE);
    await pressControl('Retry');
    expect(screen.getByText('Observed 1 – 10 Jul 2023')).toBeOnTheScreen();
  });

  it('asks to connect when offline without a cache', async () => {
    const app = await openSearch();
    await app.setOffline(true);
    await fetchPastYear();
    expect(screen.getByText('Offline — connect to load data')).toBeOnTheScreen();
  });

  it('repeats a search offline from the cache, labelled with its fetch time', async () => {
    const app = await openSearch();
    await fetchPastYear();
    await app.setOffline(true);
    await pressControl('Fetch');
    expect(screen.getByText('Offline · cached at 26 Aug, 12:00')).toBeOnTheScreen();
    expect(screen.getByTestId('search-chart')).toBeOnTheScreen();
  });

  it('picks up a correction when the same search is fetched again', async () => {
    const { api } = await openSearch({ columns: { meanC: [10] } });
    await fetchRange('2026-07-01', '2026-07-01');
    api.setObservations(STATION_IDS.yokohama, '2026-07-01', { meanC: [12.5] });
    await pressControl('Fetch');
    expect(screen.getByTestId('search-summary')).toHaveTextContent(/^Mean12\.5/);
  });

  it('opens Plans when the server refuses the station', async () => {
    const { api } = await openSearchAt(STATION_IDS.osaka);
    api.failRoute(OBSERVATIONS_ROUTE, { status: 403, code: 'station_locked' });
    await fetchPastYear();
    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  it('repeats the search for a newly chosen station', async () => {
    const { api, store } = await openSearchAt(STATION_IDS.osaka);
    api.setObservations(STATION_IDS.sapporo, '2023-07-01', { meanC: Array(10).fill(3) });
    await fetchPastYear();
    act(() => store.dispatch(stationChosen(STATION_IDS.sapporo)));
    await waitForIdle();
    expect(screen.getByTestId('search-summary')).toHaveTextContent(/^Mean3\.0/);
  });

  it('offers Retry when the station list cannot be loaded', async () => {
    const { api } = await openSearch({ arrange: ({ api }) => api.failRoute('GET /stations') });
    api.restoreRoute('GET /stations');
    await pressControl('Retry');
    expect(screen.getByRole('button', { name: 'Fetch' })).toBeEnabled();
  });
});
