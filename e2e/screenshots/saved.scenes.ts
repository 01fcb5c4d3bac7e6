import { randomUUID } from 'node:crypto';

import type { FakeReminders } from '@/dev/fakes/reminders';
import type { SimulationCreate } from '@/services/api/generated';

import { API_URL } from '../support/addresses';
import type { Device } from '../support/device';
import { expect } from '../support/fixtures';
import {
  getCard,
  Grower,
  NEXT_MORNING,
  NOW,
  renameSimulation,
  restartOffline,
  saveResult,
  waitForStoredResult,
} from '../support/savedSimulations';
import { submitSignIn } from '../support/signIn';
import { openSetup, runSetup } from '../support/simulator';
import { defineScene } from './scene';
import { fulfillWithError, LONGEST_NAME_STATION_ID } from './sceneSetup';

const NAMES = {
  ja: [
    '東の田 コシヒカリ',
    'スイカ 2番果',
    'ハウス裏 8月の積算',
    '秋どりコーンの播種',
    '山あいの棚田（上段から三枚目まで）ひとめぼれ 特別栽培米',
    '届かない目標',
    '春のそら豆',
    '昨年の西の田',
  ],
  en: [
    'East paddy',
    'Watermelon, second set',
    'August total',
    'Autumn corn sowing',
    'Upper three terraces by the forest road',
    'Out of reach',
    'Spring broad beans',
    'West paddy last year',
  ],
};

/** 40 characters, the limit. */
const LONGEST_NAMES = {
  ja: '山あいの棚田（上段から三枚目まで）ひとめぼれ・特別栽培米の刈り取り適期の再確認用',
  en: 'Upper three terraces by the Motosu river',
};

const PLOTS: Partial<SimulationCreate>[] = [
  { stationId: 'demo-ebina', presetId: 'koshihikari-niigata', reminderDaysBefore: 3 },
  { stationId: 'demo-miura', presetId: 'watermelon-large', startDate: '2026-07-16' },
  { pattern: 1, targetCD: null, startDate: '2026-08-01', endDate: '2026-08-31' },
  { pattern: 3, startDate: null, endDate: '2026-11-30', targetCD: 1700 },
  {
    stationId: 'demo-hakone',
    presetId: 'akitakomachi-yamagata',
    targetCD: 950,
    secondTargetCD: 1100,
  },
  { targetCD: 20000, baseC: 30 },
  { presetId: 'broad-bean-kagoshima', startDate: '2026-03-10', targetCD: 635 },
  { startDate: '2025-08-04' },
];

async function openPaidAccount(app: Device, plotCount: number) {
  const names = NAMES[app.language];
  const grower = await Grower.signUp(
    app,
    PLOTS.slice(0, plotCount).map((plot, index) => ({ ...plot, name: names[index] })),
  );
  await grower.grantPlan();
  await app.open({ email: grower.email, now: NOW });
  await waitForStoredResult(app);
  return names;
}

defineScene('home of a trial visitor', async (app, capture) => {
  const grower = await Grower.signUp(app);
  await app.open({ now: NOW });
  await expect(app.page.getByTestId('latest-day')).toBeVisible();
  await capture('home-empty', { isFullHeight: true });

  await openSetup(app);
  await runSetup(app);
  await app.press(app.translate('results.save'));
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.translate('saved.save.confirm') })
    .click();
  await capture('save-sheet');
  await app.press(app.translate('common.cancel'));
  await saveResult(app, NAMES[app.language][0]);

  await app.press(app.translate('home.account'));
  await app.press(app.translate('welcome.signIn'));
  await submitSignIn(app, grower.email);
  await expect(app.getControl(app.translate('home.upload.accept'))).toBeVisible();
  await capture('home-upload-offer', { isFullHeight: true });
});

defineScene('home while loading and after a server error', async (app, capture) => {
  const grower = await Grower.signUp(app);
  const dataUrl = new RegExp(`^${API_URL}/(observations|simulations)`);
  await app.page.route(dataUrl, () => undefined);
  await app.open({ email: grower.email, now: NOW });
  await expect(app.getControl(app.translate('home.search.title'))).toBeVisible();
  await capture('home-loading');

  await app.page.route(dataUrl, (route) => fulfillWithError(route));
  await app.page.reload();
  await expect(app.getText(app.translate('home.sync.listFailedTitle'))).toBeVisible();
  await capture('home-error', { isFullHeight: true });
});

defineScene('home with many plots', async (app, capture) => {
  await openPaidAccount(app, PLOTS.length);
  await app.press(app.translate('home.finished', { count: 2 }));
  await capture('home-many', { isFullHeight: true });
  await app.page.getByLabel(app.translate('home.searchPlaceholder')).fill('xyz');
  await capture('home-no-match', { isFullHeight: true });
});

defineScene('a saved simulation', async (app, capture) => {
  const [name] = await openPaidAccount(app, 2);
  await capture('home');
  await getCard(app, name).click();
  await expect(app.page.getByTestId('result-hero')).toBeVisible();
  await capture('detail');
  await app.press(app.translate('saved.detail.remind'));
  await capture('detail-reminder');
  await app.press(app.translate('common.done'));
  await app.press(app.translate('saved.detail.delete'));
  await capture('detail-delete');

  await restartOffline(app, NEXT_MORNING);
  await renameSimulation(app, name, `${name} B`);
  await capture('home-offline', { isFullHeight: true });
  await getCard(app, `${name} B`).click();
  await capture('detail-offline');
});

defineScene('a read-only simulation', async (app, capture) => {
  const name = NAMES[app.language][0];
  const grower = await Grower.signUp(app, [{ ...PLOTS[0], name }]);
  await app.open({ email: grower.email, now: NOW });
  await expect(getCard(app, name)).toContainText(app.translate('saved.card.readOnly'));
  await capture('home-read-only', { isFullHeight: true });
  await getCard(app, name).click();
  await capture('detail-read-only');
});

defineScene('the longest simulation and station names', async (app, capture) => {
  const name = LONGEST_NAMES[app.language];
  const grower = await Grower.signUp(app, [
    { ...PLOTS[4], name, stationId: LONGEST_NAME_STATION_ID, startDate: '2026-08-20' },
  ]);
  await grower.grantPlan();
  const station = {
    currentStationId: LONGEST_NAME_STATION_ID,
    recentStationIds: [],
    isChoiceUnsent: true,
  };
  await app.open({ email: grower.email, now: NOW, storedState: { station } });
  await app.page.getByTestId('latest-day').waitFor();
  await capture('home-longest-names', { isFullHeight: true });
  await getCard(app, name).click();
  await app.page.getByTestId('result-hero').waitFor();
  await capture('detail-longest-names');
  await app.press(app.translate('saved.detail.rename'));
  await app.fill(app.translate('saved.name.label'), `${name}2`);
  await capture('detail-rename-too-long');
});

defineScene('a refused notification permission', async (app, capture) => {
  const name = NAMES[app.language][0];
  const grower = await Grower.signUp(app, [{ name }]);
  await app.open({ email: grower.email, now: NOW });
  await getCard(app, name).click();
  await app.page.evaluate(() =>
    (globalThis.devAdapters.reminders as FakeReminders).setPermissionAnswer(false),
  );
  await app.press(app.translate('saved.detail.remind'));
  await app.press(app.translate('saved.reminder.title'), 'switch');
  await app.getText(app.translate('saved.reminder.denied')).waitFor();
  await capture('detail-reminder-refused');
});

defineScene('a simulation deleted on another phone', async (app, capture) => {
  const [id, name] = [randomUUID(), NAMES[app.language][0]];
  const grower = await Grower.signUp(app, [{ id, name }]);
  await app.open({ email: grower.email, now: NOW });
  await getCard(app, name).click();
  await app.page.getByTestId('result-hero').waitFor();
  await grower.deleteSimulation(id);
  await app.getText(app.translate('saved.detail.missingTitle')).waitFor();
  await capture('detail-deleted-elsewhere');
});

defineScene('home with a full storage', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await runSetup(app);
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('localStorage is full', 'QuotaExceededError');
    };
  });
  await saveResult(app, NAMES[app.language][0]);
  await app.getText(app.translate('home.sync.storageFull')).waitFor();
  await capture('home-storage-full');
});
