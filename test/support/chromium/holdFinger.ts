import type { Locator } from '@playwright/test';

const HOLD_MS = 600;

/** Touches and holds the element. A fraction is a share of its width. */
export async function holdFinger(locator: Locator, startFraction: number) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);

  function dispatchTouch(type, fractions: number[]) {
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fractions.map(fraction => ({
        x: x + width * fraction,
        y: y + height / 2,
      })),
    });
  }

  await dispatchTouch('touchStart', [startFraction]);
  await page.waitForTimeout(HOLD_MS);
  return {
    moveTo: (fraction: number) => dispatchTouch('touchMove', [fraction]),
    release: () => dispatchTouch('touchEnd', []),
  };
}
