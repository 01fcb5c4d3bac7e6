import {
  createDefaultForm,
  type ParsedSimulationForm,
  parseSimulationForm,
  type SimulationForm,
} from '@/domain/simulationForm';
import { formChanged } from '@/store/simulatorSlice';

import { useAppDispatch, useAppSelector } from './useRedux';
import { useToday } from './useToday';

export interface SimulationFormState extends ParsedSimulationForm {
  form: SimulationForm;
  updateForm: (changes: Partial<SimulationForm>) => void;
}

/** The setup form lives in the store, so it survives errors and Back. */
export function useSimulationForm(): SimulationFormState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const form = useAppSelector((state) => state.simulator.form) ?? createDefaultForm(today);
  return {
    ...parseSimulationForm(form, today),
    form,
    updateForm: (changes) => dispatch(formChanged({ ...form, ...changes })),
  };
}
