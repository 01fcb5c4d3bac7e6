import { type ReactElement, useCallback, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/theme';
import { addDays, getDayDifference, type IsoDate } from '@/domain/calendar';

import type { ChartContent } from './chartContent';
import { ChartCursor } from './ChartCursor';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { ChartReadout, formatReadout, type ReadoutSize } from './ChartReadout';
import { clampValue } from './geometry/plotFrame';
import { usePlotLayout } from './usePlotLayout';
import { useScrubGesture } from './useScrubGesture';

interface DailyChartProps {
  content: ChartContent;
  plotHeight: number;
  readoutSize: ReadoutSize;
  testID: string;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A plot with one slot per day, a cursor, and a readout of the cursor's day above it. */
export function DailyChart({
  content,
  plotHeight,
  readoutSize,
  testID,
}: DailyChartProps): ReactElement {
  const { model, legend, summary, initialDayIndex, getReadout } = content;
  const { startDate, dayCount } = model;
  const [width, setWidth] = useState(0);
  // A date, unlike an index, still names the same day after the period changes.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const selectDay = useCallback(
    (index: number) => setSelectedDate(addDays(startDate, index)),
    [startDate],
  );

  const layout = usePlotLayout(model, width, plotHeight);
  const gesture = useScrubGesture(layout.frame, selectDay, testID);

  const selectedIndex = selectedDate === null ? -1 : getDayDifference(startDate, selectedDate);
  const hasSelection = selectedIndex >= 0 && selectedIndex < dayCount;
  const dayIndex = hasSelection ? selectedIndex : initialDayIndex;
  const readout = getReadout(dayIndex);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectDay(clampValue(dayIndex + step, 0, dayCount - 1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={summary}
      aria-valuetext={formatReadout(readout)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      testID={testID}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      <ChartReadout readout={readout} size={readoutSize} />
      <View style={{ height: layout.frame.height }}>
        {width > 0 && (
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false}>
              <ChartPlot model={model} layout={layout} />
              {hasSelection && (
                <ChartCursor frame={layout.frame} dayIndex={dayIndex} series={model.cursorSeries} />
              )}
            </View>
          </GestureDetector>
        )}
      </View>
      {legend.length > 0 && <ChartLegend entries={legend} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: SPACING.tight } });
