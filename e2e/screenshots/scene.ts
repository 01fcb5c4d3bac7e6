import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/baseConfig';
import type { Device } from '../support/device';
import { test as baseTest } from '../support/fixtures';
import { expectLabelledControls } from './accessibility';
import { emulateTextScaling, fitText } from './textScaling';

const TRANSITION_DURATION_MS = 400;
const MAX_CAPTURE_HEIGHT = 2600;

export interface SceneOptions {
  /** The phone's text size setting, where 2 is 200%. */
  fontScale: number;
}

const test = baseTest.extend<SceneOptions>({ fontScale: [1, { option: true }] });

type Capture = (name: string, options?: { isFullHeight?: boolean }) => Promise<void>;

/** How much taller the window must be for its scroll views to show all their content. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

/**
 * Drives the app through some states. `capture` writes screenshots/<project>/<name>.png and fails
 * the scene if a control lacks a role or an accessible name.
 */
export function defineScene(title: string, run: (app: Device, capture: Capture) => Promise<void>) {
  test(title, async ({ app, page, viewport, fontScale }, testInfo) => {
    await emulateTextScaling(page, fontScale);
    await run(app, async (name, { isFullHeight = false } = {}) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      if (isFullHeight) {
        const height = Math.min(
          viewport.height + (await measureOverflow(page)),
          MAX_CAPTURE_HEIGHT * fontScale,
        );
        await page.setViewportSize({ ...viewport, height });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
      }
      await fitText(page);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      });
      await expectLabelledControls(page, name);
      await page.setViewportSize(viewport);
    });
  });
}
