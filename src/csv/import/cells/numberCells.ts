import {
  ExactDecimal,
  type DecimalString,
} from '../../../domain/numbers/money';
import {
  isCurrency,
  parseNumber,
  stripNumberDecoration,
} from '../../../domain/numbers/parseNumber';

export type DecimalMark = '.' | ',';

const PLACEHOLDER = /^([-—]+|n\/?a|n\.a\.)$/i;

/** How a spreadsheet saves a very large or very small number. */
const EXPONENT_NOTATION = /^-?\d([.,]\d+)?e[+-]\d{1,2}$/i;

/** Leaves an optional leading minus, digits and marks, if `cell` is a number. */
function normalizeNumberCell(cell: string): string {
  const stripped = stripNumberDecoration(cell);
  if (!/[()]|-$/.test(stripped)) {
    return stripped;
  }
  return stripNumberDecoration(
    stripped
      .replace(/(\d)[.,]-+$/, '$1')
      .replace(/^\((.+)\)$/, '-$1')
      .replace(/^([\d.,']+)-$/, '-$1'),
  );
}

/** A spreadsheet's accounting format writes 0 as a currency sign and a dash. */
function isAccountingZero(cell: string): boolean {
  return cell.includes('-') && isCurrency(cell.replace('-', '').trim());
}

export function isBlankNumberCell(cell: string): boolean {
  return (
    cell === '' ||
    isCurrency(cell) ||
    (PLACEHOLDER.test(stripNumberDecoration(cell)) && !isAccountingZero(cell))
  );
}

export function getOtherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

interface MarkEvidence {
  /** The decimal mark, or for an ambiguous number its only mark. */
  readonly mark: DecimalMark;
  /** Is true for a number such as `1.234`, which either convention writes. */
  readonly isAmbiguous: boolean;
}

function inspectNumber(number: string): MarkEvidence | null {
  const lastIndex = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (lastIndex === -1) {
    return null;
  }
  const lastMark = number[lastIndex] === '.' ? '.' : ',';
  const isRepeated = number.indexOf(lastMark) < lastIndex;
  return {
    mark: isRepeated ? getOtherMark(lastMark) : lastMark,
    isAmbiguous: /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(number),
  };
}

function parseWithMark(number: string, decimalSeparator: DecimalMark) {
  const groupingSeparator = number.includes("'")
    ? "'"
    : getOtherMark(decimalSeparator);
  return parseNumber(number, { decimalSeparator, groupingSeparator });
}

/** Returns what `cell` shows about its column's decimal mark, if anything. */
export function findMarkEvidence(cell: string): MarkEvidence | null {
  const number = normalizeNumberCell(cell);
  const evidence = inspectNumber(number);
  return evidence && parseWithMark(number, evidence.mark) ? evidence : null;
}

/** `columnMark` decides only a number that is ambiguous by itself. */
export function parseNumberCell(
  cell: string,
  columnMark: DecimalMark,
): DecimalString | null {
  if (isAccountingZero(cell)) {
    return '0';
  }
  if (EXPONENT_NOTATION.test(cell)) {
    return new ExactDecimal(cell.replace(',', '.')).toFixed();
  }
  const number = normalizeNumberCell(cell);
  const evidence = inspectNumber(number);
  return parseWithMark(
    number,
    evidence && !evidence.isAmbiguous ? evidence.mark : columnMark,
  );
}

export function isNumberCell(cell: string): boolean {
  return /[\d０-９-]/.test(cell) && parseNumberCell(cell, '.') !== null;
}

/** Returns the currency sign or code of a cell that holds a number. */
export function findCurrencyMark(cell: string): string | undefined {
  return /[^\d０-９\s.,，．'’()+−–\u200E\u200F-]+/.exec(cell)?.[0];
}
