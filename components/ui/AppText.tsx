import { Children, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import {
  containsJapanese,
  FONT_FAMILIES,
  getFontFamily,
  splitByScript,
  TABULAR_DIGITS,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for tables and readouts. */
  isTabular?: boolean;
}

/** Shrinks titles and figures so that a narrow screen breaks their lines where a wide one does. */
const NARROW_DISPLAY_SCALE = 0.86;
/**
 * On iOS, rounding can leave a frame just shorter than its lines. The last line is then cut off, and
 * `adjustsFontSizeToFit` shrinks to 4 points. This makes the measured height round up by one pixel.
 * https://github.com/react/react-native/issues/53450
 */
export const LINE_HEIGHT_EPSILON = Platform.OS === 'ios' ? 0.001 : 0;
const JAPANESE_DISPLAY_STYLE: TextStyle = { fontFamily: FONT_FAMILIES.japaneseStrong };

/** Keeps the digits of a figure such as "9月9日" in the display face, which has no Japanese glyphs. */
function renderScriptRuns(text: string): ReactNode {
  return splitByScript(text).map((run, index) =>
    containsJapanese(run) ? (
      <Text key={index} style={JAPANESE_DISPLAY_STYLE}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { fontRole, fontSize, lineHeight, maxFontScale } = TEXT_VARIANTS[variant];
  const sizeScale = useIsNarrow() && fontRole === 'display' ? NARROW_DISPLAY_SCALE : 1;
  const ownText = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const isMixedFigure =
    fontRole === 'display' &&
    ownText === children &&
    /\d/.test(ownText) &&
    containsJapanese(ownText);
  const fontFamily = isMixedFigure ? FONT_FAMILIES.display : getFontFamily(fontRole, ownText);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="standard"
      {...textProps}
      style={[
        {
          fontFamily,
          fontSize: Math.round(fontSize * sizeScale),
          lineHeight: Math.round(lineHeight * sizeScale) + LINE_HEIGHT_EPSILON,
          color: colors[color],
          textAlign: align,
          includeFontPadding: false,
        },
        isTabular && TABULAR_DIGITS,
        style,
      ]}
    >
      {isMixedFigure ? renderScriptRuns(ownText) : children}
    </Text>
  );
}
