import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { type FontRole, getFontFamily } from '@/constants/typography';

interface PlotLabelProps {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: string;
  fontSize: number;
  fontRole?: FontRole;
}

/** From the middle of a digit down to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

export function PlotLabel({
  text,
  x,
  y,
  anchor,
  color,
  fontSize,
  fontRole = 'regular',
}: PlotLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      textAnchor={anchor}
      fill={color}
      fontSize={fontSize}
      fontFamily={getFontFamily(fontRole, text)}
    >
      {text}
    </Text>
  );
}
