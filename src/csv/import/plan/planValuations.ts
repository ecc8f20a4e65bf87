import { findRowAsOf } from '../../../domain/figures/datedRows';
import type { Measurement } from '../../../domain/holdings/records';
import type { Valuation } from '../../../domain/household/entities';
import { toCents } from '../../../domain/numbers/money';
import type { RowProblem, RowProblemCode } from '../importProblems';
import type { ParsedHolding } from '../parseImportFile';
import type { HoldingTarget, PlanContext } from './holdingTarget';
import { isMostlyNegative } from './proposeAccounts';

export interface ValuationPlan {
  /** Oldest first. */
  readonly added: Valuation[];
  readonly replaced: Valuation[];
  readonly unchangedCount: number;
  readonly problems: RowProblem[];
}

function isSameNumber(first: string | null, second: string | null): boolean {
  const trim = (number: string | null) =>
    number?.includes('.') ? number.replace(/\.?0*$/, '') : number;
  return trim(first) === trim(second);
}

/** A value without units repeats a stored valuation that has the same value. */
function isUnchanged(measurement: Measurement, stored: Valuation): boolean {
  return (
    toCents(measurement.value) === toCents(stored.value) &&
    (measurement.units === null ||
      (isSameNumber(measurement.units, stored.units) &&
        isSameNumber(measurement.price, stored.price)))
  );
}

/** Returns the date from which a units holding needs units in each valuation. */
function findUnitsStartDate(parsed: ParsedHolding, target: HoldingTarget) {
  const isRestored = target.isNew && parsed.source.mode !== undefined;
  if (target.holding.mode === 'valued' || isRestored) {
    return undefined;
  }
  return [target.history.valuations, parsed.valuations]
    .flatMap(rows => rows.find(({ units }) => units !== null)?.date ?? [])
    .sort()[0];
}

export function planValuations(
  parsed: ParsedHolding,
  target: HoldingTarget,
  { allocateId, now }: PlanContext,
): ValuationPlan {
  const { holding, account, history, isNew } = target;
  const isLoan = account.type === 'loan';
  // A file writes what is owed either as negative or as positive amounts.
  const expectsNegative = isLoan && isMostlyNegative(parsed);
  const unitsStartDate = findUnitsStartDate(parsed, target);
  const hasUnits = holding.mode === 'units';

  const added: Valuation[] = [];
  const replaced: Valuation[] = [];
  const problems: RowProblem[] = [];
  let unchangedCount = 0;
  for (const { line, date, id, units, price, value } of parsed.valuations) {
    const reject = (code: RowProblemCode) =>
      problems.push({ line, code, holdingName: parsed.source.name });
    const measurement = {
      units: hasUnits ? units : null,
      price: hasUnits ? price : null,
      value: value.replace('-', ''),
    };
    const previous = findRowAsOf(history.valuations, date);
    const stored = previous?.date === date ? previous : undefined;

    if (value !== '0.00' && value.startsWith('-') !== expectsNegative) {
      reject(isLoan ? 'loanInCredit' : 'negativeValue');
    } else if (stored && isUnchanged(measurement, stored)) {
      unchangedCount += 1;
    } else if (holding.archived && !isNew) {
      reject('archivedHolding');
    } else if (units === null && unitsStartDate && date >= unitsStartDate) {
      reject('missingUnits');
    } else if (stored) {
      replaced.push({ ...stored, ...measurement });
    } else {
      added.push({
        id: allocateId(id),
        holdingId: holding.id,
        date,
        ...measurement,
        createdAt: now,
      });
    }
  }
  return { added, replaced, unchangedCount, problems };
}
