import type {
  AccountType,
  HoldingMode,
} from '../../../domain/household/entities';
import type { RowProblem } from '../importProblems';

// What a layout extracts from a table. Dates and numbers are still text,
// because their formats are decided from the whole file afterwards.

export interface SourcePerson {
  readonly name: string;
  readonly id?: string;
  readonly color?: string;
}

export interface SourceAccount {
  readonly name?: string;
  readonly id?: string;
  readonly type?: AccountType;
  institution?: string;
  note?: string;
}

/** An undefined field is one that the file does not state. */
export interface SourceHolding {
  /** Unique within the file. */
  readonly key: string;
  readonly line: number;
  /** Set when the holding is a column. */
  readonly columnIndex?: number;
  readonly name: string;
  readonly account: SourceAccount;
  /** Null means joint. */
  readonly owner?: SourcePerson | null;
  readonly id?: string;
  readonly symbol?: string;
  readonly mode?: HoldingMode;
  readonly isCashBalance?: boolean;
  readonly archived?: boolean;
}

/** Cells that share a number format. Columns are compared by identity. */
export interface NumberColumn {
  readonly name: string;
  readonly isMoney: boolean;
}

export interface NumberCell {
  readonly text: string;
  readonly column: NumberColumn;
}

interface SourceRecordBase {
  readonly holding: SourceHolding;
  readonly line: number;
  readonly dateText: string;
  /** The line of the date, when it is a heading. */
  readonly dateLine?: number;
  readonly id?: string;
}

export interface SourceValuation extends SourceRecordBase {
  readonly type: 'valuation';
  readonly value?: NumberCell;
  readonly units?: NumberCell;
  readonly price?: NumberCell;
}

export interface SourceCashFlow extends SourceRecordBase {
  readonly type: 'cashFlow';
  readonly amount: NumberCell;
  /** A withdrawal is money out whichever sign it is written with. */
  readonly isWithdrawal: boolean;
  readonly isInitialContribution: boolean;
  readonly note?: string;
}

export type SourceRecord = SourceValuation | SourceCashFlow;

export interface Source {
  readonly records: SourceRecord[];
  readonly problems: RowProblem[];
  /** People who own no holding in the file. */
  readonly people: SourcePerson[];
  /** The headings of columns that have content and are not read. */
  readonly skippedColumns: Set<string>;
  /** The currency signs and codes in the file. */
  readonly currencies: Set<string>;
}

export function listNumberCells(record: SourceRecord): NumberCell[] {
  return record.type === 'cashFlow'
    ? [record.amount]
    : [record.value, record.units, record.price].filter(cell => !!cell);
}
