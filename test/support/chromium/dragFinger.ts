import type { Page } from '@playwright/test';

const STEP_COUNT = 8;
const FRAME_SECONDS = 0.016;

interface Point {
  x: number;
  y: number;
}

/** The events carry timestamps one frame apart, which gives them a velocity. */
export async function dragFinger(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;

  function dispatchTouch(type, touchPoints: Point[]) {
    timestamp += FRAME_SECONDS;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp,
    });
  }

  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await dispatchTouch('touchMove', [
      {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      },
    ]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
