const TOLERANCE = 1e-12;
const MAX_ITERATION_COUNT = 100;

export interface Sample {
  readonly x: number;
  readonly y: number;
}

/**
 * Returns the root of `evaluate` between two samples of opposite sign, by
 * Ridders' method: it keeps the root bracketed, as bisection does, and needs
 * about a quarter of the evaluations.
 */
export function findRoot(
  evaluate: (x: number) => number,
  firstBound: Sample,
  secondBound: Sample,
): number {
  let start = firstBound;
  let end = secondBound;
  let estimate = start;
  for (let count = 0; count < MAX_ITERATION_COUNT; count += 1) {
    const middleX = (start.x + end.x) / 2;
    const middle = { x: middleX, y: evaluate(middleX) };
    const scale = Math.sqrt(middle.y ** 2 - start.y * end.y);
    if (scale === 0) {
      return middle.x;
    }
    const x =
      middle.x + ((middle.x - start.x) * Math.sign(start.y) * middle.y) / scale;
    if (Math.abs(x - estimate.x) < TOLERANCE) {
      return x;
    }
    estimate = { x, y: evaluate(x) };
    if (estimate.y === 0) {
      return x;
    }
    const estimateSign = Math.sign(estimate.y);
    if (Math.sign(middle.y) !== estimateSign) {
      start = middle;
    } else if (Math.sign(start.y) === estimateSign) {
      start = end;
    }
    end = estimate;
  }
  return estimate.x;
}
