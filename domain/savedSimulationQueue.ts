/** Changes that the server has not confirmed, and the list that results from applying them. */
import * as valibot from 'valibot';

import {
  changeableFieldsSchema,
  hasPatternFields,
  pickStoredResult,
  type SavedSimulation,
  savedSimulationSchema,
  type SimulationChanges,
} from './savedSimulation';
import { pickSimulationSettings } from './simulationSettings';

export const pendingChangeSchema = valibot.object({
  changeId: valibot.string(),
  type: valibot.picklist(['create', 'update', 'delete']),
  /** The record as the user saw it after the change. */
  simulation: savedSimulationSchema,
  /** Of an `update`, or of the updates that were merged into a `create`. */
  changedFields: valibot.partial(changeableFieldsSchema),
});

export type PendingChange = valibot.InferOutput<typeof pendingChangeSchema>;

export function getChangedFields(
  simulation: SavedSimulation,
  fields: SimulationChanges,
): SimulationChanges {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([key, value]) => simulation[key as keyof SimulationChanges] !== value,
    ),
  );
}

/**
 * An update with all of its settings. Edits on two phones can merge into a record that is not
 * valid, such as an end date before the start date; the later edit then replaces the other.
 */
export function getOverridingFields({
  simulation,
  changedFields,
}: PendingChange): SimulationChanges {
  return {
    ...pickSimulationSettings(simulation),
    ...pickStoredResult(simulation),
    ...changedFields,
  };
}

function applyUpdate(simulation: SavedSimulation, change: PendingChange): SavedSimulation {
  const mergedSimulation = { ...simulation, ...change.changedFields };
  return hasPatternFields(mergedSimulation)
    ? mergedSimulation
    : { ...simulation, ...getOverridingFields(change) };
}

/** An update of a record that is not in the list does not restore it. */
export function applyChanges(
  simulations: readonly SavedSimulation[],
  changes: readonly PendingChange[],
): SavedSimulation[] {
  const simulationById = new Map(simulations.map((simulation) => [simulation.id, simulation]));
  for (const change of changes) {
    const { id } = change.simulation;
    const simulation = simulationById.get(id);
    if (change.type === 'delete') simulationById.delete(id);
    if (change.type === 'create' && !simulation) simulationById.set(id, change.simulation);
    if (change.type !== 'delete' && simulation)
      simulationById.set(id, applyUpdate(simulation, change));
  }
  return [...simulationById.values()];
}

export function omitChanges(
  changes: readonly PendingChange[],
  simulationId: string,
): PendingChange[] {
  return changes.filter(({ simulation }) => simulation.id !== simulationId);
}

/** A deletion makes the earlier changes of its record unnecessary. */
export function enqueueChange(
  changes: readonly PendingChange[],
  change: PendingChange,
): PendingChange[] {
  return [
    ...(change.type === 'delete' ? omitChanges(changes, change.simulation.id) : changes),
    change,
  ];
}

/**
 * Replaces the creation and updates of one record by a single change. A correction can then reach
 * the server although the change before it is refused.
 */
export function mergeChanges(
  changes: readonly PendingChange[],
  simulationId: string,
): PendingChange[] {
  const ownChanges = changes.filter(({ simulation }) => simulation.id === simulationId);
  if (ownChanges.length === 0) return [...changes];
  const mergedChange = ownChanges.reduce((merged, { simulation, changedFields }) => ({
    ...merged,
    simulation,
    changedFields: { ...merged.changedFields, ...changedFields },
  }));
  return [mergedChange, ...omitChanges(changes, simulationId)];
}
