import type { HoldingFigures } from '../figures/holdingFigures';
import { groupRows } from '../groupRows';
import { ACCOUNT_TYPES, type Account } from '../household/entities';
import { compareBySortOrder } from '../household/rowOrder';

/** One row of a flat list that is drawn as a card per account. */
export interface HoldingListItem {
  readonly figures: HoldingFigures;
  readonly isFirstInAccount: boolean;
  readonly isLastInAccount: boolean;
  /** Another holding of the account has the same name. */
  readonly isNameAmbiguous: boolean;
}

function compareAccounts(first: Account, second: Account): number {
  return (
    ACCOUNT_TYPES.indexOf(first.type) - ACCOUNT_TYPES.indexOf(second.type) ||
    compareBySortOrder(first, second)
  );
}

/** Orders the accounts as the Dashboard does: by type, then by `sortOrder`. */
export function listOpenHoldingsByAccount(
  holdings: readonly HoldingFigures[],
): HoldingListItem[] {
  const openHoldings = holdings.filter(({ holding }) => !holding.archived);
  return Array.from(groupRows(openHoldings, ({ account }) => account))
    .sort(([first], [second]) => compareAccounts(first, second))
    .flatMap(([, members]) =>
      members.map((figures, index) => ({
        figures,
        isFirstInAccount: index === 0,
        isLastInAccount: index === members.length - 1,
        isNameAmbiguous: members.some(
          other =>
            other !== figures && other.holding.name === figures.holding.name,
        ),
      })),
    );
}
