import type { Holding } from '../household/entities';
import type { Household } from '../household/household';

/** Returns the open and the closed holdings of the account. */
export function getAccountHoldings(
  household: Household,
  accountId: string,
): Holding[] {
  return household.holdings.filter(holding => holding.accountId === accountId);
}
