import { SeededRandom } from '../../dev/samples/SeededRandom';
import { toCents } from '../../src/domain/numbers/money';
import { addDays } from './naive/arithmetic';

const NAMES = [
  'Fund',
  'fund',
  'Savings',
  'Pension',
  'Total',
  'Müller, "A"',
  '=1+1',
  "'; DROP TABLE views; --",
  '日本株 😀',
  '2026-01-31',
];
const NOTES = [null, null, 'Fee', 'Closed', 'Estimated', 'two\nlines'];
const LIMIT_AMOUNTS = ['0', '0', '0.01', '9999999999999.99'];

/** Generates what a user can enter in the forms, with many equal values. */
export class RandomInput extends SeededRandom {
  getBoolean(probability = 0.5) {
    return this.getNumber(0, 1) < probability;
  }

  /** Undefined leaves a field at its default. */
  getOptional(value, probability = 0.3) {
    return this.getBoolean(probability) ? value : undefined;
  }

  getOptionalBoolean() {
    return this.pickItem([undefined, true, false]);
  }

  pickSubset(items, probability = 0.3) {
    return items.filter(() => this.getBoolean(probability));
  }

  pickName() {
    return this.pickItem(NAMES);
  }

  pickNote() {
    return this.pickItem(NOTES);
  }

  getMoney() {
    return this.getBoolean(0.04)
      ? this.pickItem(LIMIT_AMOUNTS)
      : this.getDecimal(20_000, 2);
  }

  getPositiveCents() {
    return toCents(this.getMoney()) || 1n;
  }

  getSignedCents() {
    return this.getPositiveCents() * (this.getBoolean(0.7) ? 1n : -1n);
  }

  getUnits() {
    return this.getBoolean(0.05) ? '0' : this.getDecimal(100, 6);
  }

  getPrice() {
    return this.getBoolean(0.04)
      ? this.pickItem(LIMIT_AMOUNTS)
      : this.getDecimal(300, 8);
  }

  /** Often repeats one of `usedDates`. Tomorrow is invalid input. */
  getRecordDate(today, usedDates = []) {
    return this.pickItem([
      today,
      today,
      addDays(today, this.getInteger(-3, 1)),
      addDays(today, -this.getInteger(1, 120)),
      addDays(today, -this.getInteger(1, 900)),
      this.pickItem([today, ...usedDates]),
    ]);
  }

  private getDecimal(maximum, maxPlaceCount) {
    const placeCount = this.pickItem([0, 2, maxPlaceCount]);
    return this.getNumber(1, maximum).toFixed(placeCount);
  }
}
