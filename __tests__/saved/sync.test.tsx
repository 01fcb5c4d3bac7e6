import { screen } from '@testing-library/react-native';

import { TEST_EMAILS } from '@/dev/fakeApi';
import { deleteSimulation, updateSimulation } from '@/store/savedSimulations/editThunks';
import { selectUnsentChangeCount } from '@/store/savedSimulations/selectors';
import { simulationSyncRequested } from '@/store/savedSimulations/slice';
import { trialStarted } from '@/store/sessionSlice';

import { pressControl, waitForIdle } from '../support/renderApp';
import {
  dispatchAndWait,
  EMAIL,
  getCard,
  listCardNames,
  listServerNames,
  listWrites,
  openDetail,
  PATCH_ROUTE,
  PLOT_B,
  renameFromHome,
  renameSimulation,
  renderAccount,
  renderOffline,
  renderTrial,
  saveNewSimulation,
  signIn,
  signOut,
} from './savedApp';

describe('changes made offline', () => {
  test('show at once, marked as unsent', async () => {
    await renderOffline();
    await renameFromHome('Plot A', 'East paddy');
    expect(getCard('East paddy')).toHaveTextContent(/Not sent yet/);
  });

  test('are sent once and in order on reconnection', async () => {
    const app = await renderOffline([{}, PLOT_B]);
    await renameSimulation(app, 'First');
    await dispatchAndWait(app, deleteSimulation('plot-b'));
    await renameSimulation(app, 'Second');
    await app.setOffline(false);
    await app.restart();
    expect(listWrites(app)).toMatchObject([
      { route: PATCH_ROUTE, body: { name: 'First' } },
      { route: 'DELETE /simulations/{id}', id: 'plot-b' },
      { route: PATCH_ROUTE, body: { name: 'Second' } },
    ]);
  });

  test('survive a cold start', async () => {
    const app = await renderOffline();
    await saveNewSimulation('Plot B');
    await app.restart();
    await app.setOffline(false);
    expect(listServerNames(app)).toEqual(['Plot A', 'Plot B']);
  });
});

test('a rename sends only the name', async () => {
  const app = await renderAccount();
  await renameSimulation(app, 'East paddy');
  expect(listWrites(app).map(({ body }) => body)).toEqual([{ name: 'East paddy' }]);
});

test('a save whose response was lost is stored once', async () => {
  const app = await renderAccount([], {
    arrange: ({ api }) => api.loseResponses('POST /simulations'),
  });
  await saveNewSimulation('Plot A');
  app.api.restoreRoute('POST /simulations');
  await app.advanceTime(5000);
  expect([listServerNames(app), selectUnsentChangeCount(app.store.getState())]).toEqual([
    ['Plot A'],
    0,
  ]);
});

test('a change is sent again after a server error', async () => {
  const app = await renderAccount([{}], { arrange: ({ api }) => api.failRoute(PATCH_ROUTE) });
  await renameSimulation(app, 'East paddy');
  app.api.restoreRoute(PATCH_ROUTE);
  await app.advanceTime(5000);
  expect(listServerNames(app)).toEqual(['East paddy']);
});

test('a list that was requested before a rename does not undo it', async () => {
  const app = await renderAccount();
  app.api.hangRoute('GET /simulations');
  await dispatchAndWait(app, simulationSyncRequested());
  await renameSimulation(app, 'East paddy');
  app.api.failRoute(PATCH_ROUTE);
  app.api.restoreRoute('GET /simulations');
  await waitForIdle();
  expect(listCardNames()).toEqual(['East paddy']);
});

describe('with another phone', () => {
  test('its rename appears on return to the app', async () => {
    const app = await renderAccount();
    await app.setAppState('background');
    app.api.updateSimulation(EMAIL, 'plot-a', { name: 'Renamed there' });
    await app.setAppState('active');
    expect(listCardNames()).toEqual(['Renamed there']);
  });

  test('its deletion wins over a rename made here', async () => {
    const app = await renderOffline();
    await renameSimulation(app, 'East paddy');
    app.api.deleteSimulation(EMAIL, 'plot-a');
    await app.setOffline(false);
    expect([listCardNames(), selectUnsentChangeCount(app.store.getState())]).toEqual([[], 0]);
  });

  test('its deletion is explained on an open detail screen', async () => {
    const app = await renderAccount();
    await openDetail();
    app.api.deleteSimulation(EMAIL, 'plot-a');
    await dispatchAndWait(app, simulationSyncRequested());
    expect(screen.getByText('This simulation has been deleted')).toBeOnTheScreen();
  });

  test('an edit that conflicts with its edit replaces it', async () => {
    const app = await renderOffline([{ pattern: 1, targetCD: null, endDate: '2026-08-31' }]);
    await dispatchAndWait(app, updateSimulation('plot-a', { startDate: '2026-08-20' }));
    app.api.updateSimulation(EMAIL, 'plot-a', { endDate: '2026-08-10' });
    await app.setOffline(false);
    expect(app.api.listSimulations(EMAIL)).toMatchObject([
      { startDate: '2026-08-20', endDate: '2026-08-31' },
    ]);
  });
});

describe('after a 401', () => {
  async function revokeWithUnsentRename() {
    const app = await renderOffline();
    await renameSimulation(app, 'East paddy');
    app.api.revokeSessions(EMAIL);
    await app.setOffline(false);
    return app;
  }

  test('unsent changes are sent when the same account signs in', async () => {
    const app = await revokeWithUnsentRename();
    await app.restart();
    await signIn(app, EMAIL);
    expect(listServerNames(app)).toEqual(['East paddy']);
  });

  test('another account neither sees nor sends them', async () => {
    const app = await revokeWithUnsentRename();
    app.api.clearRequests();
    await signIn(app, TEST_EMAILS.tokyo);
    expect([listCardNames(), listWrites(app)]).toEqual([[], []]);
  });
});

describe('after sign-out', () => {
  test("a trial visitor sees none of the account's simulations", async () => {
    const app = await renderAccount();
    await signOut(app);
    await dispatchAndWait(app, trialStarted());
    expect(screen.getByText('No saved simulations yet')).toBeOnTheScreen();
  });

  test('no simulation, result or unsent change of the account stays on the phone', async () => {
    const app = await renderOffline();
    await renameSimulation(app, 'East paddy');
    await signOut(app);
    await app.restart();
    expect(JSON.stringify(app.store.getState())).not.toContain('plot-a');
  });

  test('a save that is confirmed late is not shown to the next account', async () => {
    const app = await renderAccount([], {
      arrange: ({ api }) => api.hangRoute('POST /simulations'),
    });
    await saveNewSimulation('Plot A');
    await signOut(app);
    await signIn(app, TEST_EMAILS.tokyo);
    app.api.restoreRoute('POST /simulations');
    await waitForIdle();
    expect(screen.getByText('No saved simulations yet')).toBeOnTheScreen();
  });

  test('a list that arrives late is not shown to the next account', async () => {
    const app = await renderAccount([{}], {
      arrange: ({ api }) => api.hangRoute('GET /simulations'),
    });
    await signOut(app);
    await signIn(app, TEST_EMAILS.tokyo);
    app.api.restoreRoute('GET /simulations');
    await waitForIdle();
    expect(screen.getByText('No saved simulations yet')).toBeOnTheScreen();
  });
});

describe('trial simulations', () => {
  async function signInAfterTrial(fields = {}) {
    const app = await renderTrial([fields]);
    await signIn(app, EMAIL);
    return app;
  }

  test('are not uploaded without consent', async () => {
    expect(listWrites(await signInAfterTrial())).toEqual([]);
  });

  test('are uploaded with their settings', async () => {
    const fields = { baseC: 10, baseMethod: 'subtract', createdAt: '2026-08-01T00:00:00.000Z' };
    const app = await signInAfterTrial(fields);
    await pressControl('Upload');
    expect(app.api.listSimulations(EMAIL)).toMatchObject([fields]);
  });

  test('leave the trial once they are uploaded', async () => {
    const app = await signInAfterTrial();
    await pressControl('Upload');
    await signOut(app);
    await dispatchAndWait(app, trialStarted());
    expect(listCardNames()).toEqual([]);
  });

  test('stay on the phone when the offer is declined', async () => {
    const app = await signInAfterTrial();
    await pressControl('Keep here');
    await app.restart();
    expect(getCard()).toHaveTextContent(/This phone only/);
    expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
  });

  test('can be uploaded later from the detail screen', async () => {
    const app = await signInAfterTrial();
    await pressControl('Keep here');
    await openDetail();
    await pressControl('Upload to your account');
    expect(listServerNames(app)).toEqual(['Plot A']);
  });
});
