const MAX_TAP_DISTANCE = 10;

/**
 * A page moves with the mouse during a swipe, so the browser then clicks the
 * row under the pointer. A finger on a phone does not.
 */
export function ignoreClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), {
    capture: true,
  });
  window.addEventListener(
    'click',
    event => {
      // A click from the keyboard has a `detail` of 0 and no position.
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
