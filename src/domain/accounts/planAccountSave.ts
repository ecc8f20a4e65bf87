import type { ChangeSet, EditContext } from '../household/changeSet';
import type { Account, AccountType } from '../household/entities';
import { getById, type Household } from '../household/household';
import { getNextSortOrder } from '../household/rowOrder';
import { getAccountHoldings } from './getAccountHoldings';

export type AccountInput = Pick<
  Account,
  'name' | 'type' | 'institution' | 'note'
>;

/**
 * Loan valuations are subtracted, so a change to or from `loan` would invert
 * the history of every holding in the account, closed ones included.
 */
export function isAccountTypeAllowed(
  household: Household,
  account: Account,
  type: AccountType,
): boolean {
  return (
    (account.type === 'loan') === (type === 'loan') ||
    getAccountHoldings(household, account.id).length === 0
  );
}

export function planAccountCreation(
  household: Household,
  input: AccountInput,
  { now, generateId }: EditContext,
): ChangeSet {
  const account: Account = {
    ...input,
    id: generateId(),
    sortOrder: getNextSortOrder(household.accounts),
    createdAt: now,
    updatedAt: now,
  };
  return { saved: { accounts: [account] } };
}

/** Throws unless `isAccountTypeAllowed` accepts `input.type`. */
export function planAccountUpdate(
  household: Household,
  { accountId, ...input }: AccountInput & { accountId: string },
  { now }: EditContext,
): ChangeSet {
  const account = getById(household.accounts, accountId);
  if (!isAccountTypeAllowed(household, account, input.type)) {
    throw new Error(
      `planAccountUpdate: account "${accountId}" has holdings, so its type cannot change from "${account.type}" to "${input.type}"`,
    );
  }
  return { saved: { accounts: [{ ...account, ...input, updatedAt: now }] } };
}
