import { useContext } from 'react';

import { NarrowLayoutContext } from '@/contexts/ThemeContext';

/** True on a small phone, and on any phone whose font scale leaves as little room for text. */
export function useIsNarrow(): boolean {
  return useContext(NarrowLayoutContext);
}
