import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TEST_EMAILS } from '@/dev/fakeApi';

import { pressControl } from '../support/renderApp';
import { expectScreen, expectWelcome, fillField, openAccount } from './actions';

const CONFIRMATION_LABEL = 'Type your e-mail to confirm';

describe('summary', () => {
  test('shows the address, the plan’s status and its expiry', async () => {
    await openAccount({
      email: TEST_EMAILS.tokyo,
      arrange: ({ api }) =>
        api.setEntitlement(TEST_EMAILS.tokyo, {
          scope: 'prefecture',
          prefectureCodes: [13],
          expiresAt: '2027-04-01T03:00:00Z',
        }),
    });

    expect(screen.getByText(TEST_EMAILS.tokyo)).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText(/Tokyo.*until 1 Apr 2027/)).toBeOnTheScreen();
  });

  test.each([
    [TEST_EMAILS.expired, 'Expired'],
    [TEST_EMAILS.noPlan, /No plan yet/],
  ])('of %s says %s', async (email, expectedText) => {
    await openAccount({ email });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says when an expired plan ended', async () => {
    await openAccount({
      email: TEST_EMAILS.all,
      arrange: ({ api }) =>
        api.setEntitlement(TEST_EMAILS.all, {
          status: 'expired',
          expiresAt: '2026-04-01T03:00:00Z',
        }),
    });

    expect(screen.getByText('ended 1 Apr 2026')).toBeOnTheScreen();
  });

  test('omits the expiry date of a refunded plan', async () => {
    await openAccount({
      email: TEST_EMAILS.all,
      arrange: ({ api }) =>
        api.setEntitlement(TEST_EMAILS.all, {
          status: 'revoked',
          expiresAt: '2027-04-01T03:00:00Z',
        }),
    });

    expect(screen.getByText('Refunded')).toBeOnTheScreen();
    expect(screen.queryByText(/1 Apr 2027/)).toBeNull();
  });

  test('offers a trial visitor sign-in instead of sign-out and deletion', async () => {
    await openAccount();

    expect(screen.getByRole('button', { name: 'Sign in / Sign up' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign out|Delete account/ })).toBeNull();
  });
});

describe('settings', () => {
  test('a trial visitor can change the language', async () => {
    await openAccount();
    await pressControl(/^Language/);

    await pressControl('日本語', 'radio');

    expectScreen('アカウント');
  });

  test('the appearance survives a restart', async () => {
    const app = await openAccount();
    await pressControl(/^Appearance/);
    await pressControl('Dark', 'radio');

    await app.restart();
    await pressControl('Account');

    expect(screen.getByRole('button', { name: /^Appearance/ })).toHaveTextContent(/Dark/);
  });

  test('a legal page that cannot be opened is reported', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No browser'));
    await openAccount();

    await pressControl('Privacy Policy');

    expect(screen.getByText('Couldn’t open the page')).toBeOnTheScreen();
  });
});

describe('an unconfirmed address', () => {
  const email = TEST_EMAILS.noPlan;

  function setEmailConfirmed(api, isEmailConfirmed) {
    const account = api.findAccount(email);
    account.profile = { ...account.profile, isEmailConfirmed };
  }

  function openUnconfirmedAccount() {
    return openAccount({ email, arrange: ({ api }) => setEmailConfirmed(api, false) });
  }

  test('can have its confirmation resent', async () => {
    const { api } = await openUnconfirmedAccount();

    await pressControl('Resend');

    expect(api.getRequests('POST /auth/confirmation-mail')).toHaveLength(1);
    expect(screen.getByText('Confirmation e-mail sent')).toBeOnTheScreen();
  });

  test('explains a rate-limited resend', async () => {
    const { api } = await openUnconfirmedAccount();
    const headers = { 'Retry-After': '30' };
    api.failRoute('POST /auth/confirmation-mail', { status: 429, code: 'rate_limited', headers });

    await pressControl('Resend');

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in a minute/);
  });

  test('loses its notice when the user returns from confirming it', async () => {
    const app = await openUnconfirmedAccount();
    await app.setAppState('background');
    setEmailConfirmed(app.api, true);

    await app.setAppState('active');

    expect(screen.queryByText('Confirm your e-mail address')).toBeNull();
  });
});

describe('deletion', () => {
  const email = TEST_EMAILS.all;

  async function openDeletionSheet(options = {}) {
    const app = await openAccount({ email, ...options });
    await pressControl('Delete account');
    return app;
  }

  test.each(['', 'all@', TEST_EMAILS.tokyo])('is disabled while %j is typed', async (text) => {
    await openDeletionSheet();

    fillField(CONFIRMATION_LABEL, text);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('removes the account and returns to Welcome', async () => {
    const { api } = await openDeletionSheet();
    fillField(CONFIRMATION_LABEL, ` ${email.toUpperCase()} `);

    await pressControl('Delete');

    expect(api.findAccount(email)).toBeUndefined();
    expectWelcome();
  });

  test('that fails keeps the session and shows the error', async () => {
    const { api, store } = await openDeletionSheet();
    api.failRoute('DELETE /account');
    fillField(CONFIRMATION_LABEL, email);

    await pressControl('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(store.getState().session.user.email).toBe(email);
  });

  test('leads a subscriber to the store, where the subscription continues', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const subscription = { store: 'google', scope: 'all' };
    await openDeletionSheet({
      arrange: ({ api }) => api.setEntitlement(email, { source: 'google', subscription }),
    });

    await pressControl('Open store subscriptions');

    expect(screen.getByText(/Deleting doesn’t end a subscription/)).toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});
