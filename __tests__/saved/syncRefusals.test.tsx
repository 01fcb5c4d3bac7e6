import { screen } from '@testing-library/react-native';

import { MAX_NAME_LENGTH } from '@/domain/savedSimulation';
import { updateSimulation } from '@/store/savedSimulations/editThunks';
import { simulationSyncRequested } from '@/store/savedSimulations/slice';

import { pressControl } from '../support/renderApp';
import {
  dispatchAndWait,
  EMAIL,
  getCard,
  listServerNames,
  listWrites,
  PATCH_ROUTE,
  PLOT_B,
  renameSimulation,
  renderAccount,
  renderOffline,
  renderTrial,
  saveNewSimulation,
  signIn,
} from './savedApp';

const INVALID_NAME = 'x'.repeat(MAX_NAME_LENGTH + 1);

describe('a change that the server refuses', () => {
  async function refuseSave() {
    const app = await renderAccount([PLOT_B]);
    app.api.failRoute('POST /simulations', { status: 409, code: 'simulation_limit_reached' });
    await saveNewSimulation('Plot A');
    return app;
  }

  test('stays on the phone with the reason', async () => {
    await refuseSave();
    expect(getCard()).toHaveTextContent(/Not sent yet/);
    expect(screen.getByText(/holds as many simulations as it can/)).toBeOnTheScreen();
  });

  test('does not hold up other simulations', async () => {
    const app = await refuseSave();
    await renameSimulation(app, 'East paddy', 'plot-b');
    expect(listServerNames(app)).toEqual(['East paddy']);
  });

  test('is accepted once the user has corrected the new simulation', async () => {
    const app = await renderTrial([{ name: INVALID_NAME }]);
    await signIn(app, EMAIL);
    await pressControl('Upload');
    await renameSimulation(app, 'East paddy');
    expect(listServerNames(app)).toEqual(['East paddy']);
  });

  test('is accepted once the user has corrected the edit', async () => {
    const app = await renderAccount();
    await dispatchAndWait(app, updateSimulation('plot-a', { name: INVALID_NAME, baseC: 10 }));
    await renameSimulation(app, 'East paddy');
    expect(app.api.listSimulations(EMAIL)).toMatchObject([{ name: 'East paddy', baseC: 10 }]);
  });

  test('keeps the edits of a save whose first response was lost', async () => {
    const app = await renderAccount([], {
      arrange: ({ api }) => api.loseResponses('POST /simulations'),
    });
    await saveNewSimulation('Plot A');
    app.api.failRoute('POST /simulations', { status: 400 });
    await renameSimulation(app, 'East paddy', app.api.listSimulations(EMAIL)[0].id);
    app.api.restoreRoute('POST /simulations');
    await dispatchAndWait(app, simulationSyncRequested());
    expect(listServerNames(app)).toEqual(['East paddy']);
  });

  test('with an unknown code does not hold up other simulations', async () => {
    const app = await renderAccount([PLOT_B]);
    app.api.failRoute('POST /simulations', { status: 400, code: 'unknown_code' });
    await saveNewSimulation('Plot A');
    await renameSimulation(app, 'East paddy', 'plot-b');
    expect(listServerNames(app)).toEqual(['East paddy']);
  });
});

test('a rate limit stops the run at the first change', async () => {
  const app = await renderOffline([{}, PLOT_B]);
  await renameSimulation(app, 'First');
  await renameSimulation(app, 'Second', 'plot-b');
  app.api.failRoute(PATCH_ROUTE, { status: 429, code: 'rate_limited' });
  await app.setOffline(false);
  expect(listWrites(app)).toHaveLength(1);
});
