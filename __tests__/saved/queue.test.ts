import fastCheck from 'fast-check';

import { applyChanges, enqueueChange, getChangedFields } from '@/domain/savedSimulationQueue';

import { createChange, createSimulation } from './fixtures';

test('getChangedFields keeps only the values that differ', () => {
  expect(getChangedFields(createSimulation(), { name: 'Plot A', baseC: 0 })).toEqual({ baseC: 0 });
});

test('an update keeps the fields that another phone changed', () => {
  const [simulation] = applyChanges(
    [createSimulation({ targetCD: 900 })],
    [createChange('update', {}, { name: 'B' })],
  );
  expect(simulation).toMatchObject({ name: 'B', targetCD: 900 });
});

test('an update does not restore a deleted simulation', () => {
  expect(applyChanges([], [createChange('update', {}, { name: 'B' })])).toEqual([]);
});

test('a create that the server already holds adds no second record', () => {
  expect(applyChanges([createSimulation()], [createChange('create')])).toHaveLength(1);
});

test('an update that would merge into a reversed period replaces the settings', () => {
  const period = { pattern: 1, targetCD: null, startDate: '2026-08-01', endDate: '2026-08-31' };
  const [simulation] = applyChanges(
    [createSimulation({ ...period, endDate: '2026-08-10' })],
    [createChange('update', period, { startDate: '2026-08-20' })],
  );
  expect(simulation).toMatchObject({ startDate: '2026-08-20', endDate: '2026-08-31' });
});

test('dropping the changes before a deletion never alters the resulting list', () => {
  const changeArbitrary = fastCheck
    .tuple(
      fastCheck.constantFrom('create', 'update', 'delete'),
      fastCheck.constantFrom('first', 'second', 'third'),
      fastCheck.string({ minLength: 1 }),
    )
    .map(([type, id, name]) => createChange(type, { id }, type === 'update' ? { name } : {}));
  const simulations = [createSimulation({ id: 'first' })];

  fastCheck.assert(
    fastCheck.property(fastCheck.array(changeArbitrary), (changes) => {
      expect(applyChanges(simulations, changes.reduce(enqueueChange, []))).toEqual(
        applyChanges(simulations, changes),
      );
    }),
    { seed: 1 },
  );
});
