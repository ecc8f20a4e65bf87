import fc from 'fast-check';
import { generateSample } from '../../../dev/samples/generateSample';
import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import { toHouseholdTables } from '../../../src/domain/household/household';
import fixture from '../../fixtures/household.json';
import {
  createAccount,
  createHolding,
  createPerson,
  createValuation,
  TODAY,
} from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { REGIONS } from '../../support/regions';
import { exportCsv, importCsv } from '../csvHelpers';

const OMITTED_FIELDS = ['createdAt', 'updatedAt', 'sortOrder'];
const DECIMAL_FIELDS = ['units', 'price', 'value', 'amount'];

function normalizeRow(row) {
  return Object.entries(row)
    .filter(([field]) => !OMITTED_FIELDS.includes(field))
    .map(([field, value]) =>
      DECIMAL_FIELDS.includes(field) && value?.includes('.')
        ? `${field}=${value.replace(/\.?0*$/, '')}`
        : `${field}=${JSON.stringify(value).replace(/^"([\d-]+)"$/, '$1')}`,
    )
    .sort()
    .join();
}

/** Lists what an export holds, without timestamps and trailing zeros. */
function listExportedRows(household) {
  const { people, accounts, holdings, valuations, cashFlows } =
    toHouseholdTables(household);
  const usedAccounts = accounts.filter(({ id }) =>
    holdings.some(holding => holding.accountId === id),
  );
  return [people, usedAccounts, holdings, valuations, cashFlows].map(rows =>
    rows.map(normalizeRow).sort(),
  );
}

async function expectRoundTrip(tables, region = REGIONS['en-US']) {
  const household = buildHousehold(tables);

  const result = await importCsv(await exportCsv(household, region));

  expect(result.problems).toEqual([]);
  expect(result.file.numberFormats.questions).toEqual([]);
  expect(listExportedRows(result.household)).toEqual(
    listExportedRows(household),
  );
}

test.each(['en-US', 'de-DE'])('restores a household in %s', regionName =>
  expectRoundTrip(fixture, REGIONS[regionName]),
);

test.each(['typical', 'extreme', 'large'])('restores the %s sample', name =>
  expectRoundTrip(generateSample(name, TODAY)),
);

test('restores people, accounts and holdings with equal names', () => {
  const people = ['Joint', 'Joint'].map(name => createPerson({ name }));
  const accounts = [createAccount(), createAccount()];
  const holdings = [...accounts, ...accounts].map(({ id }, index) =>
    createHolding({
      name: 'Total',
      accountId: id,
      ownerPersonId: people[index % 2].id,
    }),
  );
  const valuations = holdings.map(({ id }) =>
    createValuation({ holdingId: id }),
  );

  return expectRoundTrip({ people, accounts, holdings, valuations });
});

test('restores the owner when the other person owns nothing', () => {
  const people = ['A', 'B'].map(name => createPerson({ name }));
  const holding = { ownerPersonId: people[0].id };

  return expectRoundTrip({
    people,
    ...createHoldingTables({ valuations: { [TODAY]: '1' }, holding }),
  });
});

test('restores a holding with nothing paid in', () =>
  expectRoundTrip({
    ...createHoldingTables({ valuations: { [TODAY]: '100' } }),
    cashFlows: [],
  }));

test('restores any text', () => {
  const text = fc
    .string({
      unit: fc.constantFrom(...'=+-@\'",;\t\r\n aü5€😀'),
      minLength: 1,
      maxLength: 12,
    })
    .filter(value => value === value.trim());
  const region = fc.constantFrom(REGIONS['en-US'], REGIONS['de-DE']);

  return fc.assert(
    fc.asyncProperty(text, text, region, (name, note, chosenRegion) => {
      const tables = createHoldingTables({
        valuations: { [TODAY]: ['1.234', '1'] },
        account: { name, note, institution: note },
        holding: { name: note, symbol: name },
      });
      tables.cashFlows[0].note = note;
      return expectRoundTrip(tables, chosenRegion);
    }),
  );
});

test('importing an export into the same household changes nothing', async () => {
  const household = buildHousehold(fixture);

  const result = await importCsv(await exportCsv(household), { household });

  expect(result.household).toEqual(household);
  expect(result.problems).toEqual([]);
});

test('an edited amount replaces its cash flow', async () => {
  const household = buildHousehold(
    createHoldingTables({
      valuations: { '2026-01-31': '100' },
      cashFlows: { '2026-02-28': '55.00' },
    }),
  );
  const content = (await exportCsv(household)).replace(',55.00,', ',66.00,');

  const { cashFlows, plan } = await importCsv(content, { household });

  expect(cashFlows.map(([, amount]) => amount)).toEqual(['100.00', '66.00']);
  expect(plan.summary.replacedCashFlowCount).toBe(1);
});
