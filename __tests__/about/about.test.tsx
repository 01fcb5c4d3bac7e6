import { screen } from '@testing-library/react-native';

import licenses from '@/assets/licenses.json';
import { createTranslate } from '@/locales';
import { dependencies } from '@/package.json';

import { pressControl, renderApp } from '../support/renderApp';

const translate = createTranslate('en');

async function openFromAccount(rowTitle) {
  await renderApp();
  await pressControl('Account');
  await pressControl(rowTitle);
}

test('the guide works through both base methods', async () => {
  await openFromAccount(translate('about.guide.title'));

  for (const text of ['0 + 0 + 12', '12.0', '0 + 0 + 2', '2.0']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("tapping a package shows its licence's text", async () => {
  await openFromAccount(translate('about.licenses.title'));

  await pressControl(/@expo-google-fonts\/geist/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test('the licence list covers every direct dependency (npm run generate:licenses updates it)', () => {
  expect(licenses.packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
