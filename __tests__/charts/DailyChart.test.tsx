import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';

import { DailyChart } from '@/components/charts/DailyChart';

import { createLineLayer } from './fixtures';
import {
  CHART_WIDTH,
  dragChart,
  getReadoutText,
  layOutChart,
  listPlotLabels,
  renderInProviders,
} from './renderChart';

jest.mock('victory-native/lib/components/victory-chart', () => ({
  VictoryChart: jest.fn(
    jest.requireActual('victory-native/lib/components/victory-chart').VictoryChart,
  ),
}));

function createChart(values, startDate = '2026-07-01') {
  const layer = createLineLayer(values);
  const content = {
    model: { startDate, dayCount: values.length, layers: [layer], cursorSeries: [layer] },
    legend: [],
    summary: 'Temperature chart',
    initialDayIndex: values.length - 1,
    getReadout: (dayIndex) => ({
      label: `day ${dayIndex}`,
      figures: [{ text: String(values[dayIndex]) }],
      unit: '°C',
      details: [],
    }),
  };
  return <DailyChart content={content} plotHeight={100} readoutSize="large" testID="chart" />;
}

function renderChart(values) {
  renderInProviders(createChart(values));
  return layOutChart('chart');
}

describe('plot', () => {
  it('labels values below zero, and zero itself', () => {
    expect(listPlotLabels(renderChart([-11, -3, 4]))).toEqual([
      '−10',
      '−5',
      '0',
      '5',
      '1 Jul',
      '2 Jul',
      '3 Jul',
    ]);
  });

  it('draws grid lines across the whole plot area', () => {
    const [{ props }] = renderChart([10, 20, 30]).getAllByTestId('grid-line');
    expect([props.x1, props.x2]).toEqual([0, expect.closeTo(CHART_WIDTH, -2)]);
  });

  it('draws a single day as a dot', () => {
    expect(renderChart([21]).getByTestId('dots-solid')).toBeOnTheScreen();
  });

  it('draws 731 days with as many paths as 3 days', () => {
    const countPaths = (dayCount) =>
      renderChart(Array(dayCount).fill(5)).UNSAFE_getAllByType('RNSVGPath').length;
    expect(countPaths(731)).toBe(countPaths(3));
  });
});

describe('cursor', () => {
  it('reads out the initial day before any touch', () => {
    renderChart([10, 20, 30]);
    expect(getReadoutText('chart')).toBe('day 2, 30 °C');
  });

  it('reads out the day under a drag', () => {
    renderChart([10, 20, 30]);
    dragChart('chart', [10, CHART_WIDTH / 2]);
    expect(getReadoutText('chart')).toBe('day 1, 20 °C');
  });

  it('reads out the day under a tap', () => {
    renderChart([10, 20, 30]);
    act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 10 }]));
    expect(getReadoutText('chart')).toBe('day 0, 10 °C');
  });

  it('stands on the vertex that Victory draws for its day', () => {
    const chart = renderChart([10, 20, 30]);
    dragChart('chart', [10]);
    const [, vertexX] = chart.getByTestId('line-solid').props.d.match(/^M([\d.]+)/);
    expect(chart.getByTestId('chart-cursor')).toHaveStyle({
      transform: [{ translateX: expect.closeTo(Number(vertexX), 1) }],
    });
  });

  it('does not re-render the plot while it moves', () => {
    renderChart(Array.from({ length: 731 }, (_, dayIndex) => dayIndex));
    const renderCount = VictoryChart.mock.calls.length;
    const readouts = new Set();
    for (let offset = 0; offset < 200; offset += 10) {
      dragChart('chart', [offset]);
      readouts.add(getReadoutText('chart'));
    }
    expect(readouts.size).toBe(20);
    expect(renderCount).toBeGreaterThan(0);
    expect(VictoryChart).toHaveBeenCalledTimes(renderCount);
  });

  it('keeps its date when the period moves', () => {
    renderChart([10, 20, 30]);
    dragChart('chart', [CHART_WIDTH / 2]);
    screen.rerender(createChart([20, 30, 40], '2026-07-02'));
    expect(getReadoutText('chart')).toBe('day 0, 20 °C');
  });

  it('disappears when its date leaves the period', () => {
    renderChart([10, 20, 30]);
    dragChart('chart', [10]);
    screen.rerender(createChart([1, 2], '2026-08-01'));
    expect(screen.queryByTestId('chart-cursor')).toBeNull();
  });
});

describe('screen reader', () => {
  it('hears the summary as the name of the chart', () => {
    renderChart([10, 20, 30]);
    expect(screen.getByRole('adjustable', { name: 'Temperature chart' })).toBeOnTheScreen();
  });

  it.each([
    ['decrement', 'day 1, 20 °C'],
    ['increment', 'day 2, 30 °C'],
  ])('moves within the period on %s', (actionName, expectedReadout) => {
    renderChart([10, 20, 30]);
    fireEvent(screen.getByTestId('chart'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getReadoutText('chart')).toBe(expectedReadout);
  });
});
