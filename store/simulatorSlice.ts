import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { SimulationForm } from '@/domain/simulationForm';
import type { SimulationSettings } from '@/domain/simulationSettings';

import { sessionEnded } from './sessionSlice';
import { stationChosen } from './stationSlice';

export interface SimulatorDraft {
  /** Null stands for the default form, which follows today. */
  form: SimulationForm | null;
  /** Null follows the current station. */
  stationId: string | null;
  /** The saved simulation that Save updates; null saves a new one. */
  savedSimulationId: string | null;
}

export interface SimulatorState extends SimulatorDraft {
  /** The form as it was loaded from a saved simulation, before any typing. */
  loadedForm: SimulationForm | null;
  /** The settings that Results shows; null until the first run. */
  submittedSettings: SimulationSettings | null;
}

const initialState: SimulatorState = {
  form: null,
  stationId: null,
  savedSimulationId: null,
  loadedForm: null,
  submittedSettings: null,
};

const simulatorSlice = createSlice({
  name: 'simulator',
  initialState,
  reducers: {
    /** Keeps what was typed last, unless that was an edit of a saved simulation. */
    newSimulationStarted: (state) => ({
      ...initialState,
      form: state.savedSimulationId === null ? state.form : null,
    }),
    /** An edit that was left with Back resumes, unless its simulation has changed since. */
    draftLoaded(state, { payload: draft }: PayloadAction<SimulatorDraft>) {
      const isResumed =
        draft.savedSimulationId !== null &&
        draft.savedSimulationId === state.savedSimulationId &&
        shallowEqual(draft.form, state.loadedForm);
      const form = isResumed ? state.form : draft.form;
      return { ...initialState, ...draft, form, loadedForm: draft.form };
    },
    formChanged(state, action: PayloadAction<SimulationForm>) {
      state.form = action.payload;
    },
    /** Fixes the station, so that a plan that ends cannot move the result to the trial station. */
    simulationSubmitted(
      state,
      action: PayloadAction<{ settings: SimulationSettings; stationId: string | null }>,
    ) {
      state.submittedSettings = action.payload.settings;
      state.stationId = action.payload.stationId;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stationChosen, (state, { payload: stationId }) => {
        state.stationId = stationId;
      })
      .addCase(sessionEnded, () => initialState);
  },
});

export const { newSimulationStarted, draftLoaded, formChanged, simulationSubmitted } =
  simulatorSlice.actions;
export const simulatorReducer = simulatorSlice.reducer;
