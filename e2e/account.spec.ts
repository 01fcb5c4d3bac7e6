import { type Device, TEST_PASSWORD } from './support/device';
import { expect, test as baseTest } from './support/fixtures';
import { MailStack } from './support/mailStack';
import { submitSignIn, submitSignUp } from './support/signIn';
import { choosePattern, openSetup, runSetup } from './support/simulator';

const STACK_TIMEOUT_MS = 300_000;

const test = baseTest.extend<object, { stack: MailStack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const stack = new MailStack();
      try {
        await stack.start();
        await provide(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],
});

// The tests share one stack, which takes longer to start than they take to run.
test.describe.configure({ mode: 'default' });

async function saveSimulation(app: Device, name: string) {
  await openSetup(app);
  await choosePattern(app, 1);
  await runSetup(app);
  await app.press(app.translate('results.save'));
  await app.fill(app.translate('saved.name.label'), name);
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.translate('saved.save.confirm') })
    .click();
}

async function openMailLink(mailClient: Device, html: string, linkName: string) {
  await mailClient.page.setContent(html);
  await mailClient.press(linkName, 'link');
}

test('an account lives from sign-up to deletion, on two phones', async ({
  app,
  createDevice,
  stack,
}) => {
  const email = 'grower@example.com';
  const secondPhone = await createDevice();

  await test.step('sign up after saving a simulation in the trial', async () => {
    await app.open({ apiUrl: stack.apiUrl });
    await saveSimulation(app, 'Plot A');
    await app.press('Account');
    await app.press('Sign in / Sign up');
    await submitSignUp(app, email);
    await app.press('Account');
    await expect(app.getText('Confirm your e-mail address')).toBeVisible();
    await app.press('Back');
  });

  await test.step('confirm the address from the mail', async () => {
    const mailClient = await createDevice();
    await openMailLink(mailClient, await stack.waitForMail(email, /Confirm/), 'Confirm my address');
    await mailClient.press('Confirm this address');
    await expect(mailClient.getText('Your address is confirmed')).toBeVisible();
    await app.press('Account');
    await expect(app.getText(email).first()).toBeVisible();
    await expect(app.getText('Confirm your e-mail address')).toBeHidden();
    await app.press('Back');
  });

  await test.step('upload the simulation and find it on the second phone', async () => {
    await app.press('Upload');
    await secondPhone.open({ start: 'welcome', apiUrl: stack.apiUrl });
    await secondPhone.press('Sign in / Sign up');
    await submitSignIn(secondPhone, email);
    await expect(secondPhone.getControl(/^Plot A/)).toBeVisible();
  });

  await test.step('delete the account on the second phone', async () => {
    await secondPhone.press('Account');
    await secondPhone.press('Delete account');
    await secondPhone.fill('Type your e-mail to confirm', email);
    await secondPhone.press(/^Delete$/);
    await expect(secondPhone.getControl('Try without an account')).toBeVisible();
  });

  await test.step('the first phone is signed out and cannot sign in', async () => {
    await app.page.reload();
    await app.press('Sign in / Sign up');
    await submitSignIn(app, email);
    await expect(app.getText('The e-mail or password is incorrect')).toBeVisible();
  });
});

test('a forgotten password is reset from the mail', async ({ app, createDevice, stack }) => {
  const email = 'forgetful@example.com';
  const newPassword = 'a new password';
  await app.page.request.post(`${stack.apiUrl}/auth/signup`, {
    data: { email, password: TEST_PASSWORD },
  });
  await app.open({ start: 'welcome', apiUrl: stack.apiUrl });
  await app.press('Sign in / Sign up');
  await app.press('Forgot your password?');
  await app.fill('E-mail', email);
  await app.press('Send reset link');

  const mailClient = await createDevice();
  await openMailLink(mailClient, await stack.waitForMail(email, /Reset/), 'Choose a new password');
  await mailClient.fill('New password (8 characters or more)', newPassword);
  await mailClient.fill('Repeat the new password', newPassword);
  await mailClient.press('Change password');
  await expect(mailClient.getText('Your password is changed')).toBeVisible();

  await app.press('Back to sign in');
  await submitSignIn(app, email, newPassword);
  await expect(app.getText('No saved simulations yet')).toBeVisible();
});

test('the web page deletes an account without the app', async ({ app, stack }) => {
  const credentials = { email: 'leaving@example.com', password: TEST_PASSWORD };
  await app.page.request.post(`${stack.apiUrl}/auth/signup`, { data: credentials });
  await app.page.goto(`${stack.apiUrl}/legal/delete-account`);

  await app.fill('E-mail', credentials.email);
  await app.fill('Password', credentials.password);
  await app.press('I understand that this cannot be undone', 'checkbox');
  await app.press('Delete account');

  await expect(app.getText('Your account is deleted')).toBeVisible();
  const signIn = await app.page.request.post(`${stack.apiUrl}/auth/signin`, { data: credentials });
  expect(signIn.status()).toBe(401);
});
