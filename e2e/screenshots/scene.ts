import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/baseConfig';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';

const TRANSITION_DURATION_MS = 400;
const MAX_CAPTURE_HEIGHT = 2600;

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

/** Drives the app through some states. `capture` writes screenshots/<project>/<name>.png. */
export function defineScene(title: string, run: (app: Device, capture: Capture) => Promise<void>) {
  test(title, async ({ app, page, viewport }, testInfo) => {
    await run(app, async (name, { isFullHeight = false } = {}) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      if (isFullHeight) {
        const height = Math.min(
          viewport.height + (await measureOverflow(page)),
          MAX_CAPTURE_HEIGHT,
        );
        await page.setViewportSize({ ...viewport, height });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
      }
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      });
      await page.setViewportSize(viewport);
    });
  });
}
