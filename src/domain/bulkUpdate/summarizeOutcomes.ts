import type { ValueUpdateInput } from '../holdings/planValueUpdate';
import { sumCents, type Cents } from '../numbers/money';
import type { DraftOutcome } from './evaluateDraft';
import type { FieldAddress } from './valueDraft';

interface BulkUpdateSummary {
  /** The rows that are not empty, invalid ones included. */
  readonly filledCount: number;
  readonly inputs: readonly ValueUpdateInput[];
  /** The sum of the valid rows' changes. */
  readonly change: Cents;
  readonly firstInvalidField: FieldAddress | undefined;
}

export function summarizeOutcomes(
  rows: readonly { holdingId: string; outcome: DraftOutcome }[],
): BulkUpdateSummary {
  const validOutcomes = rows
    .map(({ outcome }) => outcome)
    .filter(outcome => outcome.status === 'valid');
  const invalidFields = rows.flatMap(({ holdingId, outcome }) =>
    outcome.status === 'invalid' ? [{ holdingId, field: outcome.field }] : [],
  );
  return {
    filledCount: validOutcomes.length + invalidFields.length,
    inputs: validOutcomes.map(({ input }) => input),
    change: sumCents(validOutcomes.map(({ change }) => change ?? 0n)),
    firstInvalidField: invalidFields[0],
  };
}
