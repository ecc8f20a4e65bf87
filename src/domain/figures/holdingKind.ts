import type { Account, Holding } from '../household/entities';

/** Only an investment has gain, returns and contributions. */
export type HoldingKind = 'investment' | 'cash' | 'loan';

export function getHoldingKind(
  holding: Pick<Holding, 'isCashBalance'>,
  account: Pick<Account, 'type'>,
): HoldingKind {
  if (account.type === 'loan') {
    return 'loan';
  }
  return holding.isCashBalance ? 'cash' : 'investment';
}
