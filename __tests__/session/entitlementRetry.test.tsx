import { screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { FIRST_RETRY_DELAY_MS } from '@/hooks/useRetry';
import { chooseStation } from '@/store/sessionThunks';

import { renderApp } from '../support/renderApp';

const EMAIL = TEST_EMAILS.all;
const ROUTE = 'GET /entitlement';

describe('when the entitlement request fails after sign-in', () => {
  function signInDuringOutage() {
    return renderApp({ email: EMAIL, arrange: ({ api }) => api.failRoute(ROUTE) });
  }

  test('the plan appears once the server answers', async () => {
    const app = await signInDuringOutage();
    app.api.restoreRoute(ROUTE);
    await app.advanceTime(FIRST_RETRY_DELAY_MS);
    expect(screen.getByRole('button', { name: 'Plan: Paid' })).toBeOnTheScreen();
  });

  test('the delay between retries doubles', async () => {
    const app = await signInDuringOutage();
    app.api.clearRequests();
    for (let step = 0; step < 7; step += 1) await app.advanceTime(FIRST_RETRY_DELAY_MS);
    expect(app.api.getRequests(ROUTE)).toHaveLength(3);
  });

  test('nothing is retried in the background', async () => {
    const app = await signInDuringOutage();
    await app.setAppState('background');
    app.api.clearRequests();
    await app.advanceTime(FIRST_RETRY_DELAY_MS);
    expect(app.api.getRequests(ROUTE)).toEqual([]);
  });
});

describe('when the server does not confirm a renewal at expiresAt', () => {
  async function expireDuringOutage() {
    const app = await renderApp({
      email: EMAIL,
      arrange: ({ api }) => api.setEntitlement(EMAIL, { expiresAt: '2026-08-26T03:00:10Z' }),
      arrangeStore: (store) => store.dispatch(chooseStation(STATION_IDS.osaka)),
    });
    app.api.setEntitlement(EMAIL, { expiresAt: '2027-08-26T03:00:10Z' });
    app.api.failRoute(ROUTE);
    await app.advanceTime(10_000);
    return app;
  }

  test('the station is the trial station', async () => {
    await expireDuringOutage();
    expect(screen.getByRole('button', { name: /^Station: Yokohama/ })).toBeOnTheScreen();
  });

  test('a later confirmation restores the station', async () => {
    const app = await expireDuringOutage();
    app.api.restoreRoute(ROUTE);
    await app.advanceTime(FIRST_RETRY_DELAY_MS);
    expect(screen.getByRole('button', { name: /^Station: Osaka/ })).toBeOnTheScreen();
  });
});
