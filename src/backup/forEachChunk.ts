import { yieldToEventLoop } from '../services/yieldToEventLoop';

/** About 20 ms of validation on Hermes. */
export const ROWS_PER_CHUNK = 2000;

/** Calls `processRange` for consecutive ranges, yielding to the UI between. */
export async function forEachChunk(
  length: number,
  chunkLength: number,
  processRange: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; start += chunkLength) {
    if (start > 0) {
      await yieldToEventLoop();
    }
    processRange(start, Math.min(start + chunkLength, length));
  }
}
