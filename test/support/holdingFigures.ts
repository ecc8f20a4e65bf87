import { getHoldingFigures } from '../../src/domain/figures/holdingFigures';
import { buildHousehold } from '../../src/domain/household/applyChangeSet';
import {
  createAccount,
  createCashFlow,
  createHolding,
  createValuation,
  TODAY,
} from './factories';

/**
 * Returns the figures of one holding. `values` and `cashFlows` map dates to
 * amounts; the remaining options override the fields of the holding.
 */
export function createHoldingFigures({
  values = {},
  cashFlows = {},
  type = 'broker',
  account = createAccount({ type }),
  today = TODAY,
  ...overrides
} = {}) {
  const holding = createHolding({ accountId: account.id, ...overrides });
  const holdingId = holding.id;
  const household = buildHousehold({
    accounts: [account],
    holdings: [holding],
    valuations: Object.entries(values).map(([date, value]) =>
      createValuation({ holdingId, date, value }),
    ),
    cashFlows: Object.entries(cashFlows).flatMap(([date, amounts]) =>
      [amounts]
        .flat()
        .map(amount => createCashFlow({ holdingId, date, amount })),
    ),
  });
  return getHoldingFigures(household, holding, today);
}
