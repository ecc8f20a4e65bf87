import type { ViewFilter } from '../figures/viewFilter';
import {
  ACCOUNT_TYPE_LABELS,
  formatCount,
  formatList,
} from '../formatting/textFormatters';
import {
  ACCOUNT_TYPES,
  type Account,
  type AccountType,
  type Person,
} from '../household/entities';

const MAX_LISTED_ACCOUNTS = 2;
const MAX_LISTED_TYPES = 3;

function listNames(rows: readonly (Person | Account)[], ids: string[]) {
  return rows.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}

/** Returns an empty string for an empty filter. */
export function describeAccountFilter(
  accounts: readonly Account[],
  accountIds: string[],
): string {
  return accountIds.length > MAX_LISTED_ACCOUNTS
    ? formatCount(accountIds.length, 'account')
    : listNames(accounts, accountIds).join(', ');
}

/** Returns an empty string for an empty filter. */
export function describeTypeFilter(accountTypes: AccountType[]): string {
  return accountTypes.length > MAX_LISTED_TYPES
    ? formatCount(accountTypes.length, 'account type')
    : ACCOUNT_TYPES.filter(type => accountTypes.includes(type))
        .map(type => ACCOUNT_TYPE_LABELS[type].plural)
        .join(', ');
}

/** `Maya and joint · all accounts`, `Leo · College fund` or `Pensions`. */
export function describeViewFilter(
  { personIds, accountIds, accountTypes, includeJoint }: ViewFilter,
  people: readonly Person[],
  accounts: readonly Account[],
): string {
  const accountParts = [
    describeAccountFilter(accounts, accountIds),
    describeTypeFilter(accountTypes),
  ].filter(Boolean);
  if (personIds.length === 0) {
    return accountParts.join(' · ') || 'All holdings';
  }
  const owners = formatList([
    ...listNames(people, personIds),
    ...(includeJoint ? ['joint'] : []),
  ]);
  return `${owners} · ${accountParts.join(' · ') || 'all accounts'}`;
}
