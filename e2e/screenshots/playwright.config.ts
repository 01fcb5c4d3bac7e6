import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

const LOCALES = { ja: 'ja-JP', en: 'en-US' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const projects = Object.entries(LOCALES).flatMap(([language, locale]) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig(baseConfig, {
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results/screenshots',
  projects,
});
