import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

import type { Readout } from './chartContent';

export type ReadoutSize = 'large' | 'small';

interface ChartReadoutProps {
  readout: Readout;
  size: ReadoutSize;
}

/** Above this font scale the label and the figures no longer fit side by side. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.25;
/** Text that never wraps keeps the readout's height fixed while the cursor moves. */
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, isTabular: true };

export function formatReadout({ label, figures, unit, details }: Readout): string {
  const figureText = figures.map(({ text }) => text).join(' / ');
  return [label, unit ? `${figureText} ${unit}` : figureText, ...details].join(', ');
}

export function ChartReadout({ readout, size }: ChartReadoutProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View testID="chart-readout">
      <View style={!isStacked && styles.row}>
        <AppText
          {...SINGLE_LINE_PROPS}
          variant={size === 'large' ? 'secondary' : 'caption'}
          color="muted"
          style={styles.label}
        >
          {readout.label}
        </AppText>
        <View style={styles.figures}>
          {readout.figures.map(({ text, color }, figureIndex) => (
            <Fragment key={figureIndex}>
              {figureIndex > 0 && <AppText color="muted">/</AppText>}
              <AppText
                isTabular
                variant={size === 'large' ? 'title' : 'captionStrong'}
                color={color}
              >
                {text}
              </AppText>
            </Fragment>
          ))}
          {readout.unit !== undefined && (
            <AppText variant="caption" color="muted">
              {readout.unit}
            </AppText>
          )}
        </View>
      </View>
      {readout.details.map((detail, detailIndex) => (
        <AppText
          key={detailIndex}
          {...SINGLE_LINE_PROPS}
          variant="caption"
          color="muted"
          align={isStacked ? 'left' : 'right'}
        >
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  label: { flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tight },
});
