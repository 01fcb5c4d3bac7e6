import type { PathProps } from 'react-native-svg';

import type { LineVariant } from './chartLayer';

type LineStyle = Pick<PathProps, 'strokeDasharray' | 'strokeOpacity'> & { strokeWidth: number };

/** Shared by the plot and the legend. A round cap turns the near-zero dash into a dot. */
export const LINE_STYLES: Record<LineVariant, LineStyle> = {
  solid: { strokeWidth: 2.25 },
  dotted: { strokeWidth: 2, strokeDasharray: [0.1, 4.5] },
  thin: { strokeWidth: 1.25, strokeOpacity: 0.75 },
  dashed: { strokeWidth: 1.25, strokeDasharray: [5, 4] },
};

export const HOLLOW_MARKER_STYLE = { radius: 3, strokeWidth: 1.5 };
export const SOLID_MARKER_STYLE = { radius: 5.5, strokeWidth: 2 };

/** Bars of normals, and the likely range. */
export const MUTED_FILL_OPACITY = 0.35;
