import type { NumberKind } from '../limits';
import {
  fromCents,
  getAbsoluteCents,
  type Cents,
  type DecimalString,
} from '../numbers/money';
import { getLocaleTag, type RegionSettings } from '../regionSettings';

export const HIDDEN_AMOUNT = '••••';

const MINUS_SIGN = '−';
const THOUSANDS_POSITIONS = /\B(?=(\d{3})+$)/g;
const INDIAN_GROUP_POSITIONS = /\B(?=(\d{2})*\d{3}$)/g;
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

function getSign(amount: Cents | number, positiveSign = ''): string {
  if (amount < 0) {
    return MINUS_SIGN;
  }
  return amount > 0 ? positiveSign : '';
}

/**
 * Intl supplies only the currency symbol, its position and the group sizes. The
 * digits are written here, because Hermes cannot format a bigint, and because
 * the device's separators can differ from those of the locale tag.
 */
function readNumberLayout(region: RegionSettings, currency: string) {
  const localeTag = getLocaleTag(region);
  const sample = new Intl.NumberFormat(localeTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const [prefix = '', suffix = ''] = sample.split('1');
  const isIndianGrouping = /^1\D00\D000$/.test(
    new Intl.NumberFormat(localeTag).format(100_000),
  );
  return {
    prefix,
    suffix,
    groupPositions: isIndianGrouping
      ? INDIAN_GROUP_POSITIONS
      : THOUSANDS_POSITIONS,
  };
}

export function createAmountFormatters(
  region: RegionSettings,
  currency: string,
  areAmountsHidden: boolean,
) {
  const { decimalSeparator, groupingSeparator } = region;
  const { prefix, suffix, groupPositions } = readNumberLayout(region, currency);

  function formatDigits(
    number: DecimalString,
    minimumPlaces: number,
    isGrouped = true,
  ): string {
    const [integer = '', storedFraction = ''] = number.split('.');
    const fraction = storedFraction
      .replace(/0+$/, '')
      .padEnd(minimumPlaces, '0');
    return (
      (isGrouped
        ? integer.replace(groupPositions, groupingSeparator)
        : integer) + (fraction && decimalSeparator + fraction)
    );
  }

  function mask(text: string): string {
    return areAmountsHidden ? HIDDEN_AMOUNT : text;
  }

  function formatMagnitude(cents: Cents): string {
    return (
      prefix + formatDigits(fromCents(getAbsoluteCents(cents)), 2) + suffix
    );
  }

  function formatCompactMagnitude(amount: number): string {
    const magnitude = Number(Math.abs(amount).toPrecision(3));
    const unit = COMPACT_UNITS.find(({ size }) => magnitude >= size);
    return (
      formatDigits((magnitude / (unit?.size ?? 1)).toFixed(2), 0) +
      (unit?.suffix ?? '')
    );
  }

  function formatPercentWithSign(
    percent: number | null,
    positiveSign: string,
  ): string {
    if (percent === null) {
      return '—';
    }
    const digits = Math.abs(percent).toFixed(1);
    return `${getSign(Number(digits) * Math.sign(percent), positiveSign)}${formatDigits(digits, 1)}%`;
  }

  return {
    areAmountsHidden,
    currencySymbol: (prefix + suffix).trim(),
    isCurrencySymbolFirst: prefix !== '',

    /** `$1,234.50` or `−$1,234.50`. */
    formatMoney: (cents: Cents) =>
      mask(getSign(cents) + formatMagnitude(cents)),

    /** `+$1,234.50`, `−$1,234.50` or `$0.00`. */
    formatSignedMoney: (cents: Cents) =>
      mask(getSign(cents, '+') + formatMagnitude(cents)),

    /** `formatMoney`, split before the decimal separator. */
    formatMoneyParts(cents: Cents): { whole: string; fraction: string } {
      if (areAmountsHidden) {
        return { whole: HIDDEN_AMOUNT, fraction: '' };
      }
      const text = getSign(cents) + formatMagnitude(cents);
      const splitIndex =
        text.length - suffix.length - decimalSeparator.length - 2;
      return {
        whole: text.slice(0, splitIndex),
        fraction: text.slice(splitIndex),
      };
    },

    /** `1.25M`, to three significant digits. `amount` is in whole currency units. */
    formatCompactNumber: (amount: number) =>
      mask(getSign(amount) + formatCompactMagnitude(amount)),

    /** `$1.25M`. */
    formatCompactMoney: (amount: number) =>
      mask(getSign(amount) + prefix + formatCompactMagnitude(amount) + suffix),

    /** Unrounded, with at least two places. */
    formatPrice: (price: DecimalString) =>
      mask(prefix + formatDigits(price, 2) + suffix),

    /** Unrounded. `units` is not negative. */
    formatUnits: (units: DecimalString) => mask(formatDigits(units, 0)),

    /** `12.5%` for 12.5, and `—` for null. */
    formatPercent: (percent: number | null) =>
      formatPercentWithSign(percent, ''),

    /** `+12.5%` for 12.5, and `—` for null. */
    formatSignedPercent: (percent: number | null) =>
      formatPercentWithSign(percent, '+'),

    /** `1,200` for a count of rows. Never hidden. */
    formatInteger: (count: number) => formatDigits(String(count), 0),

    /** The editable text of a number field. The field itself hides it. */
    formatFieldNumber: (number: DecimalString, kind: NumberKind) =>
      formatDigits(number, kind === 'units' ? 0 : 2, kind === 'money'),
  };
}
