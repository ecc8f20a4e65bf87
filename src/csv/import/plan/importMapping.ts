import type { Account, Person } from '../../../domain/household/entities';
import type { Cents } from '../../../domain/numbers/money';

/** Where one holding of the file goes. The preview lets the user change it. */
export interface HoldingChoice {
  readonly isIncluded: boolean;
  /** The stored holding that gets the records; null creates a holding. */
  readonly storedHoldingId: string | null;
  /** The id of the holding to create. It and the next three apply to that. */
  readonly newHoldingId: string;
  readonly accountId: string;
  readonly ownerPersonId: string | null;
  /** Undefined means the default of the account's type. */
  readonly isCashBalance: boolean | undefined;
  readonly totalPaidIn: Cents | undefined;
  /** The proposed account. It stays on offer after the user picks another. */
  readonly defaultAccountId: string;
}

export interface ImportMapping {
  /** Keyed by `SourceHolding.key`. */
  readonly choices: ReadonlyMap<string, HoldingChoice>;
  /** Keyed by id. One is saved only if an included holding uses it. */
  readonly newAccounts: ReadonlyMap<string, Account>;
  readonly newPeople: readonly Person[];
}

/** Rows with equal timestamps sort by id, so each gets its own millisecond. */
export function offsetTimestamp(timestamp: string, index: number): string {
  return new Date(Date.parse(timestamp) + index).toISOString();
}
