import { isAssetHeading, isLoanHeading } from '../accountTypeNames';
import { isTotalName } from '../derivedNames';
import type { TableRow } from '../readTable';

/** Tracks, row by row, whether a sheet is listing what is owed. */
interface LoanSectionReader {
  readHeadingRow(row: TableRow): void;
  /** Returns whether the holding `name` is in a section of loans. */
  readValueRow(row: TableRow, name: string): boolean;
}

/**
 * A section starts at a heading row, at a "Liabilities" row that holds the sum
 * of the rows below it, or at a merged cell in the column `categoryIndex`.
 */
export function createLoanSectionReader(
  categoryIndex: number | undefined,
): LoanSectionReader {
  let isUnderLoanHeading = false;
  let category = '';
  return {
    readHeadingRow({ cells }) {
      isUnderLoanHeading =
        cells.some(isLoanHeading) ||
        (isUnderLoanHeading && !cells.some(isAssetHeading));
      category = '';
    },
    readValueRow({ cells }, name) {
      // Without a column of holdings, the account is the holding's own name.
      const cell = cells[categoryIndex ?? -1];
      category = cell === name ? '' : cell || category;
      if (/^liabilities$/i.test(name)) {
        isUnderLoanHeading = true;
      } else if (/^assets$/i.test(name) || isTotalName(name)) {
        isUnderLoanHeading = false;
      }
      return isUnderLoanHeading || isLoanHeading(category);
    },
  };
}
