import { inferAccountType } from '../accountTypeNames';
import { isDateLike } from '../cells/dateCells';
import { isBlankNumberCell, isNumberCell } from '../cells/numberCells';
import { isTotalName } from '../derivedNames';
import type { TableRow } from '../readTable';
import { getColumnName, toHeadingKey, type FieldIndexes } from './headings';
import { hasExtraCells, type Layout } from './layout';
import {
  createFieldReader,
  parseFlag,
  parseId,
  readHolding,
  readHoldingKey,
  readHoldingName,
  readPerson,
  type FieldReader,
} from './readHolding';
import type {
  NumberCell,
  NumberColumn,
  Source,
  SourceHolding,
  SourceRecord,
} from './source';

const NUMBER_FIELDS = [
  'value',
  'units',
  'price',
  'amount',
  'contribution',
  'withdrawal',
] as const;

type NumberField = (typeof NUMBER_FIELDS)[number];
type NumberCells = Partial<Record<NumberField, NumberCell>>;
type RecordType = 'valuation' | 'contribution' | 'withdrawal' | 'person';

const RECORD_TYPES = new Map<string, RecordType>([
  ['value', 'valuation'],
  ['valuation', 'valuation'],
  ['balance', 'valuation'],
  ['contribution', 'contribution'],
  ['cashflow', 'contribution'],
  ['deposit', 'contribution'],
  ['paid', 'contribution'],
  ['withdrawal', 'withdrawal'],
  ['takenout', 'withdrawal'],
  ['person', 'person'],
]);

/** Types such as "Buy" describe trades, whose units are not the units held. */
const TRANSACTION_TYPE = /^(buy|sell|purchase|sale|dividend|fee|interest)$/i;

function parseRecordType(cell: string): RecordType | undefined {
  return RECORD_TYPES.get(cell) ?? RECORD_TYPES.get(toHeadingKey(cell));
}

/** "Deposit" alone proves nothing: it is an account type too. */
export function isRecordTypeCell(cell: string): boolean {
  return (
    TRANSACTION_TYPE.test(cell) ||
    (!!parseRecordType(cell) && !inferAccountType(cell))
  );
}

function buildRecords(
  type: RecordType,
  { value, units, price, amount, contribution, withdrawal }: NumberCells,
  readField: FieldReader,
  holding: SourceHolding,
  line: number,
): SourceRecord[] {
  const dateText = readField('date') ?? '';
  const id = parseId(readField('recordId'));
  const common = { holding, line, dateText, id };
  const buildCashFlow = (cell: NumberCell | undefined, isWithdrawal: boolean) =>
    cell && {
      ...common,
      type: 'cashFlow' as const,
      amount: cell,
      isWithdrawal,
      isInitialContribution: !!parseFlag(readField('isInitialContribution')),
      note: readField('note'),
    };

  if (type !== 'valuation') {
    const cell = amount ?? contribution ?? withdrawal ?? value;
    return [buildCashFlow(cell, type === 'withdrawal')].filter(row => !!row);
  }
  return [
    (value ?? amount ?? units ?? price) && {
      ...common,
      type,
      value: value ?? amount,
      units,
      price,
    },
    buildCashFlow(contribution, false),
    buildCashFlow(withdrawal, true),
  ].filter(row => !!row);
}

/**
 * Reads one row per record. `defaultName` names the holding of a file that has
 * no column of names.
 */
export function createRecordLayout(
  header: TableRow,
  indexes: FieldIndexes,
  defaultName: string | undefined,
): Layout {
  const holdings = new Map<string, SourceHolding>();
  const readIndexes = new Set(Object.values(indexes));
  const columns = NUMBER_FIELDS.flatMap(field => {
    const index = indexes[field];
    const isMoney = field !== 'units' && field !== 'price';
    return index === undefined
      ? []
      : { field, name: getColumnName(header.cells, index), isMoney };
  }) satisfies NumberColumn[];

  function readNumberCells(readField: FieldReader): NumberCells {
    const cells: NumberCells = {};
    for (const column of columns) {
      const text = readField(column.field);
      if (text !== undefined && !isBlankNumberCell(text)) {
        cells[column.field] = { text, column };
      }
    }
    return cells;
  }

  function getHolding(readField: FieldReader, name: string, line: number) {
    const key = readHoldingKey(readField);
    const holding =
      holdings.get(key) ?? readHolding(readField, indexes, { key, line, name });
    holdings.set(key, holding);
    // An export writes these on one row of each holding.
    holding.account.institution ??= readField('institution');
    holding.account.note ??= readField('accountNote');
    return holding;
  }

  function isDataRow({ cells }: TableRow, readField: FieldReader): boolean {
    const dateText = readField('date') ?? '';
    return (
      /^\d{4}-\d\d-\d\d$/.test(dateText) ||
      isDateLike(dateText) ||
      (cells.some(isNumberCell) && !cells.some(isTotalName))
    );
  }

  function readRow(row: TableRow, source: Source): void {
    const { line } = row;
    const readField = createFieldReader(row, indexes);
    const typeText = readField('recordType');
    const type = typeText ? parseRecordType(typeText) : 'valuation';
    if (type === 'person') {
      const person = readPerson(readField);
      source.people.push(...(person ? [person] : []));
      return;
    }
    if (!isDataRow(row, readField)) {
      return;
    }

    const name = readHoldingName(readField) ?? defaultName;
    if (hasExtraCells(row, header)) {
      source.problems.push({ line, code: 'extraCells' });
    } else if (!type) {
      source.problems.push({ line, code: 'unknownRecordType', text: typeText });
    } else if (name === undefined) {
      source.problems.push({ line, code: 'missingName' });
    } else {
      const holding = getHolding(readField, name, line);
      const cells = readNumberCells(readField);
      source.records.push(
        ...buildRecords(type, cells, readField, holding, line),
      );
    }
    const currency = readField('currency');
    if (currency) {
      source.currencies.add(currency);
    }
    row.cells.forEach((cell, index) => {
      if (cell !== '' && !readIndexes.has(index)) {
        source.skippedColumns.add(getColumnName(header.cells, index));
      }
    });
  }

  const listsAllCashFlows = indexes.isInitialContribution !== undefined;
  return { header, listsAllCashFlows, readRow };
}
