import fc from 'fast-check';
import {
  calculatePercent,
  fromCents,
  multiplyUnitsByPrice,
  toCents,
} from '../../../src/domain/numbers/money';

test('toCents reverses fromCents', () => {
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 18n), 10n ** 18n), cents => {
      expect(toCents(fromCents(cents))).toBe(cents);
    }),
  );
});

test.each([
  ['12', 1200n],
  ['12.5', 1250n],
  ['-0.05', -5n],
])('toCents reads %s', (amount, expected) => {
  expect(toCents(amount)).toBe(expected);
});

test('units × price rounds a half cent up', () => {
  // 1.5 × 6.67 = 10.005
  expect(multiplyUnitsByPrice('1.5', '6.67')).toBe(1001n);
});

test('units × price keeps more than 20 significant digits', () => {
  // The exact product is 1000000490099.99499999999999, just under a half cent.
  expect(multiplyUnitsByPrice('1000000500100.000001', '0.99999999')).toBe(
    1000000490099_99n,
  );
});

test.each([
  [1n, 2000n, 0.1],
  [-1n, 2000n, -0.1],
  [-1n, 100_000n, 0],
  [5n, 0n, null],
])('calculatePercent(%p, %p) is %p', (part, whole, expected) => {
  expect(calculatePercent(part, whole)).toBe(expected);
});
