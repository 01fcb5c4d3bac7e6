import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { DateRange } from '@/domain/calendar';
import { isSameRange, listQuickRanges } from '@/domain/searchRange';
import { createThemedStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { playSelectionHaptic } from '@/utils/haptics';

interface QuickRangesProps {
  range: DateRange;
  bounds: DateRange;
  onSelect: (range: DateRange) => void;
}

/** Outlined and smaller than chips, so that they do not compete with the choice of data type. */
export function QuickRanges({ range, bounds, onSelect }: QuickRangesProps): ReactElement {
  const styles = useStyles();
  const { translate } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.row}>
      <EqualColumns minColumnWidth={MIN_PILL_WIDTH} gap={6}>
        {listQuickRanges(today, bounds).map((quickRange) => {
          const isCurrent = isSameRange(quickRange.range, range);
          const handlePress = (): void => {
            playSelectionHaptic();
            onSelect(quickRange.range);
          };
          return (
            <Touchable key={quickRange.id} style={styles.target} onPress={handlePress}>
              <View style={[styles.pill, isCurrent && styles.currentPill]}>
                <AppText variant="captionStrong" color={isCurrent ? 'accentText' : 'muted'}>
                  {translate(`search.quickRanges.${quickRange.id}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </EqualColumns>
    </View>
  );
}

const PILL_INSET = 6;
const MIN_PILL_WIDTH = 78;

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginVertical: -PILL_INSET },
  target: { flexGrow: 1, minHeight: SIZES.touchTarget, paddingVertical: PILL_INSET },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tight,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  currentPill: { borderColor: colors.accentText },
}));
