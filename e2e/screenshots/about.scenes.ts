import { defineScene } from './scene';

defineScene('calculation guide and licences', async (app, capture) => {
  await app.open();
  await app.press(app.translate('account.title'));
  await app.press(app.translate('about.guide.title'));
  await capture('about-guide', { isFullHeight: true });
  await app.press(app.translate('common.back'));
  await app.press(app.translate('about.licenses.title'));
  await capture('about-licenses');
  await app.press('@expo-google-fonts/geist');
  await capture('about-license-text');
});
