import type { ProgressListener } from './progress';
import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_DURATION_MS = 25;

/** Visits every item, and yields to the UI after each time slice. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let sliceStart = Date.now();
  let visitedCount = 0;
  for (const item of items) {
    visitItem(item);
    visitedCount += 1;
    if (Date.now() - sliceStart >= SLICE_DURATION_MS) {
      onProgress?.(visitedCount / items.length);
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
  }
}
