import {
  createAccount,
  createHolding,
  createPerson,
  createSavedView,
} from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';

// Every amount and unit count, and every difference between two, has three or
// more digits and is not a year, so that findAmounts recognises it.

const people = ['Maya', 'Daniel', 'Leo'].map(name => createPerson({ name }));
const broker = createAccount({ name: 'Brokerage' });

function createRows(account, holdingFields, history) {
  const holding = createHolding({ accountId: account.id, ...holdingFields });
  const { valuations, cashFlows } = createHoldingTables(history);
  const assignHolding = row => ({ ...row, holdingId: holding.id });
  return {
    account,
    holding,
    valuations: valuations.map(assignHolding),
    cashFlows: cashFlows.map(assignHolding),
  };
}

const rows = [
  createRows(
    broker,
    { name: 'Fund', mode: 'units', ownerPersonId: people[0].id },
    {
      valuations: {
        '2025-01-31': ['300', '110'],
        '2025-06-30': ['450', '120'],
        '2026-01-31': ['600', '125'],
        '2026-06-30': ['600', '130'],
        '2026-12-31': ['750', '140'],
      },
      cashFlows: {
        '2025-06-30': '18000.00',
        '2026-01-31': '18750.00',
        '2026-12-31': '21000.00',
      },
    },
  ),
  createRows(
    broker,
    { name: 'Bond', archived: true },
    {
      valuations: { '2025-01-31': '10000', '2026-03-31': '0' },
      cashFlows: { '2026-03-31': '-10300.00' },
    },
  ),
  createRows(
    createAccount({ name: 'Pension', type: 'pension' }),
    { name: 'Plan', ownerPersonId: people[1].id },
    { valuations: { '2026-08-03': '50000' } },
  ),
  createRows(
    createAccount({ name: 'Checking', type: 'bank' }),
    { name: 'Balance', isCashBalance: true },
    { valuations: { '2026-11-30': '4200', '2026-12-31': '5600' } },
  ),
  createRows(
    createAccount({ name: 'Mortgage', type: 'loan' }),
    { name: 'Home loan' },
    { valuations: { '2026-11-30': '91000', '2026-12-31': '90000' } },
  ),
];

export const TABLES = {
  people,
  accounts: [...new Set(rows.map(({ account }) => account))],
  holdings: rows.map(({ holding }) => holding),
  valuations: rows.flatMap(({ valuations }) => valuations),
  cashFlows: rows.flatMap(({ cashFlows }) => cashFlows),
  views: [
    createSavedView({
      name: 'Car',
      personIds: [people[0].id],
      includeJoint: false,
      targetAmount: '250000.00',
      targetDate: '2030-01-31',
    }),
    createSavedView({
      name: 'Overdue',
      targetAmount: '300000.00',
      targetDate: '2026-12-31',
    }),
  ],
};
