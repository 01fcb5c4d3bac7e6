import { expect } from '@playwright/test';

import { DEFAULT_OPTIONS } from '@/domain/simulationSettings';

import { createSimulationBody } from '../support/savedSimulations';
import { type Client, createErrorMatcher, describeContract } from './client';

async function signUpAndSave(client: Client, fields = {}) {
  const { userId } = await client.signUp();
  const draft = createSimulationBody(fields);
  const response = await client.send('POST', '/simulations', draft);
  return { userId, draft, response, path: `/simulations/${draft.id}` };
}

async function listSimulations(client: Client) {
  return (await client.send('GET', '/simulations')).body;
}

describeContract((test) => {
  test('the list needs an account', async ({ client }) => {
    expect(await client.send('GET', '/simulations')).toMatchObject(
      createErrorMatcher(401, 'invalid_token'),
    );
  });

  test('a save gets defaults for the optional settings', async ({ client }) => {
    const { userId, draft, response } = await signUpAndSave(client);
    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...DEFAULT_OPTIONS,
      ...draft,
      endDate: null,
      baseC: null,
      reminderDaysBefore: null,
      userId,
      updatedAt: expect.any(String),
    });
  });

  test('a repeated save changes nothing', async ({ client }) => {
    const { draft } = await signUpAndSave(client);
    expect((await client.send('POST', '/simulations', { ...draft, name: 'Other' })).status).toBe(
      200,
    );
    expect(await listSimulations(client)).toMatchObject([{ name: 'Plot A' }]);
  });

  test('a save on a locked station is accepted', async ({ client }) => {
    expect((await signUpAndSave(client, { stationId: 'demo-osaka' })).response.status).toBe(201);
  });

  test('a name of 40 emoji is accepted', async ({ client }) => {
    expect((await signUpAndSave(client, { name: '🌾'.repeat(40) })).response.status).toBe(201);
  });

  for (const [title, fields] of Object.entries({
    'a name of 41 characters': { name: 'x'.repeat(41) },
    'a name of only spaces': { name: '   ' },
    'a negative base': { baseC: -2 },
    'pattern 2 without a target': { targetCD: null },
  })) {
    test(`${title} is refused`, async ({ client }) => {
      const { response } = await signUpAndSave(client, fields);
      expect(response).toMatchObject(createErrorMatcher(422, 'validation_failed'));
    });
  }

  test('an update changes only the fields that it carries', async ({ client }) => {
    const { response, path } = await signUpAndSave(client, { baseC: 10, fieldOffsetC: -1.2 });
    const { body } = await client.send('PATCH', path, { name: 'Plot B', baseC: null });
    expect(body).toEqual({
      ...response.body,
      name: 'Plot B',
      baseC: null,
      updatedAt: expect.any(String),
    });
  });

  test('an update is validated after it is merged', async ({ client }) => {
    const { path } = await signUpAndSave(client);
    expect(await client.send('PATCH', path, { pattern: 3 })).toMatchObject(
      createErrorMatcher(422, 'validation_failed'),
    );
  });

  test('a deleted simulation leaves the list', async ({ client }) => {
    const { path } = await signUpAndSave(client);
    expect((await client.send('DELETE', path)).status).toBe(204);
    expect(await listSimulations(client)).toEqual([]);
  });

  test('a deleted id is gone for every method', async ({ client }) => {
    const { draft, path } = await signUpAndSave(client);
    await client.send('DELETE', path);
    expect([
      await client.send('POST', '/simulations', draft),
      await client.send('PATCH', path, { name: 'Plot B' }),
      await client.send('DELETE', path),
    ]).toMatchObject(Array(3).fill(createErrorMatcher(410, 'simulation_deleted')));
  });

  test('another account cannot change or delete it', async ({ client }) => {
    const { path } = await signUpAndSave(client);
    const otherClient = client.createPeer();
    await otherClient.signUp();
    expect([
      await otherClient.send('PATCH', path, { name: 'Other' }),
      await otherClient.send('DELETE', path),
    ]).toMatchObject(Array(2).fill(createErrorMatcher(404, 'simulation_not_found')));
  });

  test('another account that reuses the id gets a record of its own', async ({ client }) => {
    const { draft } = await signUpAndSave(client);
    const otherClient = client.createPeer();
    await signUpAndSave(otherClient, { id: draft.id, name: 'Other' });
    expect([await listSimulations(client), await listSimulations(otherClient)]).toMatchObject([
      [{ name: 'Plot A' }],
      [{ name: 'Other' }],
    ]);
  });
});
