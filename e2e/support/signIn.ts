import { type Device, TEST_PASSWORD } from './device';

export async function fillCredentials(app: Device, email: string, password = TEST_PASSWORD) {
  await app.fill(app.translate('account.email'), email);
  await app.fill(app.translate('account.password'), password);
}

export async function submitSignIn(app: Device, email: string, password = TEST_PASSWORD) {
  await fillCredentials(app, email, password);
  await app.press(app.translate('account.signIn.submit'));
}

export async function submitSignUp(app: Device, email: string) {
  await app.press(app.translate('account.signUp.title'), 'tab');
  await fillCredentials(app, email);
  await app.press(app.translate('account.signUp.submit'));
}
