import { countDays } from './arithmetic';

// Each read of a global is slow in Jest's sandbox.
const { abs, exp, min, sign } = Math;

// The search runs over log(1 + rate). The upper limit is above the ratio of the
// largest storable amount to one cent.
const MIN_LOG_GROWTH = Math.log(1e-6);
const MAX_LOG_GROWTH = Math.log(1e16);
const GRID_STEP_RATIO = 0.02;
const BISECTION_COUNT = 40;

/** Returns the present value as a fraction of the sum of its absolute terms. */
function createResidualFunction(amounts) {
  const terms = amounts.map(({ date, cents }) => ({
    years: countDays(amounts[0].date, date) / 365,
    amount: Number(cents),
  }));
  return logGrowth => {
    // Discounting to the end with the largest factor prevents an overflow.
    const originYears = logGrowth < 0 ? terms.at(-1).years : 0;
    let sum = 0;
    let absoluteSum = 0;
    for (const { years, amount } of terms) {
      const term = amount * exp(logGrowth * (originYears - years));
      sum += term;
      absoluteSum += abs(term);
    }
    return sum / absoluteSum;
  };
}

/** Returns the rate of the first sign change between 0 and `limit`, if any. */
function scanForRoot(getResidual, limit) {
  const initialSign = sign(getResidual(0));
  const hasInitialSign = point => sign(getResidual(point)) === initialSign;
  let inner = 0;
  let outer = 0;
  while (hasInitialSign(outer)) {
    if (outer === limit) {
      return undefined;
    }
    inner = outer;
    const distance = abs(inner) * (1 + GRID_STEP_RATIO) + 0.005;
    outer = sign(limit) * min(distance, abs(limit));
  }
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middle = (inner + outer) / 2;
    [inner, outer] = hasInitialSign(middle) ? [middle, outer] : [inner, middle];
  }
  return Math.expm1(outer);
}

function isLongEnough({ amounts, isTotalLoss, today }) {
  return (
    amounts.length > 0 &&
    countDays(amounts[0].date, isTotalLoss ? today : amounts.at(-1).date) >= 365
  );
}

/** Returns the root nearest zero that a grid search finds, or null. */
export function calculateAnnualRate(input) {
  if (!isLongEnough(input)) {
    return null;
  }
  if (input.isTotalLoss) {
    return -1;
  }
  const getResidual = createResidualFunction(input.amounts);
  if (getResidual(0) === 0) {
    return 0;
  }
  const roots = [MIN_LOG_GROWTH, MAX_LOG_GROWTH]
    .flatMap(limit => scanForRoot(getResidual, limit) ?? [])
    .sort((first, second) => abs(first) - abs(second));
  return roots[0] ?? null;
}

/**
 * The grid can step over two close roots, so a true root that is nearer zero
 * than the grid's is correct too.
 */
export function isAnnualRateCorrect(rate, input) {
  const naiveRate = calculateAnnualRate(input);
  if (rate === null || !isLongEnough(input) || input.isTotalLoss) {
    return rate === naiveRate;
  }
  const isRoot =
    abs(createResidualFunction(input.amounts)(Math.log1p(rate))) < 1e-6;
  const maxMagnitude = abs(naiveRate ?? Infinity) * (1 + 1e-6) + 1e-6;
  return isRoot && abs(rate) <= maxMagnitude;
}
