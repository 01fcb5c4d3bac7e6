import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/fakeApi';

import { press, renderApp } from '../support/renderApp';

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function fillCredentials(email, password = TEST_PASSWORD) {
  fillField('E-mail', email);
  fillField('Password', password);
}

export async function submitSignIn(email, password = TEST_PASSWORD) {
  fillCredentials(email, password);
  await press('Sign in');
}

export async function openSignIn(options = {}) {
  const app = await renderApp({ start: 'welcome', ...options });
  await press('Sign in / Sign up');
  return app;
}

export async function openAccount(options = {}) {
  const app = await renderApp(options);
  await press('Account');
  return app;
}

export async function signOut() {
  await press('Sign out');
  await press('Sign out now');
}

export function expectScreen(title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

export function expectWelcome() {
  expect(screen.getByRole('button', { name: 'Try without an account' })).toBeOnTheScreen();
}
