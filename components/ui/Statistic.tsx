import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  /** A line under the figure that says what it rests on. */
  caption?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Statistic({ label, value, unit, caption, color, style, testID }: StatisticProps) {
  return (
    <View accessible style={style} testID={testID}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="statistic" color={color} style={styles.value}>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText variant="caption" color="muted">
            {unit}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tight,
    marginTop: 2,
  },
  value: { flexShrink: 1 },
});
