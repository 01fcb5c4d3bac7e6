import { act, screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';

import { createSimulation } from '../saved/fixtures';
import { renderApp, waitForIdle } from '../support/renderApp';
import { createFakeSockets } from './fakeSockets';

async function renderConnectedApp(email) {
  const server = createFakeSockets();
  const app = await renderApp({ email, adapters: { createWebSocket: server.createWebSocket } });
  server.acceptConnection();

  async function announceUpdate(type) {
    act(() => server.sendMessage(type));
    await waitForIdle();
  }
  return { ...app, server, announceUpdate };
}

test('shows corrected observations when they are announced', async () => {
  const { api, announceUpdate } = await renderConnectedApp();
  api.setObservations(STATION_IDS.yokohama, '2026-08-25', { meanC: [41.7] });

  await announceUpdate('observations');

  expect(screen.getByText(/41\.7/)).toBeOnTheScreen();
});

test('shows a withdrawn plan when it is announced', async () => {
  const { api, announceUpdate } = await renderConnectedApp(TEST_EMAILS.all);
  api.setEntitlement(TEST_EMAILS.all, null);

  await announceUpdate('entitlement');

  expect(screen.getByRole('button', { name: 'Plan: Trial' })).toBeOnTheScreen();
});

test('shows a simulation from another phone when it is announced', async () => {
  const { api, announceUpdate } = await renderConnectedApp(TEST_EMAILS.all);
  api.createSimulation(TEST_EMAILS.all, createSimulation({ name: 'Plot B' }));

  await announceUpdate('simulations');

  expect(screen.getByText('Plot B')).toBeOnTheScreen();
});

test('returns to Welcome when the server rejects the token', async () => {
  const { api, server } = await renderConnectedApp(TEST_EMAILS.all);
  api.revokeSessions(TEST_EMAILS.all);

  act(() => server.dropConnection(4401));
  await waitForIdle();

  expect(screen.getByRole('button', { name: 'Try without an account' })).toBeOnTheScreen();
});

test('closes the socket in the background', async () => {
  const { server, setAppState } = await renderConnectedApp();

  await setAppState('background');

  expect(server.sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
});

test('opens a new socket on returning to the foreground', async () => {
  const { server, setAppState } = await renderConnectedApp();

  await setAppState('background');
  await setAppState('active');

  expect(server.sockets).toHaveLength(2);
});
