import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { updateSimulation } from '@/store/savedSimulations/editThunks';
import { trialSimulationChanged } from '@/store/savedSimulations/slice';
import { endSession, startSession } from '@/store/sessionThunks';

import { pressControl, renderApp, waitForIdle } from '../support/renderApp';
import { createChange, createSimulation, setConstantWeather } from './fixtures';

export const EMAIL = TEST_EMAILS.all;
export const PATCH_ROUTE = 'PATCH /simulations/{id}';
export const PLOT_B = { id: 'plot-b', name: 'Plot B' };

/** Home of a signed-in account that holds `simulations`, with constant weather. */
export function renderAccount(simulations = [{}], { arrange, email = EMAIL, ...options } = {}) {
  return renderApp({
    email,
    arrange(device) {
      setConstantWeather(device.api);
      setConstantWeather(device.api, STATION_IDS.ebina);
      simulations.forEach((fields) => device.api.createSimulation(email, createSimulation(fields)));
      arrange?.(device);
    },
    ...options,
  });
}

export async function renderOffline(simulations) {
  const app = await renderAccount(simulations);
  await app.setOffline(true);
  return app;
}

/** Home of a trial visitor whose phone holds `simulations`. */
export function renderTrial(simulations = [{}]) {
  return renderApp({
    arrange: ({ api }) => setConstantWeather(api),
    arrangeStore(store) {
      simulations.forEach((fields) =>
        store.dispatch(trialSimulationChanged(createChange('create', fields))),
      );
    },
  });
}

export async function dispatchAndWait(app, action) {
  await act(async () => void app.store.dispatch(action));
  await waitForIdle();
}

export function signIn(app, email) {
  return dispatchAndWait(app, startSession(app.api.createSession(email)));
}

export function signOut(app) {
  return dispatchAndWait(app, endSession('signedOut'));
}

export function getCard(name = 'Plot A') {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

export function listCardNames() {
  return screen
    .queryAllByTestId('saved-simulation')
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

export function openDetail(name = 'Plot A') {
  return pressControl(new RegExp(`^${name},`));
}

async function pressInSheet(name) {
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  fireEvent.press(within(sheet).getByRole('button', { name }));
  await waitForIdle();
}

export async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressInSheet('Save');
}

export async function renameFromHome(name, newName) {
  await openDetail(name);
  await pressControl('Rename');
  await submitName(newName);
  await pressControl('Back');
}

export async function deleteFromHome(name = 'Plot A') {
  await openDetail(name);
  await pressControl('Delete');
  await pressInSheet('Delete');
}

export async function runNewSimulation() {
  await pressControl('Accumulation simulator');
  await pressControl(/^When a target is reached/, 'radio');
  fireEvent.changeText(screen.getByLabelText(/^Target/), '1000');
  await pressControl('Run');
}

export async function saveNewSimulation(name) {
  await runNewSimulation();
  await pressControl('Save');
  await submitName(name);
}

export function listWrites(app) {
  return app.api
    .getRequests()
    .filter(({ route }) => /^(POST|PATCH|DELETE) \/simulations/.test(route));
}

export function listServerNames(app) {
  return app.api.listSimulations(EMAIL).map(({ name }) => name);
}

export function renameSimulation(app, name, id = 'plot-a') {
  return dispatchAndWait(app, updateSimulation(id, { name }));
}
