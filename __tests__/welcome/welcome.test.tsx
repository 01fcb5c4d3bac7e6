import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';

test('trying without an account opens Home on the trial station', async () => {
  await renderApp({ start: 'welcome' });

  await pressControl('Try without an account');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Station: Yokohama, Kanagawa' })).toBeOnTheScreen();
});

test('the station and the plan badge are not buttons before the user starts', async () => {
  await renderApp({ start: 'welcome' });

  expect(screen.getByText('Yokohama, Kanagawa')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Station|Plan): / })).toBeNull();
});

test('the language can be changed before starting', async () => {
  await renderApp({ start: 'welcome' });

  await pressControl(/^Language/);
  await pressControl('日本語', 'radio');

  expect(screen.getByRole('button', { name: '登録せずに試す' })).toBeOnTheScreen();
});
