const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator: one seed always gives the same sequence. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number from `minimum` up to, but excluding, `maximum`. */
  getNumber(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + (this.state / MODULUS) * (maximum - minimum);
  }

  /** Both bounds are included. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getNumber(minimum, maximum + 1));
  }

  /** Approximates the standard normal distribution by three uniform values. */
  getNormal(): number {
    return (
      this.getNumber(-1, 1) + this.getNumber(-1, 1) + this.getNumber(-1, 1)
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)] as Item;
  }

  generateId(): string {
    return [
      this.getHexDigits(8),
      this.getHexDigits(4),
      `4${this.getHexDigits(3)}`,
      `8${this.getHexDigits(3)}`,
      this.getHexDigits(6) + this.getHexDigits(6),
    ].join('-');
  }

  private getHexDigits(digitCount: number): string {
    return this.getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }
}
