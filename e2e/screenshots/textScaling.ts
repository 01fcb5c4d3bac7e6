/**
 * Emulates the phone's text sizing, which react-native-web lacks: it reports a `fontScale` of 1
 * and ignores `maxFontSizeMultiplier`, `allowFontScaling` and `adjustsFontSizeToFit`.
 */
import { expect, type Page } from '@playwright/test';
import type { TextProps } from 'react-native';

declare global {
  /** Applies `adjustsFontSizeToFit`. Installed in the page by `emulateTextScaling`. */
  var fitScaledText: () => void;
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const BUNDLE_PATH_PATTERN = /\.(bundle|js)$/;
const FONT_SCALE_PATTERN = /fontScale: ?1,/g;

/** Makes `useWindowDimensions` report `fontScale`, since `Dimensions.set` throws in a browser. */
async function overrideReportedFontScale(page: Page, fontScale: number) {
  await page.route(
    (url) => BUNDLE_PATH_PATTERN.test(url.pathname),
    async (route) => {
      const response = await route.fetch();
      const source = await response.text();
      expect(source.search(FONT_SCALE_PATTERN), 'The bundle defines no fontScale').not.toBe(-1);
      await route.fulfill({
        response,
        body: source.replace(FONT_SCALE_PATTERN, `fontScale:${fontScale},`),
      });
    },
  );
}

/** Runs in the page, so it can refer to nothing else in this module. */
function installTextScaling(fontScale: number) {
  const TEXT_SELECTOR = '[dir="auto"], span[style*="font-size"], input, textarea';
  const SCALED_ATTRIBUTE = 'data-scaled-text';
  const FIT_STEP = 0.02;
  const DEFAULT_MINIMUM_FONT_SCALE = 0.25;

  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(`[${SCALED_ATTRIBUTE}] {
    font-size: calc(var(--font-size) * var(--fit-scale)) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets = [styleSheet];

  /** The props of the `Text` or `TextInput` that rendered `element`; the DOM omits them. */
  function getTextProps(element: Element): TextProps {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (entry?.[1] as Fiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.style) return fiber.memoizedProps;
    }
    return {};
  }

  function scaleText() {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
    const texts = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: getTextProps(element) };
    });
    for (const { element, fontSize, lineHeight, props } of texts) {
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(fontScale, maxScale || Infinity);
      const scaleLength = (length: string) =>
        length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
      element.style.setProperty('--font-size', scaleLength(fontSize));
      element.style.setProperty('--line-height', scaleLength(lineHeight));
      element.style.setProperty('--fit-scale', '1');
      element.setAttribute(SCALED_ATTRIBUTE, '');
    }
    return texts;
  }

  function isTruncated(element: Element): boolean {
    // Tall glyphs overflow their line by a few pixels; a hidden line overflows by much more.
    const halfLineHeight = parseFloat(getComputedStyle(element).lineHeight) / 2;
    return (
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + halfLineHeight
    );
  }

  globalThis.fitScaledText = () => {
    for (const { element, props } of scaleText()) {
      if (!props.adjustsFontSizeToFit) continue;
      const minScale = props.minimumFontScale ?? DEFAULT_MINIMUM_FONT_SCALE;
      for (let scale = 1 - FIT_STEP; scale >= minScale && isTruncated(element); scale -= FIT_STEP) {
        element.style.setProperty('--fit-scale', String(scale));
      }
    }
  };

  // Scaling before the next layout lets `onLayout` and virtualised lists measure the final sizes.
  if (fontScale !== 1) {
    new MutationObserver(scaleText).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  }
}

export async function emulateTextScaling(page: Page, fontScale: number) {
  if (fontScale !== 1) await overrideReportedFontScale(page, fontScale);
  await page.addInitScript(installTextScaling, fontScale);
}

export async function fitText(page: Page) {
  await page.evaluate(() => globalThis.fitScaledText());
}
