import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { createClientHeaders, TEST_PASSWORD } from '../support/device';
import { fillCredentials } from '../support/signIn';
import { defineScene } from './scene';

defineScene('sign-in and sign-up', async (app, capture) => {
  const { translate } = app;
  await app.open({ start: 'welcome' });
  await app.press(translate('welcome.signIn'));
  await capture('sign-in');

  await fillCredentials(app, 'grower@example.com', 'wrong password');
  await app.press(translate('account.signIn.submit'));
  await app.getText(translate('account.errors.invalidCredentials')).waitFor();
  await capture('sign-in-refused');

  await app.press(translate('account.signUp.title'), 'tab');
  await capture('sign-up');
  await fillCredentials(app, 'grower@example.com', 'short');
  await app.page.keyboard.press('Enter');
  await capture('sign-up-invalid');
});

defineScene('password reset', async (app, capture) => {
  const { translate } = app;
  await app.open({ start: 'welcome' });
  await app.press(translate('welcome.signIn'));
  await app.press(translate('account.signIn.forgotPassword'));
  await app.fill(translate('account.email'), 'grower@example.com');
  await capture('password-reset');

  for (let requestCount = 1; requestCount <= 3; requestCount += 1) {
    await app.press(translate('account.reset.submit'));
    await app.getText(translate('account.reset.sentTitle')).waitFor();
    if (requestCount === 1) await capture('password-reset-sent');
    await app.press(translate('account.reset.tryAgain'));
  }
  await app.press(translate('account.reset.submit'));
  await app.page.getByRole('alert').waitFor();
  await capture('password-reset-rate-limited');
});

defineScene('account of a trial visitor', async (app, capture) => {
  await app.open();
  await app.press(app.translate('home.account'));
  await capture('account-visitor');
  await app.press(app.translate('account.appearance'));
  await capture('account-appearance');
});

defineScene('account with a plan', async (app, capture) => {
  const { translate } = app;
  await app.open({ email: 'tokyo@example.com' });
  await app.press(translate('home.account'));
  await capture('account', { isFullHeight: true });

  await app.press(translate('account.signOut.action'));
  await capture('account-sign-out');
  await app.press(translate('common.cancel'));

  await app.press(translate('account.delete.action'));
  await app.fill(translate('account.delete.emailLabel'), 'tokyo@example.com');
  await capture('account-delete');
});

defineScene('account with an unconfirmed address', async (app, capture) => {
  const email = `grower-${randomUUID()}@example.com`;
  await app.page.request.post(`${API_URL}/auth/signup`, {
    headers: createClientHeaders(),
    data: { email, password: TEST_PASSWORD },
  });
  await app.open({ email });
  await app.press(app.translate('home.account'));
  await capture('account-unconfirmed');
});

defineScene('web pages', async (app, capture) => {
  const paths = ['legal/privacy', 'legal/delete-account', 'auth/reset-password'];
  for (const pagePath of paths) {
    await app.page.goto(`${API_URL}/${pagePath}?lang=${app.language}`);
    await capture(`page-${pagePath.replace('/', '-')}`);
  }
});
