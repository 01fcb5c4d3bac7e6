import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** The rows are separate list items, so each draws its own slice of the card around the table. */
export const useTableStyles = createThemedStyles(({ colors }) => ({
  slice: {
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  topSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottomSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  highlightedSlice: { backgroundColor: colors.raised },
  content: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingVertical: 6 },
  separator: { borderBottomWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center' },

  stackedLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.small,
  },
}));
