export type Appearance = 'system' | 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4F5EF',
  card: '#FFFFFF',
  raised: '#ECEEE5',
  border: 'rgba(16, 20, 14, 0.09)',
  scrim: 'rgba(11, 13, 10, 0.5)',
  text: '#10140E',
  muted: '#5D6557',
  /** Fill of a selected chip or segment, and of a toast. */
  inverse: '#10140E',
  onInverse: '#F3F5EE',
  accent: '#C4EE6B',
  onAccent: '#10140E',
  /** Progress tracks and decorative rings on an accent fill. */
  onAccentTrack: 'rgba(16, 20, 14, 0.14)',
  accentText: '#3B6A0C',
  danger: '#C4301C',
  onDanger: '#FFFFFF',
  /** Mean and maximum temperature. Each series colour has a `Text` variant with 4.5:1 contrast. */
  warm: '#D4500F',
  warmText: '#B5420A',
  /** Minimum temperature and precipitation. */
  cool: '#2A6FD0',
  coolText: '#2262BC',
  sunshine: '#B98200',
  sunshineText: '#855E00',
  /** Background of the chart region that rests on normals. */
  chartShade: 'rgba(93, 101, 87, 0.09)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#0B0D0A',
  card: '#161913',
  raised: '#21251D',
  border: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F3F5EE',
  muted: '#9AA392',
  inverse: '#F3F5EE',
  onInverse: '#10140E',
  accent: '#C4EE6B',
  onAccent: '#10140E',
  onAccentTrack: 'rgba(16, 20, 14, 0.14)',
  accentText: '#C4EE6B',
  danger: '#FF7A68',
  onDanger: '#10140E',
  warm: '#FF9558',
  warmText: '#FF9558',
  cool: '#7DB6FF',
  coolText: '#7DB6FF',
  sunshine: '#FFCB4D',
  sunshineText: '#FFCB4D',
  chartShade: 'rgba(196, 238, 107, 0.05)',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const SPACING = { tight: 4, small: 8, gap: 12, gutter: 16, large: 24 } as const;
export const RADII = { field: 16, card: 24, sheet: 38, pill: 999 } as const;
export const SIZES = { touchTarget: 44, button: 54, field: 58, maxContentWidth: 640 } as const;
export const MOTION_DURATION_MS = 200;
