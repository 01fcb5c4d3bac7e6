/** Frames and captions some of the images that `npm run screenshots` writes, for both stores. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { DARK_THEME } from '../constants/theme';
import { findChromium } from '../e2e/support/baseConfig';

const CAPTIONS = {
  results: { ja: '収穫の日が、\n気温でわかる。', en: 'Know the day\nit ripens.' },
  home: {
    ja: 'ほ場ごとに保存。\n毎日、自動で更新。',
    en: 'Every field,\nupdated every day.',
  },
  'search-mean': {
    ja: '過去の気象も、\nグラフと表で。',
    en: 'Past weather as\na graph or a table.',
  },
};

const FONT_PATHS = {
  ja: 'noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
  en: 'bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
};

/** At a scale of 3, these give the 6.9-inch iPhone's 1320 × 2868 and Play's 9:16 at 1080 × 1920. */
const VIEWPORTS = { 'app-store': { width: 440, height: 956 }, play: { width: 360, height: 640 } };

function createPageHtml(language: 'ja' | 'en', sceneName: string, caption: string): string {
  const font = readFileSync(`node_modules/@expo-google-fonts/${FONT_PATHS[language]}`, 'base64');
  const image = readFileSync(`screenshots/${language}-light-390/${sceneName}.png`, 'base64');
  const { background, text, accent } = DARK_THEME.colors;
  return `
    <style>
      @font-face { font-family: Caption; src: url(data:font/ttf;base64,${font}); }
      body { margin: 0; padding: 0 6vw; overflow: hidden; background: ${background}; }
      h1 { margin: 6vh 2vw 4vh; font: 8.6vw/1.3 Caption; color: ${accent}; white-space: pre-line; }
      h1::first-line { color: ${text}; }
      img { width: 100%; border-radius: 6vw; }
    </style>
    <h1>${caption}</h1>
    <img src="data:image/png;base64,${image}">`;
}

async function writeScreenshots(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  for (const language of ['ja', 'en'] as const) {
    for (const [index, [sceneName, captions]] of Object.entries(CAPTIONS).entries()) {
      await page.setContent(createPageHtml(language, sceneName, captions[language]));
      for (const [store, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        await page.screenshot({
          path: `store-listing/screenshots/${store}-${language}-${index + 1}.jpg`,
          quality: 80,
        });
      }
    }
  }
  await browser.close();
}

void writeScreenshots();
