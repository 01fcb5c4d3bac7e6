import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import { createAppStore } from '@/store/createAppStore';
import { trialStarted } from '@/store/sessionSlice';
import { startSession } from '@/store/sessionThunks';
import { languageChanged } from '@/store/settingsSlice';

import { waitForIdle } from './waitForIdle';
import { createTestDevice, flushPendingWork } from './testDevice';

export { waitForIdle };

/** Presses a control by its accessible name, and waits for what that starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
}

/** Opens the date field whose name starts with `label`, and confirms `date`. */
export async function pickDate(label, date) {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${label}`) }));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await waitForIdle();
}

function captureListeners(addListener, createSubscription, onAdd = (_listener) => undefined) {
  const listeners = new Set();
  addListener.mockImplementation((...parameters) => {
    const listener = parameters.at(-1);
    listeners.add(listener);
    onAdd(listener);
    return createSubscription(() => listeners.delete(listener));
  });
  return async (event) => {
    act(() => listeners.forEach((listener) => listener(event)));
    await waitForIdle();
  };
}

/**
 * Runs the whole app on the fake API, in English.
 *
 * - `start`: 'home' (a trial visitor) or 'welcome' (a fresh install).
 * - `email`: signs this account in first.
 * - `now`: an ISO timestamp; the default is DEFAULT_NOW.
 * - `arrange({ api, adapters })` runs before the launch, `arrangeStore(store)` before the render.
 */
export async function renderApp({
  start = 'home',
  email,
  language,
  now,
  adapters: adapterOverrides,
  arrange,
  arrangeStore,
} = {}) {
  if (now) jest.setSystemTime(new Date(now));
  const { api, adapters } = createTestDevice(adapterOverrides);
  let isConnected = true;
  const emitConnection = captureListeners(
    NetInfo.addEventListener,
    (remove) => remove,
    (listener) => listener({ isConnected }),
  );
  const emitAppState = captureListeners(jest.spyOn(AppState, 'addEventListener'), (remove) => ({
    remove,
  }));

  const app = {
    api,
    adapters,
    store: null,
    setAppState: emitAppState,
    async setOffline(isOffline) {
      isConnected = !isOffline;
      api.setOffline(isOffline);
      await emitConnection({ isConnected });
    },
    /** Lets time pass with the app open. */
    async advanceTime(durationMs) {
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
      await waitForIdle();
    },
    /** A cold start with what the phone has stored. `whileClosed` runs in between. */
    async restart({ now: restartTime, whileClosed } = {}) {
      screen.unmount();
      await flushPendingWork();
      if (restartTime) jest.setSystemTime(new Date(restartTime));
      await whileClosed?.();
      app.store = await createAppStore(adapters);
      await renderRoot();
    },
  };

  async function renderRoot() {
    render(<AppRoot adapters={adapters} store={app.store} />);
    await waitForIdle();
  }

  await arrange?.({ api, adapters });
  app.store = await createAppStore(adapters);
  if (language) app.store.dispatch(languageChanged(language));
  if (email) await app.store.dispatch(startSession(api.createSession(email)));
  else if (start === 'home') app.store.dispatch(trialStarted());
  await arrangeStore?.(app.store);
  await renderRoot();
  return app;
}
