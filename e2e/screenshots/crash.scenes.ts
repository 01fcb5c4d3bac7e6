import { expect } from '../support/fixtures';
import { defineScene } from './scene';

defineScene('crash screen', async (app, capture) => {
  await app.open();
  await app.press(new RegExp(app.translate('home.search.title')));
  await app.page.evaluate(() => {
    globalThis.devAdapters.DatePicker = () => {
      throw new Error('Provoked render error');
    };
  });
  await app.press(new RegExp(`^${app.translate('search.startDate')}`));
  await expect(app.getText(app.translate('crash.title'))).toBeVisible();
  await capture('crash');
  // React logs the provoked error.
  app.consoleProblems.length = 0;
});
