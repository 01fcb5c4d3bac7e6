import * as valibot from 'valibot';

import { savedSimulationSchema } from '@/domain/savedSimulation';
import { DEFAULT_OPTIONS } from '@/domain/simulationSettings';
import type { Simulation } from '@/services/api/generated';

import type { AccountStore, FakeAccount } from './accountStore';
import { HttpError, parseInput, type Routes } from './http';

const DEFAULT_FIELDS = {
  ...DEFAULT_OPTIONS,
  startDate: null,
  endDate: null,
  targetCD: null,
  baseC: null,
  resultEnd: null,
  reminderDaysBefore: null,
};

function assertNotDeleted(account: FakeAccount, id: string): void {
  if (account.deletedSimulationIds.has(id)) throw new HttpError(410, 'simulation_deleted');
}

function getSimulation(account: FakeAccount, id: string | null): Simulation {
  assertNotDeleted(account, id ?? '');
  const simulation = account.simulationById.get(id ?? '');
  if (!simulation) throw new HttpError(404, 'simulation_not_found');
  return simulation;
}

export function createSimulationRoutes(accounts: AccountStore): Routes {
  function mergeFields(account: FakeAccount, baseFields: object, body: unknown): Simulation {
    const fields = { ...baseFields, ...parseInput(valibot.looseObject({}), body) };
    const simulation = parseInput(savedSimulationSchema, {
      ...fields,
      updatedAt: accounts.getTimestamp(),
    });
    return { ...simulation, userId: account.profile.userId };
  }

  return {
    'GET /simulations': ({ token }) => ({
      body: [...accounts.authenticate(token).simulationById.values()].reverse(),
    }),

    'POST /simulations': ({ token, body }) => {
      const account = accounts.authenticate(token);
      const simulation = mergeFields(
        account,
        { ...DEFAULT_FIELDS, createdAt: accounts.getTimestamp() },
        body,
      );
      assertNotDeleted(account, simulation.id);
      const existingSimulation = account.simulationById.get(simulation.id);
      if (existingSimulation) return { body: existingSimulation };
      account.simulationById.set(simulation.id, simulation);
      return { status: 201, body: simulation };
    },

    'PATCH /simulations/{id}': ({ token, id, body }) => {
      const account = accounts.authenticate(token);
      const simulation = mergeFields(account, getSimulation(account, id), body);
      account.simulationById.set(simulation.id, simulation);
      return { body: simulation };
    },

    'DELETE /simulations/{id}': ({ token, id }) => {
      const account = accounts.authenticate(token);
      const simulation = getSimulation(account, id);
      account.simulationById.delete(simulation.id);
      account.deletedSimulationIds.add(simulation.id);
      return {};
    },
  };
}
