import {
  planValueUpdate,
  type ValueUpdateInput,
} from '../holdings/planValueUpdate';
import { requireChangeSet } from '../holdings/refusal';
import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../household/changeSet';
import type { Household } from '../household/household';

/** `inputs` are the valid outcomes of `evaluateDraft`, one per holding. */
export function planBulkUpdate(
  household: Household,
  inputs: readonly ValueUpdateInput[],
  context: EditContext,
): ChangeSet {
  return mergeChangeSets(
    inputs.map(input =>
      requireChangeSet(planValueUpdate(household, input, context)),
    ),
  );
}
