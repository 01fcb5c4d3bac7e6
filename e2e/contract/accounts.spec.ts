import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createFakeBilling } from '@/dev/fakes/billing';

import { TEST_PASSWORD } from '../support/device';
import { createEmail, createErrorMatcher, describeContract } from './client';

async function createReceipt(planId: 'prefecture' | 'all', userId: string) {
  const { purchase } = await createFakeBilling().buy(planId, userId);
  return { store: 'apple', receipt: purchase.receipt };
}

describeContract((test) => {
  test('sign-up returns the new profile', async ({ client }) => {
    const email = createEmail();
    expect(await client.signUp(email)).toEqual({
      userId: expect.any(String),
      email,
      createdAt: expect.any(String),
      lastStationId: null,
      language: 'ja',
      isEmailConfirmed: false,
    });
  });

  test('an e-mail in another case and with spaces is the same account', async ({ client }) => {
    const { email, userId } = await client.signUp();
    expect(await client.createPeer().signIn(` ${email.toUpperCase()} `)).toMatchObject({ userId });
  });

  test('a taken e-mail is refused', async ({ client }) => {
    const { email } = await client.signUp();
    const response = await client.send('POST', '/auth/signup', { email, password: TEST_PASSWORD });
    expect(response).toMatchObject(createErrorMatcher(409, 'email_taken'));
  });

  test('a password of 7 characters is refused by field', async ({ client }) => {
    const response = await client.send('POST', '/auth/signup', {
      email: createEmail(),
      password: '1234567',
    });
    expect(response).toMatchObject({
      status: 422,
      body: { code: 'validation_failed', fieldErrors: [{ field: 'password' }] },
    });
  });

  test('a wrong password is refused', async ({ client }) => {
    const { email } = await client.signUp();
    const response = await client.send('POST', '/auth/signin', {
      email,
      password: 'wrong-password',
    });
    expect(response).toMatchObject(createErrorMatcher(401, 'invalid_credentials'));
  });

  test('sign-out revokes the token', async ({ client }) => {
    await client.signUp();
    expect((await client.send('POST', '/auth/signout')).status).toBe(204);
    expect(await client.send('GET', '/account')).toMatchObject(
      createErrorMatcher(401, 'invalid_token'),
    );
  });

  test('a deleted account cannot sign in', async ({ client }) => {
    const { email } = await client.signUp();
    expect((await client.send('DELETE', '/account')).status).toBe(204);
    const response = await client
      .createPeer()
      .send('POST', '/auth/signin', { email, password: TEST_PASSWORD });
    expect(response).toMatchObject(createErrorMatcher(401, 'invalid_credentials'));
  });

  test('the last station follows the account', async ({ client }) => {
    const { email } = await client.signUp();
    await client.send('PATCH', '/account', { lastStationId: 'demo-ebina' });
    expect(await client.createPeer().signIn(email)).toMatchObject({ lastStationId: 'demo-ebina' });
  });

  test('a new account has no entitlement', async ({ client }) => {
    await client.signUp();
    expect(await client.send('GET', '/entitlement')).toMatchObject({ status: 200, body: null });
  });

  test('an entitlement past its end is expired', async ({ client }) => {
    await client.signIn('expired@example.com');
    expect((await client.send('GET', '/entitlement')).body).toMatchObject({ status: 'expired' });
  });

  test('a verified prefecture purchase opens the chosen prefecture', async ({ client }) => {
    const { userId } = await client.signUp();
    await client.send('PUT', '/prefecture-choice', { prefectureCode: 27 });
    const { body } = await client.send(
      'POST',
      '/purchases/verify',
      await createReceipt('prefecture', userId),
    );
    expect(body).toEqual({
      scope: 'prefecture',
      prefectureCodes: [27],
      status: 'active',
      expiresAt: expect.any(String),
      source: 'apple',
      subscription: { store: 'apple', scope: 'prefecture' },
    });
  });

  test("another account's receipt is refused", async ({ client }) => {
    const { userId } = await client.createPeer().signUp();
    await client.signUp();
    const response = await client.send(
      'POST',
      '/purchases/verify',
      await createReceipt('all', userId),
    );
    expect(response).toMatchObject(createErrorMatcher(409, 'purchase_owned_by_another_account'));
  });

  test('an unreadable receipt is refused', async ({ client }) => {
    await client.signUp();
    const response = await client.send('POST', '/purchases/verify', {
      store: 'apple',
      receipt: 'unreadable',
    });
    expect(response).toMatchObject(createErrorMatcher(422, 'invalid_receipt'));
  });

  test('usage events are accepted without an account', async ({ client }) => {
    const events = [{ id: randomUUID(), name: 'trial_started', at: new Date().toISOString() }];
    expect((await client.send('POST', '/events', { events })).status).toBe(204);
  });
});
