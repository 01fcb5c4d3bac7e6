import type { Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { buyPrefecturePlan, openPlans } from '../support/plans';
import { getCard, Grower, renameSimulation } from '../support/savedSimulations';
import { fillCredentials, submitSignIn } from '../support/signIn';
import { defineScene } from './scene';

defineScene('sign-in and sign-up', async (app, capture) => {
  const { translate } = app;
  await app.open({ start: 'welcome' });
  await app.press(translate('welcome.signIn'));
  await capture('sign-in');
  await app.press(translate('account.signIn.submit'));
  await capture('sign-in-required');

  await fillCredentials(app, 'grower@example.com', 'wrong password');
  await app.press(translate('account.signIn.submit'));
  await app.getText(translate('account.errors.invalidCredentials')).waitFor();
  await capture('sign-in-refused');

  await app.press(translate('account.signUp.title'), 'tab');
  await capture('sign-up');
  await fillCredentials(app, 'grower@example.com', 'short');
  await app.page.keyboard.press('Enter');
  await capture('sign-up-invalid');

  await fillCredentials(app, 'tokyo@example.com');
  await app.press(translate('account.signUp.submit'));
  await app.getText(translate('account.errors.emailTaken')).waitFor();
  await capture('sign-up-taken');
});

defineScene('sign-in without a response', async (app, capture) => {
  const pendingRoute = new Promise<Route>(
    (resolve) => void app.page.route('**/auth/signin', resolve),
  );
  await app.open({ start: 'welcome' });
  await app.press(app.translate('welcome.signIn'));
  await submitSignIn(app, 'grower@example.com');
  await capture('sign-in-pending');
  await (await pendingRoute).abort();
  await app.page.getByRole('alert').waitFor();
  await capture('sign-in-offline');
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
  await app.press(translate('common.cancel'));

  await app.press(translate('account.signOut.action'));
  await app.getControl(translate('account.signOut.confirm')).last().click();
  await app.getText(translate('account.sessionEnded.signedOut')).waitFor();
  await capture('welcome-signed-out');
});

defineScene('account after its plan has expired', async (app, capture) => {
  await app.open({ email: 'expired@example.com' });
  await app.press(app.translate('home.account'));
  await capture('account-expired');
});

defineScene('deletion of an account with a subscription', async (app, capture) => {
  const { translate } = app;
  await app.open({ email: (await Grower.signUp(app)).email });
  await openPlans(app);
  await buyPrefecturePlan(app);
  await app.press(translate('common.done'));
  await app.press(translate('home.account'));
  await app.press(translate('account.delete.action'));
  await app.fill(translate('account.delete.emailLabel'), 'other@example.com');
  await capture('account-delete-subscribed');
});

defineScene('sign-out with unsent changes', async (app, capture) => {
  const grower = await Grower.signUp(app, [{ name: 'Plot A' }]);
  await app.open({ email: grower.email });
  await getCard(app, 'Plot A').waitFor();
  await app.page.route('**/simulations/*', (route) => route.abort());
  await renameSimulation(app, 'Plot A', 'Plot B');
  await app.press(app.translate('home.account'));
  await app.press(app.translate('account.signOut.action'));
  await capture('account-sign-out-unsent');
});

defineScene('account with an unconfirmed address', async (app, capture) => {
  await app.open({ email: (await Grower.signUp(app)).email });
  await app.press(app.translate('home.account'));
  await capture('account-unconfirmed');
});

defineScene('web pages', async (app, capture) => {
  const paths = ['legal/terms', 'legal/privacy', 'legal/delete-account', 'auth/reset-password'];
  for (const pagePath of paths) {
    await app.page.goto(`${API_URL}/${pagePath}?lang=${app.language}`);
    await capture(`page-${pagePath.replace('/', '-')}`);
  }
});
