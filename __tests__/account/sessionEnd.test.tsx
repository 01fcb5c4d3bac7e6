import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { SIGN_OUT_TIMEOUT_MS, signOut as signOutThunk } from '@/store/accountThunks';
import { updateSimulation } from '@/store/savedSimulations/editThunks';
import { chooseStation } from '@/store/sessionThunks';

import { createSimulation } from '../saved/fixtures';
import { dispatchAndWait } from '../saved/savedApp';
import { pressControl, renderApp } from '../support/renderApp';
import { expectWelcome, openAccount, signOut, submitSignIn } from './actions';

const email = TEST_EMAILS.all;

/** The account has a simulation in Osaka, which is also its current station. */
function renderAccountWithData() {
  return renderApp({
    email,
    arrange: ({ api }) =>
      api.createSimulation(
        email,
        createSimulation({ id: randomUUID(), name: 'Private plot', stationId: STATION_IDS.osaka }),
      ),
    arrangeStore: (store) => store.dispatch(chooseStation(STATION_IDS.osaka)),
  });
}

async function endSessionBySignOut() {
  await pressControl('Account');
  await signOut();
}

async function endSessionByRevocation({ api }) {
  api.revokeSessions(email);
  await pressControl('Account');
}

describe('sign-out', () => {
  test('revokes the token and returns to Welcome', async () => {
    const { api, adapters } = await openAccount({ email });

    await signOut();

    expect(api.getRequests('POST /auth/signout')).toMatchObject([{ status: 204 }]);
    expect(await adapters.tokenStore.readToken()).toBeNull();
    expectWelcome();
  });

  test('works offline', async () => {
    const app = await openAccount({ email });
    await app.setOffline(true);

    await signOut();

    expectWelcome();
  });

  test('does not wait long for a server that does not answer', async () => {
    const app = await openAccount({ email });
    app.api.hangRoute('POST /auth/signout');
    await signOut();

    await app.advanceTime(SIGN_OUT_TIMEOUT_MS);

    expectWelcome();
  });

  test('warns about unsent changes', async () => {
    const app = await renderAccountWithData();
    await app.setOffline(true);
    const [{ id }] = app.api.listSimulations(email);
    act(() => app.store.dispatch(updateSimulation(id, { name: 'Renamed' })));
    await pressControl('Account');

    await pressControl('Sign out');

    expect(screen.getByText(/1 simulation has changes that are not sent yet/)).toBeOnTheScreen();
  });

  test('discards unsent changes also when the token was already revoked', async () => {
    const app = await renderAccountWithData();
    const [{ id }] = app.api.listSimulations(email);
    await pressControl('Account');
    app.api.failRoute('PATCH /simulations/{id}');
    await dispatchAndWait(app, updateSimulation(id, { name: 'Renamed' }));
    app.api.revokeSessions(email);

    await dispatchAndWait(app, signOutThunk());

    expect(app.store.getState().savedSimulations.queueByUserId).toEqual({});
  });

  test('leaves no trace of the account in the phone’s storage', async () => {
    await renderAccountWithData();

    await endSessionBySignOut();

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toMatch(/all@example\.com|Private plot/);
  });
});

test('a 401 returns to Welcome and asks to sign in again', async () => {
  const app = await renderApp({ email });

  await endSessionByRevocation(app);

  expectWelcome();
  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
});

test.each([
  ['sign-out', endSessionBySignOut],
  ['a 401', endSessionByRevocation],
])('after %s, the next account sees nothing of the previous one', async (_title, endSession) => {
  const app = await renderAccountWithData();
  expect(screen.getByText('Private plot')).toBeOnTheScreen();
  await endSession(app);
  await pressControl('Sign in / Sign up');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');

  await submitSignIn(TEST_EMAILS.noPlan);

  expect(screen.getByText('No saved simulations yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan: Trial' })).toBeOnTheScreen();
  expect(screen.queryByText(/Private plot|Osaka/, { includeHiddenElements: true })).toBeNull();
});
