import { yieldToEventLoop } from '../services/yieldToEventLoop';

const SLICE_DURATION_MS = 25;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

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

/** Maps the progress of one step onto the range `start`..`end` of a task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}
