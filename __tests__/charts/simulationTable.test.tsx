import { screen } from '@testing-library/react-native';

import { useSimulationTable } from '@/components/simulator/charts/useSimulationTable';
import { DailyTableList } from '@/components/table/DailyTableList';

import { renderInProviders } from './renderChart';
import { createRun, createTargetRun } from './simulationFixtures';

function SimulationTable({ input, result, hasSunshine = true, secondResult }) {
  const table = useSimulationTable(input, result, hasSunshine, secondResult);
  return <DailyTableList table={table} header={null} onRefresh={async () => undefined} />;
}

function listRowLabels(props) {
  renderInProviders(<SimulationTable {...props} />);
  return screen.getAllByTestId('table-row').map((row) => row.props['aria-label']);
}

function listDatesWith(text, props) {
  return listRowLabels(props)
    .filter((label) => label.includes(text))
    .map((label) => label.split(',')[0]);
}

// FlashList schedules follow-up renders, which must not fire after a test has ended.
jest.useFakeTimers();

describe('simulation table', () => {
  it('marks the days before the reference date observed and the rest normal', () => {
    const sources = listRowLabels(createRun()).map((label) => label.match(/· (\w+)/)[1]);
    expect(sources).toEqual([...Array(5).fill('Observed'), ...Array(6).fill('Normal')]);
  });

  it('marks a day without an observed mean filled', () => {
    expect(listDatesWith('Filled', createRun({}, { meanC: [20, null, 20, 20, 20] }))).toEqual([
      '11 Aug',
    ]);
  });

  it('names every value of a row to a screen reader', () => {
    expect(listRowLabels(createRun({}, { sunshineH: [8, null] }))[1]).toBe(
      '11 Aug, Tue · Observed, Mean 20.0 °C, Total 40.0 °C·days, Precip. 5.0 mm, Sun Missing',
    );
  });

  it('marks the target day', () => {
    expect(listDatesWith('Target reached', createTargetRun(125))).toEqual(['17 Aug']);
  });

  it('marks the day of the second target', () => {
    const props = { ...createTargetRun(125), secondResult: createTargetRun(150).result };
    expect(listDatesWith('Second target reached', props)).toEqual(['19 Aug']);
  });

  it('marks the start that pattern 3 solves for', () => {
    expect(
      listDatesWith('Counting starts', createRun({ pattern: 3, startDate: null, targetCD: 100 })),
    ).toEqual(['13 Aug']);
  });

  it('has no sunshine column for a station without sunshine', () => {
    expect(listRowLabels({ ...createRun(), hasSunshine: false })[0]).toMatch(/Precip\. 0\.0 mm$/);
  });

  it('ends with the mean temperature and the totals', () => {
    listRowLabels(createRun());
    expect(screen.getByTestId('table-summary')).toHaveAccessibleName(
      /Mean 14.5 °C, Total 160.0 °C·days, Precip. 27.0 mm, Sun 76.0 h/,
    );
  });

  it('ignores a layout event from a row that a shorter table has removed', () => {
    listRowLabels(createRun());
    const { onLayout } = screen
      .UNSAFE_getAllByProps({ index: 10 })
      .flatMap((node) => node.findAllByType('View'))[0].props;
    screen.rerender(<SimulationTable {...createRun({ endDate: '2026-08-11' })} />);
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 44 } } })).not.toThrow();
  });

  it('mounts only a window of 731 rows', () => {
    expect(listRowLabels(createTargetRun(20_000)).length).toBeLessThan(100);
  });
});
