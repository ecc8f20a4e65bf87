import type { Account, Holding, SavedView } from '../household/entities';

export type ViewFilter = Pick<
  SavedView,
  'personIds' | 'accountIds' | 'accountTypes' | 'includeJoint'
>;

export const EVERYTHING_FILTER: ViewFilter = {
  personIds: [],
  accountIds: [],
  accountTypes: [],
  includeJoint: true,
};

function isAllowed<Item>(allowedItems: readonly Item[], item: Item): boolean {
  return allowedItems.length === 0 || allowedItems.includes(item);
}

export function isAccountInView(account: Account, filter: ViewFilter): boolean {
  return (
    isAllowed(filter.accountIds, account.id) &&
    isAllowed(filter.accountTypes, account.type)
  );
}

/** An empty `personIds` matches every owner, whatever `includeJoint` is. */
export function isHoldingInView(
  { ownerPersonId }: Holding,
  account: Account,
  filter: ViewFilter,
): boolean {
  const isOwnerInView =
    ownerPersonId === null
      ? filter.includeJoint || filter.personIds.length === 0
      : isAllowed(filter.personIds, ownerPersonId);
  return isOwnerInView && isAccountInView(account, filter);
}
