import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

const SURFACES = ['background', 'card', 'raised'];
const TEXT_COLORS = [
  'text',
  'muted',
  'accentText',
  'danger',
  'warmText',
  'coolText',
  'sunshineText',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['onDanger', 'danger'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['warm', 'cool', 'sunshine'])(
    'the %s series on a card has a contrast of 3',
    (series) => {
      expect(getContrastRatio(colors[series], colors.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
