import { createDefaultForm, parseSimulationForm } from '@/domain/simulationForm';
import { sessionEnded } from '@/store/sessionSlice';
import {
  draftLoaded,
  newSimulationStarted,
  simulationSubmitted,
  simulatorReducer,
} from '@/store/simulatorSlice';
import { stationChosen } from '@/store/stationSlice';

const TODAY = '2026-08-26';
const form = { ...createDefaultForm(TODAY), target: '875' };
const editState = simulatorReducer(
  undefined,
  draftLoaded({ form, stationId: 'tokyo', savedSimulationId: 'plot-a' }),
);

test('running an edit keeps its saved simulation', () => {
  const { settings } = parseSimulationForm(form, TODAY);
  const state = simulatorReducer(editState, simulationSubmitted({ settings, stationId: 'tokyo' }));
  expect(state.savedSimulationId).toBe('plot-a');
});

test('choosing a station during an edit moves the simulation to it', () => {
  expect(simulatorReducer(editState, stationChosen('osaka'))).toMatchObject({
    stationId: 'osaka',
    savedSimulationId: 'plot-a',
  });
});

test('a new simulation inherits nothing from an abandoned edit', () => {
  expect(simulatorReducer(editState, newSimulationStarted())).toMatchObject({
    form: null,
    stationId: null,
    savedSimulationId: null,
  });
});

test('the draft ends with the session', () => {
  expect(
    simulatorReducer(editState, sessionEnded({ reason: 'signedOut', userId: 'user' })).form,
  ).toBeNull();
});

test('an abandoned edit is dropped when its simulation has changed since', () => {
  const draft = { form, stationId: 'tokyo', savedSimulationId: 'plot-a' };
  const changedForm = { ...form, startDate: '2026-05-01' };
  const state = simulatorReducer(
    simulatorReducer(undefined, draftLoaded(draft)),
    draftLoaded({ ...draft, form: changedForm }),
  );
  expect(state.form).toEqual(changedForm);
});
