import fs from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_HEIGHT = 4000;
const MAX_ATTEMPT_COUNT = 6;
const SETTLE_INTERVAL_MS = 150;

export interface CaptureOptions {
  /** Makes the window as tall as the content of the screen's scroll view. */
  isFullLength?: boolean;
}

/** SCREENSHOT_VARIANT, such as `dark-320`, `light` or `390`, selects variants. */
export function getColorSchemes(width: number) {
  return COLOR_SCHEMES.filter(scheme =>
    `${scheme}-${width}`.includes(process.env.SCREENSHOT_VARIANT ?? ''),
  );
}

/** Runs in the page. Measures the scroll view at the centre of the window. */
function measureHiddenHeight() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (element && !/auto|scroll/.test(getComputedStyle(element).overflowY)) {
    element = element.parentElement;
  }
  return element ? element.scrollHeight - element.clientHeight : 0;
}

/** Repeats, because a virtualised list grows as more of its rows render. */
async function growViewport(page: Page) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const { width, height } = page.viewportSize();
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight === 0 || height === MAX_HEIGHT) {
      return;
    }
    await page.setViewportSize({
      width,
      height: Math.min(height + hiddenHeight, MAX_HEIGHT),
    });
  }
}

/** Waits for two equal images in a row. A spinner ends the wait by count. */
async function takeSettledScreenshot(page: Page) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

/** Writes `<pathPrefix>.<scheme>-<width>.png` for each selected scheme. */
export async function captureScreen(
  page: Page,
  pathPrefix: string,
  { isFullLength }: CaptureOptions = {},
) {
  const viewport = page.viewportSize();
  fs.mkdirSync(path.dirname(pathPrefix), { recursive: true });
  if (isFullLength) {
    await growViewport(page);
  }
  for (const colorScheme of getColorSchemes(viewport.width)) {
    await page.emulateMedia({ colorScheme });
    fs.writeFileSync(
      `${pathPrefix}.${colorScheme}-${viewport.width}.png`,
      await takeSettledScreenshot(page),
    );
  }
  await page.setViewportSize(viewport);
}
