import type { Device } from './device';
import { expect } from './fixtures';

type NumberField =
  'target' | 'base' | 'secondTarget' | 'upperCutoff' | 'fieldOffset' | 'forecastOffset';

export async function openSetup(app: Device) {
  await app.press(new RegExp(`^${app.translate('home.simulator.title')}`));
  await expect(app.getControl(app.translate('simulator.run'))).toBeVisible();
  await expect(app.getText(app.translate('common.topBar.noStation'))).toBeHidden();
}

export async function choosePattern(app: Device, pattern: 1 | 2 | 3) {
  await app.press(app.translate(`simulator.patterns.${pattern}.title`), 'radio');
}

export async function choosePreset(app: Device, crop: string) {
  await app.press(app.translate('simulator.presets.choose'));
  await app.press(app.translate(`simulator.presets.crops.${crop}`));
  await expect(app.getText(app.translate('simulator.presets.message'))).toBeHidden();
}

export async function fillFields(app: Device, texts: Partial<Record<NumberField, string>>) {
  for (const [name, text] of Object.entries(texts)) {
    await app.fill(app.translate(`simulator.fields.${name}`), text);
  }
}

export async function pickDates(
  app: Device,
  dates: Partial<Record<'startDate' | 'endDate' | 'referenceDate', string>>,
) {
  for (const [name, date] of Object.entries(dates)) {
    await app.pickDate(app.translate(`simulator.fields.${name}`), date);
  }
}

export async function runSetup(app: Device) {
  await app.press(app.translate('simulator.run'));
  await expect(app.page.getByTestId('result-total')).toBeVisible();
}
