import type { HoldingFigures } from '../figures/holdingFigures';
import { calculateTotal } from '../figures/summary';
import { groupRows } from '../groupRows';
import { sumCents, type Cents } from '../numbers/money';

/** Percentages have one decimal place, so 100% is 1,000 tenths. */
const TENTHS_PER_WHOLE = 1000n;

export interface AllocationShare<Key> {
  readonly key: Key;
  readonly value: Cents;
  readonly percent: number;
}

export interface BalanceSheet {
  readonly assets: Cents;
  /** Zero or negative. */
  readonly liabilities: Cents;
  readonly netWorth: Cents;
}

function filterAssets(holdings: readonly HoldingFigures[]) {
  return holdings.filter(({ value }) => value > 0n);
}

export function calculateBalanceSheet(
  holdings: readonly HoldingFigures[],
): BalanceSheet {
  const assets = calculateTotal(filterAssets(holdings));
  const netWorth = calculateTotal(holdings);
  return { assets, liabilities: netWorth - assets, netWorth };
}

/**
 * Splits the assets among `holdings` by `getKey`, largest first. Percentages
 * are rounded by the largest remainder method, so they add up to exactly 100.
 */
export function calculateAllocation<Key>(
  holdings: readonly HoldingFigures[],
  getKey: (holding: HoldingFigures) => Key,
): readonly AllocationShare<Key>[] {
  const assets = filterAssets(holdings);
  const assetTotal = calculateTotal(assets);
  const shares = Array.from(groupRows(assets, getKey), ([key, members]) => {
    const value = calculateTotal(members);
    return {
      key,
      value,
      tenths: (value * TENTHS_PER_WHOLE) / assetTotal,
      remainder: (value * TENTHS_PER_WHOLE) % assetTotal,
    };
  }).sort((first, second) => Number(second.value - first.value));

  const missingTenths =
    TENTHS_PER_WHOLE - sumCents(shares.map(({ tenths }) => tenths));
  const roundedUpShares = [...shares]
    .sort((first, second) => Number(second.remainder - first.remainder))
    .slice(0, Number(missingTenths));

  return shares.map(share => ({
    key: share.key,
    value: share.value,
    percent:
      (Number(share.tenths) + (roundedUpShares.includes(share) ? 1 : 0)) / 10,
  }));
}
