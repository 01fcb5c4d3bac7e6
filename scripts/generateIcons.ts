/** Draws the app's icons and store graphics, and rasterises them with Chromium. */
import { chromium } from '@playwright/test';

import { DARK_THEME } from '../constants/theme';
import { findChromium } from '../e2e/support/baseConfig';

const { accent, background, sunshine } = DARK_THEME.colors;

/** A rising heat sum whose last bar is a stem that bears the sun as its fruit, in a 100 × 100 box. */
function drawMark(barColor: string, fruitColor: string): string {
  return `
    <g fill="${barColor}">
      <rect x="4" y="74" width="15" height="24" rx="7.5" opacity="0.55" />
      <rect x="26" y="60" width="15" height="38" rx="7.5" opacity="0.78" />
      <rect x="48" y="50" width="15" height="48" rx="7.5" />
      <rect x="70" y="38" width="15" height="60" rx="7.5" />
      <path d="M64 42C46 44 33 34 31 17C49 15 62 25 64 42Z" />
    </g>
    <circle cx="77.5" cy="17" r="15" fill="${fruitColor}" />`;
}

function drawBackground(width: number, height: number): string {
  return `
    <radialGradient id="glow" cx="1" cy="0" r="1.05">
      <stop offset="0" stop-color="#34451A" /><stop offset="1" stop-color="${background}" />
    </radialGradient>
    <rect width="${width}" height="${height}" fill="url(#glow)" />`;
}

interface ImageSpec {
  path: string;
  width: number;
  height?: number;
  /** The mark's size as a fraction of the height. */
  markScale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

// Android crops an adaptive icon to as little as a circle of 61% of its width.
const IMAGES: ImageSpec[] = [
  { path: 'assets/icon.png', width: 1024, markScale: 0.6, isOpaque: true },
  { path: 'assets/adaptive-icon.png', width: 1024, markScale: 0.42 },
  { path: 'assets/monochrome-icon.png', width: 1024, markScale: 0.42, isMonochrome: true },
  { path: 'assets/notification-icon.png', width: 96, markScale: 0.86, isMonochrome: true },
  { path: 'assets/splash-icon.png', width: 1024, markScale: 0.62 },
  { path: 'store-listing/play-icon.png', width: 512, markScale: 0.6, isOpaque: true },
  {
    path: 'store-listing/feature-graphic.png',
    width: 1024,
    height: 500,
    markScale: 0.6,
    isOpaque: true,
  },
];

function drawImage({
  width,
  height = width,
  markScale,
  isOpaque,
  isMonochrome,
}: ImageSpec): string {
  const markSize = height * markScale;
  return `
    <svg width="${width}" height="${height}" style="position: fixed; inset: 0">
      ${isOpaque ? drawBackground(width, height) : ''}
      <svg x="${(width - markSize) / 2}" y="${(height - markSize) / 2}" width="${markSize}" height="${markSize}" viewBox="0 0 100 100">
        ${isMonochrome ? drawMark('#FFFFFF', '#FFFFFF') : drawMark(accent, sunshine)}
      </svg>
    </svg>`;
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.width, height: image.height ?? image.width });
    await page.setContent(drawImage(image));
    await page.screenshot({ path: image.path, omitBackground: !image.isOpaque });
  }
  await browser.close();
}

void writeImages();
