import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pickDate, pressControl } from '../support/renderApp';
import { choosePeriod, openSetup, typeInto } from './simulatorActions';

const getRunButton = () => screen.getByRole('button', { name: 'Run' });

test('the defaults run at once', async () => {
  await openSetup();
  await pressControl('Run');
  expect(screen.getByTestId('result-label')).toHaveTextContent(
    'Reaches 1,000 °C·days(normals from today)',
  );
});

test('a base below zero shows the minimum and disables Run', async () => {
  await openSetup();
  typeInto('Base (optional)', '−2');
  expect(screen.getByRole('alert')).toHaveTextContent('Base temperature: minimum 0');
  expect(getRunButton()).toBeDisabled();
});

test('an end date before the start date shows an error and disables Run', async () => {
  await openSetup();
  await choosePeriod('2026-08-10', '2026-08-09');
  expect(screen.getByRole('alert')).toHaveTextContent(/on or after the start date/);
  expect(getRunButton()).toBeDisabled();
});

test('an error in the collapsed advanced settings stays visible', async () => {
  await openSetup();
  await pressControl(/^Advanced settings/);
  typeInto('Field offset', '11');
  await pressControl(/^Advanced settings/);
  expect(screen.getByRole('alert')).toHaveTextContent('Field offset: maximum 10');
});

test('inputs survive leaving the screen', async () => {
  await openSetup();
  typeInto('Target (°C·days)', '875');
  await pressControl('Back');
  await pressControl(/^Accumulation simulator/);
  expect(screen.getByLabelText('Target (°C·days)')).toHaveDisplayValue('875');
});

test('Edit returns to the inputs of the run', async () => {
  await openSetup();
  typeInto('Target (°C·days)', '875');
  await pressControl('Run');
  await pressControl('Edit');
  expect(screen.getByLabelText('Target (°C·days)')).toHaveDisplayValue('875');
});

test('a fixed reference date can follow today again', async () => {
  await openSetup();
  await pickDate('Reference date', '2026-08-15');
  await pressControl('Use today as the reference date');
  expect(screen.getByRole('button', { name: 'Reference date, Today' })).toBeOnTheScreen();
});

test('the elevation helper fills the field offset', async () => {
  const app = await openSetup();
  const { stations } = await (await app.api.fetch('https://api.example.com/stations')).json();
  await pressControl(/^Advanced settings/);
  await pressControl('Offset from elevation');
  typeInto('Field elevation', String(stations.find(({ isTrial }) => isTrial).elevationM + 200));
  await pressControl('Use this offset');
  expect(screen.getByLabelText('Field offset')).toHaveDisplayValue('-1.2');
});

describe('presets', () => {
  async function choosePreset(name) {
    await openSetup();
    await pressControl(/^Choose a crop/);
    await pressControl(name);
  }

  test('a preset fills the target, the base and the method', async () => {
    await choosePreset(/^Broad bean/);
    expect(screen.getByLabelText('Target (°C·days)')).toHaveDisplayValue('635');
    expect(screen.getByText(/Base 2.9 °C, subtracted/)).toBeOnTheScreen();
  });

  test('a preset names the start date by its event', async () => {
    await choosePreset(/^Koshihikari \(Niigata\)/);
    expect(screen.getByRole('button', { name: /^Heading date,/ })).toBeOnTheScreen();
  });

  test('a preset links to its source', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await choosePreset(/^Koshihikari \(Niigata\)/);
    await pressControl('Source: Niigata Prefecture', 'link');
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('pref.niigata.lg.jp'));
  });

  test('removing the crop keeps its values', async () => {
    await choosePreset(/^Broad bean/);
    await pressControl(/^Broad bean/);
    await pressControl('Remove crop');
    expect(screen.getByRole('button', { name: /^Choose a crop/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Target (°C·days)')).toHaveDisplayValue('635');
  });
});
