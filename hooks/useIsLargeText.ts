import { useWindowDimensions } from 'react-native';

/** Just above iOS's largest standard size, so that only its accessibility sizes count as large. */
const LARGE_FONT_SCALE = 1.4;

/** True when the font scale leaves no room for two texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
