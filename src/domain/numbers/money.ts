import Decimal from 'decimal.js';

/** A stored number in plain notation, such as `-1234.5`. */
export type DecimalString = string;

/** An exact amount of money in hundredths of the base currency. */
export type Cents = bigint;

/** The default precision of 20 digits is too low for units × price. */
export const ExactDecimal = Decimal.clone({
  precision: 50,
  rounding: Decimal.ROUND_HALF_UP,
});

/** Converts an `amount` that has at most two decimal places. */
export function toCents(amount: DecimalString): Cents {
  const pointIndex = amount.indexOf('.');
  if (pointIndex === -1) {
    return BigInt(`${amount}00`);
  }
  return BigInt(
    amount.slice(0, pointIndex) + amount.slice(pointIndex + 1).padEnd(2, '0'),
  );
}

/** Returns the stored form of `cents`, always with two decimal places. */
export function fromCents(cents: Cents): DecimalString {
  const digits = getAbsoluteCents(cents).toString().padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function getAbsoluteCents(cents: Cents): Cents {
  return cents < 0n ? -cents : cents;
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, amount) => sum + amount, 0n);
}

/** Rounds half away from zero. */
function roundToCents(amount: Decimal.Value): Cents {
  return toCents(new ExactDecimal(amount).toFixed(2));
}

export function multiplyUnitsByPrice(
  units: DecimalString,
  price: DecimalString,
): Cents {
  return roundToCents(new ExactDecimal(units).times(price));
}

/** For chart geometry and the XIRR solver only: the result can be inexact. */
export function centsToNumber(cents: Cents): number {
  return Number(cents) / 100;
}

/**
 * Returns `part / whole` as a percentage with one decimal place, rounded half
 * away from zero, or null when `whole` is 0.
 */
export function calculatePercent(part: Cents, whole: Cents): number | null {
  if (whole === 0n) {
    return null;
  }
  const percent = new ExactDecimal(part.toString())
    .times(100)
    .dividedBy(whole.toString())
    .toDecimalPlaces(1);
  return percent.isZero() ? 0 : percent.toNumber();
}
