import { forEachInSlices } from '../services/forEachInSlices';

/** About 10 ms of validation on Hermes. */
export const ROWS_PER_CHUNK = 1000;

/** Calls `processRange` for consecutive ranges, without blocking the UI. */
export function forEachChunk(
  length: number,
  chunkLength: number,
  processRange: (start: number, end: number) => void,
): Promise<void> {
  const starts = Array.from(
    { length: Math.ceil(length / chunkLength) },
    (_, index) => index * chunkLength,
  );
  return forEachInSlices(starts, start =>
    processRange(start, Math.min(start + chunkLength, length)),
  );
}
