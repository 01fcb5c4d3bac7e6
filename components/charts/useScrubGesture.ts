import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { getDayIndexAt, type PlotFrame } from './geometry/plotFrame';

/** A touch that first moves this far vertically belongs to the scroll view; horizontally, to the cursor. */
const DIRECTION_THRESHOLD = 8;

/** Reports the day under a tap or a horizontal drag. */
export function useScrubGesture(
  frame: PlotFrame,
  onSelectDay: (dayIndex: number) => void,
  testId: string,
): ComposedGesture {
  return useMemo(() => {
    const selectDayAt = (event: { x: number }): void => onSelectDay(getDayIndexAt(frame, event.x));
    const pan = Gesture.Pan()
      .withTestId(`${testId}-pan`)
      .runOnJS(true)
      .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .onStart(selectDayAt)
      .onUpdate(selectDayAt);
    const tap = Gesture.Tap()
      .withTestId(`${testId}-tap`)
      .runOnJS(true)
      .maxDistance(DIRECTION_THRESHOLD)
      .onStart(selectDayAt);
    return Gesture.Race(pan, tap);
  }, [frame, onSelectDay, testId]);
}
