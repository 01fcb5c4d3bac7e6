import { TEST_EMAILS } from '@/dev/fakeApi';

import { renderApp } from '../support/renderApp';

test('today is the date in Japan', async () => {
  const { store } = await renderApp({ now: '2026-03-31T15:30:00Z' });
  expect(store.getState().device.today).toBe('2026-04-01');
});

test('today rolls over at midnight in Japan while the app is open', async () => {
  const app = await renderApp({ now: '2026-08-26T14:59:50Z' });
  await app.advanceTime(10_000);
  expect(app.store.getState().device.today).toBe('2026-08-27');
});

test("resuming the next morning loads the new day's observations", async () => {
  const app = await renderApp();
  await app.setAppState('background');
  jest.setSystemTime(new Date('2026-08-26T21:00:00Z'));
  await app.setAppState('active');
  expect(app.api.getRequests('GET /observations').at(-1).query.to).toBe('2026-08-26');
});

test('a plan expires at expiresAt while the app is open and offline', async () => {
  const app = await renderApp({
    email: TEST_EMAILS.all,
    arrange: ({ api }) =>
      api.setEntitlement(TEST_EMAILS.all, { scope: 'all', expiresAt: '2026-08-26T03:00:10Z' }),
  });
  await app.setOffline(true);
  await app.advanceTime(10_000);
  expect(app.store.getState().session.entitlement.status).toBe('expired');
});
