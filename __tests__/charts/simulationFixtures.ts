import { runSimulation } from '@/domain/simulation';

import { createNormals, createObservations } from './fixtures';

const DEFAULT_INPUT = {
  pattern: 1,
  startDate: '2026-08-10',
  endDate: '2026-08-20',
  targetCD: null,
  baseC: null,
  referenceToday: '2026-08-15',
  baseMethod: 'threshold',
  upperCutoffC: null,
  fieldOffsetC: 0,
  forecastOffsetC: 0,
};

/** 10 to 20 August with the reference date on the 15th: five days of 20 °C, then normals of 10 °C. */
export function createRun(inputFields = {}, columns = {}) {
  const input = { ...DEFAULT_INPUT, ...inputFields };
  const observations = createObservations('2026-08-10', {
    meanC: [20, 20, 20, 20, 20],
    precipMm: [0, 5, 0, 10, 0],
    sunshineH: [8, 8, 8, 8, 8],
    ...columns,
  });
  return { input, result: runSimulation(input, { observations, normals: createNormals() }) };
}

export function createTargetRun(targetCD, inputFields = {}) {
  return createRun({ pattern: 2, endDate: null, targetCD, ...inputFields });
}
