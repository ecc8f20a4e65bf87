import fc from 'fast-check';
import {
  readHouseholdTables,
  writeChangeSet,
} from '../../src/database/householdRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { ROWS_PER_BATCH } from '../../src/database/rowRepository';
import { runTransaction } from '../../src/database/runTransaction';
import fixture from '../fixtures/household.json';
import {
  createAccount,
  createCashFlow,
  createHolding,
  createValuation,
} from '../support/factories';
import { TemporaryDatabaseDirectory } from '../support/TemporaryDatabaseDirectory';

const account = createAccount();
const holding = createHolding({ accountId: account.id });
const holdingId = holding.id;

async function openWithRows(saved) {
  const database = await openDatabase(
    new TemporaryDatabaseDirectory(),
    'test.db',
  );
  await runTransaction(database, () => writeChangeSet(database, { saved }));
  return database;
}

function openWithHolding(records = {}) {
  return openWithRows({ accounts: [account], holdings: [holding], ...records });
}

test('reads back every column of every table', async () => {
  const { people, accounts, holdings, valuations, cashFlows, views } = fixture;
  const tables = { people, accounts, holdings, valuations, cashFlows, views };

  const database = await openWithRows(tables);

  expect(await readHouseholdTables(database)).toEqual(tables);
});

test.each([ROWS_PER_BATCH, 2 * ROWS_PER_BATCH + 1])(
  'reads back %i rows',
  async rowCount => {
    const cashFlows = Array.from({ length: rowCount }, () =>
      createCashFlow({ holdingId }),
    );

    const database = await openWithHolding({ cashFlows });

    expect((await readHouseholdTables(database)).cashFlows).toEqual(cashFlows);
  },
);

test('stores any text unchanged', async () => {
  const database = await openWithRows({});
  const examples = [
    ["'); DROP TABLE accounts; --"],
    ['{"a": [1]}'],
    ['007'],
    ['null'],
  ];

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async note => {
      await writeChangeSet(database, {
        saved: { accounts: [{ ...account, note }] },
      });

      expect((await readHouseholdTables(database)).accounts[0].note).toBe(note);
    }),
    { examples, numRuns: 40 },
  );
});

test('deleting a holding deletes its records', async () => {
  const database = await openWithHolding({
    valuations: [createValuation({ holdingId })],
    cashFlows: [createCashFlow({ holdingId })],
  });

  await writeChangeSet(database, { deleted: { holdings: [holding] } });

  expect(await readHouseholdTables(database)).toMatchObject({
    valuations: [],
    cashFlows: [],
  });
});

test('updating a holding keeps its records', async () => {
  const valuations = [createValuation({ holdingId })];
  const database = await openWithHolding({ valuations });

  await writeChangeSet(database, {
    saved: { holdings: [{ ...holding, name: 'Renamed' }] },
  });

  expect((await readHouseholdTables(database)).valuations).toEqual(valuations);
});

test('two valuations can exchange their dates', async () => {
  const first = createValuation({ holdingId, date: '2026-01-01' });
  const second = createValuation({ holdingId, date: '2026-02-01' });
  const database = await openWithHolding({ valuations: [first, second] });
  const valuations = [
    { ...first, date: second.date },
    { ...second, date: first.date },
  ];

  await writeChangeSet(database, { saved: { valuations } });

  expect((await readHouseholdTables(database)).valuations).toEqual(valuations);
});

test.each([
  [
    'two valuations on one date',
    [createValuation({ holdingId }), createValuation({ holdingId })],
  ],
  ['a valuation of an unknown holding', [createValuation()]],
  ['a negative value', [createValuation({ holdingId, value: '-1.00' })]],
  ['a malformed date', [createValuation({ holdingId, date: '11/01/2027' })]],
])('the schema refuses %s', async (_, valuations) => {
  await expect(openWithHolding({ valuations })).rejects.toThrow(
    'constraint failed',
  );
});
