import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/fakeApi';

import { pressControl, renderApp } from '../support/renderApp';

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function fillCredentials(email, password = TEST_PASSWORD) {
  fillField('E-mail', email);
  fillField('Password', password);
}

export async function submitSignIn(email, password = TEST_PASSWORD) {
  fillCredentials(email, password);
  await pressControl('Sign in');
}

export async function openSignIn(options = {}) {
  const app = await renderApp({ start: 'welcome', ...options });
  await pressControl('Sign in / Sign up');
  return app;
}

export async function openAccount(options = {}) {
  const app = await renderApp(options);
  await pressControl('Account');
  return app;
}

export async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out now');
}

export function expectScreen(title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

export function expectWelcome() {
  expect(screen.getByRole('button', { name: 'Try without an account' })).toBeOnTheScreen();
}
