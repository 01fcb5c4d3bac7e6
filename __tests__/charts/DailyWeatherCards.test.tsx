import { screen } from '@testing-library/react-native';

import { DailyWeatherCards } from '@/components/simulator/charts/DailyWeatherCards';

import { dragChart, getReadoutText, layOutChart, renderInProviders } from './renderChart';
import { createRun } from './simulationFixtures';

function renderCards({ result }, hasSunshine = true) {
  renderInProviders(<DailyWeatherCards result={result} hasSunshine={hasSunshine} />);
}

describe('DailyWeatherCards', () => {
  it.each([
    ['meanC', '14.5°C (Observed 20.0)'],
    ['precipMm', '27.0mm (Observed 15.0)'],
    ['sunshineH', '76.0h (Observed 40.0)'],
  ])('shows the figure of %s with its observed part', (element, expectedText) => {
    renderCards(createRun());
    expect(screen.getByTestId(`${element}-card`)).toHaveTextContent(expectedText, { exact: false });
  });

  it('says so when a total rests on normals only', () => {
    renderCards(createRun({ referenceToday: '2026-08-01' }));
    expect(screen.getByText('mm (Normal)')).toBeOnTheScreen();
  });

  it('says how many missing days a total leaves out', () => {
    renderCards(createRun({}, { precipMm: [0, null, 0, null, 3] }));
    expect(screen.getByText('The total leaves out 2 missing days')).toBeOnTheScreen();
  });

  it('calls precipitation observed on a day whose mean is filled', () => {
    renderCards(createRun({}, { meanC: [null, 20, 20, 20, 20] }));
    layOutChart('precipMm-chart');
    dragChart('precipMm-chart', [0]);
    expect(getReadoutText('precipMm-chart')).toBe('Mon 10 Aug · Observed, 0.0 mm');
  });

  it('explains the marker of a filled day', () => {
    renderCards(createRun({}, { meanC: [null, 20, 20, 20, 20] }));
    expect(screen.getByText('Filled with normal')).toBeOnTheScreen();
  });

  it('says that a station does not observe sunshine', () => {
    renderCards(createRun(), false);
    expect(screen.getByTestId('sunshineH-card')).toHaveTextContent(
      'SunshineNot observed at this station',
    );
  });
});
