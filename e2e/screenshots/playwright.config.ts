import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { SceneOptions } from './scene';

const LOCALES = { ja: 'ja-JP', en: 'en-US' };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const projects = Object.entries(LOCALES).flatMap(([language, locale]) => [
  ...(['light', 'dark'] as const).flatMap((colorScheme) =>
    [REGULAR_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport },
    })),
  ),
  { name: `${language}-large-text`, use: { locale, viewport: REGULAR_VIEWPORT, fontScale: 2 } },
]);

export default defineConfig<SceneOptions>(baseConfig, {
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results/screenshots',
  use: { deviceScaleFactor: 2 },
  projects,
});
