import { fireEvent, screen } from '@testing-library/react-native';

import { CumulativeChartCard } from '@/components/simulator/charts/CumulativeChartCard';
import { addDays } from '@/domain/calendar';

import {
  CHART_WIDTH,
  dragChart,
  getReadoutText,
  layOutChart,
  listPlotLabels,
  renderInProviders,
  TODAY,
} from './renderChart';
import { createRun, createTargetRun } from './simulationFixtures';

const CHART_ID = 'cumulative-chart';

function renderCard(props) {
  renderInProviders(<CumulativeChartCard {...props} />);
  return layOutChart(CHART_ID);
}

function countVertices(path) {
  return path.props.d.match(/[ML]/g).length;
}

function createBand(dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    date: addDays('2026-08-10', dayIndex),
    low: 10 * dayIndex,
    high: 20 * dayIndex,
  }));
}

describe('observed and normal days', () => {
  it('starts the shading at the reference date', () => {
    const chart = renderCard(createRun());
    const { x: left } = chart.getByTestId('shaded-region').props;
    const readouts = [left - 1, left + 1].map((offset) => {
      dragChart(CHART_ID, [offset]);
      return getReadoutText(CHART_ID);
    });
    expect(readouts).toEqual([
      expect.stringContaining('14 Aug · Observed'),
      expect.stringContaining('15 Aug · Normal'),
    ]);
  });

  it('draws the observed days solid', () => {
    expect(countVertices(renderCard(createRun()).getByTestId('line-solid'))).toBe(5);
  });

  it('continues dotted from the last observed day', () => {
    expect(countVertices(renderCard(createRun()).getByTestId('line-dotted'))).toBe(7);
  });

  it('shades nothing when the period is over', () => {
    expect(
      renderCard(createRun({ endDate: '2026-08-14' })).queryByTestId('shaded-region'),
    ).toBeNull();
  });

  it('marks a filled day', () => {
    const chart = renderCard(createRun({}, { meanC: [20, null, 20, 20, 20] }));
    expect(countVertices(chart.getByTestId('markers-hollow'))).toBe(1);
  });

  it.each([
    [TODAY, 'From today'],
    ['2026-08-15', 'From 15 Aug'],
  ])('labels normals that start on %s as "%s"', (referenceToday, expectedLabel) => {
    expect(
      listPlotLabels(renderCard(createRun({ referenceToday, endDate: '2026-09-30' }))),
    ).toContain(expectedLabel);
  });

  it('tells a screen reader what the total rests on', () => {
    renderCard(createRun());
    expect(screen.getByTestId(CHART_ID)).toHaveAccessibleName(
      'Accumulated chart, 10 – 20 Aug. Total 160.0 °C·days. Days observed: 5, filled: 0, normal: 6.',
    );
  });
});

describe('targets', () => {
  it('draws no target in pattern 1', () => {
    expect(renderCard(createRun()).queryByTestId('threshold')).toBeNull();
  });

  it('opens on the target day', () => {
    renderCard(createTargetRun(125));
    expect(getReadoutText(CHART_ID)).toContain('Mon 17 Aug · Normal, 130.0');
  });

  it('rises to the target on the end date in pattern 3', () => {
    renderCard(createRun({ pattern: 3, startDate: null, targetCD: 100 }));
    expect(getReadoutText(CHART_ID)).toContain('Thu 20 Aug · Normal, 100.0');
  });

  it('labels both targets of a harvest window', () => {
    const chart = renderCard({
      ...createTargetRun(125),
      secondTargetCD: 200,
      secondResult: createTargetRun(200).result,
    });
    expect(listPlotLabels(chart)).toEqual(
      expect.arrayContaining(['Target 125', 'Second target 200']),
    );
  });

  it('continues to the day of the second target', () => {
    renderCard({
      ...createTargetRun(125),
      secondTargetCD: 200,
      secondResult: createTargetRun(200).result,
    });
    dragChart(CHART_ID, [CHART_WIDTH]);
    expect(getReadoutText(CHART_ID)).toContain('24 Aug · Normal, 200.0');
  });

  it('marks no day when the target is not reached', () => {
    expect(renderCard(createTargetRun(20_000)).queryByTestId('markers-solid')).toBeNull();
  });
});

describe('likely range', () => {
  it('is read out past the end of the result', () => {
    renderCard({ ...createTargetRun(125), band: createBand(11) });
    dragChart(CHART_ID, [CHART_WIDTH]);
    expect(getReadoutText(CHART_ID)).toBe('Thu 20 Aug, —, Likely 100–200');
  });

  it('is cut two weeks after a short result', () => {
    renderCard({ ...createTargetRun(125), band: createBand(731) });
    dragChart(CHART_ID, [CHART_WIDTH]);
    expect(getReadoutText(CHART_ID)).toContain('31 Aug');
  });
});

describe('comparisons', () => {
  const totals = Array.from({ length: 11 }, (_, dayIndex) => 9 * (dayIndex + 1));

  it('starts with the lines off', () => {
    const chart = renderCard({ ...createRun(), normalTotals: totals, lastYearTotals: totals });
    expect(chart.queryAllByTestId(/line-(dashed|thin)/)).toEqual([]);
  });

  it.each([
    ['vs normal', 'line-dashed'],
    ['vs last year', 'line-thin'],
  ])('draws a line when "%s" is switched on', (name, lineId) => {
    const chart = renderCard({ ...createRun(), normalTotals: totals, lastYearTotals: totals });
    fireEvent.press(screen.getByRole('checkbox', { name }));
    expect(countVertices(chart.getByTestId(lineId))).toBe(11);
  });

  it('reads out a line that is switched on', () => {
    renderCard({ ...createRun(), lastYearTotals: totals });
    fireEvent.press(screen.getByRole('checkbox', { name: 'vs last year' }));
    expect(getReadoutText(CHART_ID)).toContain('Last year 99.0');
  });

  it('offers no switch for a comparison without data', () => {
    renderCard({ ...createRun(), normalTotals: totals });
    expect(screen.queryByRole('checkbox', { name: 'vs last year' })).toBeNull();
  });
});
