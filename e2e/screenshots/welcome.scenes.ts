import { expect } from '../support/fixtures';
import { defineScene } from './scene';

defineScene('welcome', async (app, capture) => {
  await app.open({ start: 'welcome' });
  await expect(app.getText(/横浜|Yokohama/)).toBeVisible();
  await capture('welcome');
  await app.press(app.translate('welcome.language'));
  await capture('welcome-language');
});
