import type { AccountType } from '../household/entities';

export const ACCOUNT_TYPE_LABELS: Record<
  AccountType,
  { singular: string; plural: string }
> = {
  broker: { singular: 'Broker', plural: 'Brokers' },
  bank: { singular: 'Bank', plural: 'Banks' },
  pension: { singular: 'Pension', plural: 'Pensions' },
  deposit: { singular: 'Deposit', plural: 'Deposits' },
  property: { singular: 'Property', plural: 'Property' },
  loan: { singular: 'Loan', plural: 'Loans' },
  other: { singular: 'Other', plural: 'Other' },
};

/** `1 holding` or `3 holdings`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `A`, `A and B` or `A, B and C`. */
export function formatList(items: readonly string[]): string {
  return items.length <= 1
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
