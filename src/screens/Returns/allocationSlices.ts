import { JOINT_OWNER } from '../../components/Owner/useOwner';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import { ACCOUNT_TYPE_LABELS } from '../../domain/formatting/textFormatters';
import type { Person } from '../../domain/household/entities';
import { findById } from '../../domain/household/household';
import {
  calculateAllocation,
  type AllocationShare,
} from '../../domain/returns/allocation';
import { ACCOUNT_TYPE_TINTS, PERSON_COLORS } from '../../styles/theme';

export type AllocationDimension = 'type' | 'account' | 'person';

export interface AllocationSlice extends AllocationShare<string> {
  readonly name: string;
  readonly color: string;
}

/** Accounts have no color of their own. The smallest ones share a grey. */
function getAccountColor(rank: number): string {
  return PERSON_COLORS[rank]?.value ?? ACCOUNT_TYPE_TINTS.other;
}

/** Gives each share of `holdings` its name and color. */
export function listAllocationSlices(
  holdings: readonly HoldingFigures[],
  dimension: AllocationDimension,
  people: readonly Person[],
): readonly AllocationSlice[] {
  switch (dimension) {
    case 'type':
      return calculateAllocation(holdings, row => row.account.type).map(
        share => ({
          ...share,
          name: ACCOUNT_TYPE_LABELS[share.key].singular,
          color: ACCOUNT_TYPE_TINTS[share.key],
        }),
      );
    case 'account':
      return calculateAllocation(holdings, row => row.account).map(
        (share, rank) => ({
          ...share,
          key: share.key.id,
          name: share.key.name,
          color: getAccountColor(rank),
        }),
      );
    case 'person':
      return calculateAllocation(
        holdings,
        row => row.holding.ownerPersonId,
      ).map(share => {
        const { name, color } = findById(people, share.key) ?? JOINT_OWNER;
        return { ...share, key: share.key ?? 'joint', name, color };
      });
  }
}
