import { createMeasurement } from '../../src/domain/holdings/records';
import {
  createAccount,
  createCashFlow,
  createHolding,
  createValuation,
} from './factories';

export const HOLDING_ID = '00000000-0000-4000-8000-000000000001';

/**
 * Returns the tables of one account with one holding named "Fund".
 * `valuations` maps a date to a value, or to `[units, price]`. `cashFlows` maps
 * a date to an amount. The initial contribution defaults to the first value.
 */
export function createHoldingTables({
  valuations,
  cashFlows = {},
  initialContribution = undefined,
  account = {},
  holding = {},
}) {
  const valuationRows = Object.entries(valuations).map(([date, amounts]) =>
    createValuation({
      holdingId: HOLDING_ID,
      date,
      ...(Array.isArray(amounts)
        ? createMeasurement(amounts[1], amounts[0])
        : createMeasurement(amounts, null)),
    }),
  );
  const accountRow = createAccount(account);
  const hasUnits = valuationRows.some(({ units }) => units !== null);
  return {
    accounts: [accountRow],
    holdings: [
      createHolding({
        id: HOLDING_ID,
        accountId: accountRow.id,
        mode: hasUnits ? 'units' : 'valued',
        ...holding,
      }),
    ],
    valuations: valuationRows,
    cashFlows: [
      createCashFlow({
        holdingId: HOLDING_ID,
        date: valuationRows[0].date,
        amount: initialContribution ?? valuationRows[0].value,
        isInitialContribution: true,
      }),
      ...Object.entries(cashFlows).map(([date, amount]) =>
        createCashFlow({ holdingId: HOLDING_ID, date, amount }),
      ),
    ],
  };
}
