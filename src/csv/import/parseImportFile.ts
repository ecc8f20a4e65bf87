import { groupRows } from '../../domain/groupRows';
import {
  MAX_NOTE_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../domain/limits';
import { forEachInSlices } from '../../services/forEachInSlices';
import type { ProgressListener } from '../../services/progress';
import type { RowProblem, RowProblemCode } from './importProblems';
import type { SourceHolding, SourcePerson } from './layouts/source';
import {
  parseRecord,
  type ParseContext,
  type ParsedCashFlow,
  type ParsedValuation,
} from './parseRecord';

export interface ParsedHolding {
  readonly source: SourceHolding;
  /** Oldest first, one per date. */
  readonly valuations: ParsedValuation[];
  readonly cashFlows: ParsedCashFlow[];
  /** Listed only while the holding is included. */
  readonly problems: RowProblem[];
}

export interface ParsedFile {
  /** The same holdings, in the same order, whatever the answers are. */
  readonly holdings: readonly ParsedHolding[];
  readonly people: readonly SourcePerson[];
  readonly problems: readonly RowProblem[];
  readonly listsAllCashFlows: boolean;
}

function findTextProblem({
  name,
  symbol,
  account,
  owner,
}: SourceHolding): RowProblemCode | undefined {
  const texts = [name, symbol, account.name, account.institution];
  if (texts.some(text => text && text.length > MAX_TEXT_LENGTH)) {
    return 'nameTooLong';
  }
  if (owner && owner.name.length > MAX_PERSON_NAME_LENGTH) {
    return 'ownerTooLong';
  }
  return account.note && account.note.length > MAX_NOTE_LENGTH
    ? 'noteTooLong'
    : undefined;
}

/** Keeps none of two different values for a date, so row order cannot decide. */
function resolveDuplicateDates(holding: ParsedHolding): ParsedHolding {
  const valuations: ParsedValuation[] = [];
  const holdingName = holding.source.name;
  for (const group of groupRows(holding.valuations, row => row.date).values()) {
    const [kept] = [...group.filter(row => row.units !== null), ...group];
    if (kept && group.every(row => row.value === kept.value)) {
      valuations.push(kept);
    } else {
      for (const { line } of group) {
        holding.problems.push({ line, code: 'conflictingValues', holdingName });
      }
    }
  }
  valuations.sort((first, second) => (first.date < second.date ? -1 : 1));
  return { ...holding, valuations };
}

function compareByPosition(
  { source: first }: ParsedHolding,
  { source: second }: ParsedHolding,
): number {
  return (
    first.line - second.line ||
    (first.columnIndex ?? 0) - (second.columnIndex ?? 0)
  );
}

/** Converts the file's text to dates and amounts, grouped by holding. */
export async function parseImportFile(
  context: ParseContext,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  const { source, listsAllCashFlows } = context.file;
  const holdingsBySource = new Map<SourceHolding, ParsedHolding>();
  await forEachInSlices(
    source.records,
    record => {
      const holding = holdingsBySource.get(record.holding) ?? {
        source: record.holding,
        valuations: [],
        cashFlows: [],
        problems: [],
      };
      holdingsBySource.set(record.holding, holding);
      const result = parseRecord(record, context);
      if ('code' in result) {
        holding.problems.push(result);
      } else if (result.type === 'valuation') {
        holding.valuations.push(result);
      } else {
        holding.cashFlows.push(result);
      }
    },
    onProgress,
  );

  const holdings: ParsedHolding[] = [];
  const problemLists = [source.problems];
  await forEachInSlices(
    [...holdingsBySource.values()].sort(compareByPosition),
    unresolved => {
      const holding = resolveDuplicateDates(unresolved);
      const { line, name } = holding.source;
      const code = findTextProblem(holding.source);
      if (code) {
        problemLists.push([{ line, code, holdingName: name }]);
      } else {
        holdings.push(holding);
      }
    },
  );
  return {
    holdings,
    people: source.people.filter(
      person => person.name.length <= MAX_PERSON_NAME_LENGTH,
    ),
    problems: problemLists.flat(),
    listsAllCashFlows,
  };
}
