import {
  ExactDecimal,
  fromCents,
  multiplyUnitsByPrice,
  type Cents,
  type DecimalString,
} from '../numbers/money';

/**
 * Returns the number that, multiplied by `factor`, gives `product`: `preferred`
 * when it does, otherwise the one with the fewest decimal places.
 */
export function findOtherFactor(
  product: Cents,
  factor: DecimalString,
  preferred: DecimalString,
  maxPlaces: number,
): DecimalString {
  if (new ExactDecimal(factor).isZero()) {
    return preferred;
  }
  const quotient = new ExactDecimal(fromCents(product)).dividedBy(factor);
  const roundQuotient = (places: number) =>
    quotient.toDecimalPlaces(places).toFixed();
  const candidates = [
    preferred,
    ...Array.from({ length: maxPlaces }, (_, places) => roundQuotient(places)),
  ];
  return (
    candidates.find(
      candidate => multiplyUnitsByPrice(candidate, factor) === product,
    ) ?? roundQuotient(maxPlaces)
  );
}
