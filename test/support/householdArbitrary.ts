import fc from 'fast-check';
import { addDays } from '../../src/domain/dates/calendarDate';
import { buildHousehold } from '../../src/domain/household/applyChangeSet';
import { ACCOUNT_TYPES } from '../../src/domain/household/entities';
import { fromCents } from '../../src/domain/numbers/money';
import {
  createAccount,
  createCashFlow,
  createHolding,
  createPerson,
  createValuation,
  TODAY,
} from './factories';

const MAX_CENTS = 10n ** 15n - 1n;

const people = ['A', 'B', 'C'].map(name => createPerson({ name }));
const accounts = [...ACCOUNT_TYPES, 'broker'].map(type =>
  createAccount({ type }),
);
const personIds = people.map(person => person.id);
const accountIds = accounts.map(account => account.id);

/** Mostly the last years, with the earliest allowed dates and tomorrow too. */
const dateArbitrary = fc
  .oneof(
    { weight: 8, arbitrary: fc.integer({ min: -1, max: 2200 }) },
    { weight: 2, arbitrary: fc.integer({ min: 360, max: 370 }) },
    { weight: 1, arbitrary: fc.integer({ min: 0, max: 28_000 }) },
  )
  .map(ageInDays => addDays(TODAY, -ageInDays));

const centsArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.bigInt(0n, 10_000_00n) },
  { weight: 1, arbitrary: fc.constant(0n) },
  { weight: 1, arbitrary: fc.bigInt(0n, MAX_CENTS) },
);

const holdingArbitrary = fc.record({
  accountId: fc.constantFrom(...accountIds),
  ownerPersonId: fc.constantFrom(null, ...personIds),
  isCashBalance: fc.constantFrom(false, false, true),
  valuations: fc.uniqueArray(
    fc.record({ date: dateArbitrary, value: centsArbitrary.map(fromCents) }),
    { selector: valuation => valuation.date, maxLength: 8 },
  ),
  cashFlows: fc.array(
    fc.record({
      date: dateArbitrary,
      amount: fc
        .tuple(fc.constantFrom(1n, 1n, -1n), centsArbitrary)
        .map(([sign, cents]) => fromCents(sign * cents)),
    }),
    { maxLength: 8 },
  ),
});

function buildRandomHousehold(descriptions) {
  const tables = { holdings: [], valuations: [], cashFlows: [] };
  for (const { valuations, cashFlows, ...fields } of descriptions) {
    const holding = createHolding(fields);
    const holdingId = holding.id;
    tables.holdings.push(holding);
    tables.valuations.push(
      ...valuations.map(row => createValuation({ ...row, holdingId })),
    );
    tables.cashFlows.push(
      ...cashFlows.map(row => createCashFlow({ ...row, holdingId })),
    );
  }
  return buildHousehold({ people, accounts, ...tables });
}

/** Three people, every account type, and up to 10 random holdings. */
export const householdArbitrary = fc
  .array(holdingArbitrary, { maxLength: 10 })
  .map(buildRandomHousehold);

/** Refers to the people and accounts of `householdArbitrary`. */
export const viewFilterArbitrary = fc.record({
  personIds: fc.subarray(personIds),
  accountIds: fc.oneof(fc.constant([]), fc.subarray(accountIds)),
  accountTypes: fc.oneof(fc.constant([]), fc.subarray([...ACCOUNT_TYPES])),
  includeJoint: fc.boolean(),
});
