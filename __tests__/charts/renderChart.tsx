import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';

import { LocaleProvider } from '@/contexts/LocaleContext';

export const TODAY = '2026-08-26';
export const CHART_WIDTH = 326;

/** Renders `element` in English on TODAY, without the rest of the app. */
export function renderInProviders(element) {
  const store = configureStore({ reducer: () => ({ device: { today: TODAY } }) });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <LocaleProvider language="en">{children}</LocaleProvider>
    </Provider>
  );
  return render(element, { wrapper });
}

/** A chart draws its plot once it knows its width. Returns queries within the chart. */
export function layOutChart(testId) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  return within(screen.getByTestId(testId));
}

/** Drags through each of `offsets`, in points from the chart's left edge. */
export function dragChart(testId, offsets) {
  const events = offsets.map((offset) => ({ state: State.ACTIVE, x: offset }));
  act(() => fireGestureHandler(getByGestureTestId(`${testId}-pan`), events));
}

export function getReadoutText(testId) {
  return screen.getByTestId(testId).props['aria-valuetext'];
}

/** The texts drawn inside a plot: tick labels, target labels and the region's label. */
export function listPlotLabels(chart) {
  return chart.UNSAFE_getAllByType('RNSVGTSpan').map((span) => span.props.content);
}
