import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TEST_EMAILS, TEST_PASSWORD } from '@/dev/fakeApi';
import { REQUEST_TIMEOUT_MS } from '@/services/api/baseQuery';

import { pressControl, renderApp, waitForIdle } from '../support/renderApp';
import {
  expectScreen,
  fillCredentials,
  fillField,
  openAccount,
  openSignIn,
  submitSignIn,
} from './actions';

describe('sign-in', () => {
  test('from Welcome leads to Home with the account’s plan', async () => {
    await openSignIn();

    await submitSignIn(TEST_EMAILS.all);

    expectScreen('Home');
    expect(screen.getByRole('button', { name: 'Plan: Paid' })).toBeOnTheScreen();
  });

  test('from Account leads to Home', async () => {
    await openAccount();
    await pressControl('Sign in / Sign up');

    await submitSignIn(TEST_EMAILS.all);

    expectScreen('Home');
  });

  test('from Plans returns to Plans', async () => {
    await renderApp();
    await pressControl('Plan: Trial');
    await pressControl('Sign in to buy');

    await submitSignIn(TEST_EMAILS.noPlan);

    expectScreen('Plans');
  });

  test('keeps the token in the token store', async () => {
    const { adapters, store } = await openSignIn();

    await submitSignIn(TEST_EMAILS.all);

    expect(await adapters.tokenStore.readToken()).toBe(store.getState().session.token);
  });

  test('fails with a report if the token cannot be stored', async () => {
    const { adapters } = await openSignIn();
    const keychainError = new Error('Keychain is locked');
    jest.spyOn(adapters.tokenStore, 'writeToken').mockRejectedValue(keychainError);

    await submitSignIn(TEST_EMAILS.all);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(keychainError);
  });

  test('with a wrong password shows the error on the same form', async () => {
    await openSignIn();

    await submitSignIn(TEST_EMAILS.all, 'wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent('The e-mail or password is incorrect');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAILS.all);
  });

  test('drops the server’s error once the user edits a field', async () => {
    await openSignIn();
    await submitSignIn(TEST_EMAILS.all, 'wrong password');

    fillField('Password', TEST_PASSWORD);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('with empty fields names both and sends nothing', async () => {
    const { api } = await openSignIn();

    await pressControl('Sign in');

    expect(screen.getByText('Enter your e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter a password')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/signin')).toEqual([]);
  });

  test('that is rate-limited says how long to wait', async () => {
    const { api } = await openSignIn();
    const headers = { 'Retry-After': '601' };
    api.failRoute('POST /auth/signin', { status: 429, code: 'rate_limited', headers });

    await submitSignIn(TEST_EMAILS.all);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 11 minutes/);
  });

  test('can be repeated with the same inputs after a timeout', async () => {
    const app = await openSignIn();
    app.api.hangRoute('POST /auth/signin');
    await submitSignIn(TEST_EMAILS.all);
    await app.advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    app.api.restoreRoute('POST /auth/signin');

    await pressControl('Sign in');

    expectScreen('Home');
  });

  test('is sent once when the return key is pressed twice', async () => {
    const { api } = await openSignIn();
    fillCredentials(TEST_EMAILS.all);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await waitForIdle();

    expect(api.getRequests('POST /auth/signin')).toHaveLength(1);
  });

  test('keeps the address but not the password after Back', async () => {
    await openSignIn();
    fillCredentials('grower@example.com');

    await pressControl('Back');
    await pressControl('Sign in / Sign up');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('grower@example.com');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });
});

describe('sign-up', () => {
  async function openSignUp() {
    const app = await openSignIn();
    await pressControl('Sign up', 'tab');
    return app;
  }

  test('creates the account in the app’s language and leads to Home', async () => {
    const { api } = await openSignUp();
    fillCredentials(' Grower＠Example.com ');

    await pressControl('Create account');

    expect(api.findAccount('grower@example.com').profile.language).toBe('en');
    expectScreen('Home');
  });

  test('shows no error while the password is being typed', async () => {
    await openSignUp();

    fillField('Password', 'short');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is disabled once a short password is left in its field', async () => {
    await openSignUp();
    fillField('Password', 'short');

    fireEvent(screen.getByLabelText('Password'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
    expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
  });

  test('with a registered address suggests signing in', async () => {
    await openSignUp();
    fillCredentials(TEST_EMAILS.all);

    await pressControl('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/already has an account/);
  });

  test('links to the terms in the app’s language', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSignUp();

    await pressControl('Terms of Use', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://api.example.com/legal/terms?lang=en');
  });
});

describe('password reset', () => {
  async function openPasswordReset() {
    const app = await openSignIn();
    fillField('E-mail', 'Grower@example.com');
    await pressControl('Forgot your password?');
    return app;
  }

  test('requests a link for the address typed on the sign-in form', async () => {
    const { api } = await openPasswordReset();

    await pressControl('Send reset link');

    expect(api.getRequests('POST /auth/password-reset').map(({ body }) => body)).toEqual([
      { email: 'grower@example.com', language: 'en' },
    ]);
    expect(screen.getByText(/If grower@example.com has an account/)).toBeOnTheScreen();
  });

  test('does not claim to have sent a link while offline', async () => {
    const app = await openPasswordReset();
    await app.setOffline(true);

    await pressControl('Send reset link');

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.queryByText('Check your inbox')).toBeNull();
  });
});
