import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import { createPerson } from '../../support/factories';
import { createHoldingTables, HOLDING_ID } from '../../support/holdingFixtures';
import { importCsv, joinLines } from '../csvHelpers';

function createHousehold({ people = [], ...options } = {}) {
  return buildHousehold({
    people,
    ...createHoldingTables({ valuations: { '2026-06-30': '100' }, ...options }),
  });
}

test('matches a holding by name in any letter case', async () => {
  const { values } = await importCsv('Date, FUND \n2026-07-31,110', {
    household: createHousehold(),
  });

  expect(values).toEqual({
    Fund: { '2026-06-30': '100.00', '2026-07-31': '110.00' },
  });
});

test('matches a column named after an account with one holding', async () => {
  const { values } = await importCsv('Date,Broker\n2026-07-31,110', {
    household: createHousehold(),
  });

  expect(Object.keys(values)).toEqual(['Fund']);
});

test('does not match an equal name in another account', async () => {
  const { household } = await importCsv(
    'Date,Account,Holding,Value\n2026-07-31,ISA,Fund,110',
    { household: createHousehold() },
  );

  expect(household.holdings).toHaveLength(2);
});

test('adds a new holding to the stored account of that name', async () => {
  const { household } = await importCsv(
    'Date,Account,Holding,Value\n2026-07-31,broker,Bonds,110',
    { household: createHousehold() },
  );

  expect(household.accounts).toHaveLength(1);
  expect(household.holdings).toHaveLength(2);
});

test('matches owners to stored people', async () => {
  const people = [createPerson({ name: 'Ann' }), createPerson({ name: 'Bo' })];
  const holding = { ownerPersonId: people[1].id };

  const { household, plan } = await importCsv(
    'Date,Holding,Owner,Value\n2026-07-31,Fund,ANN,5\n2026-07-31,Fund,bo,110',
    { household: createHousehold({ people, holding }) },
  );

  expect(household.people).toEqual(people);
  expect(plan.holdings.map(({ target }) => target.isNew)).toEqual([
    true,
    false,
  ]);
});

test('keeps holdings joint when the file names a single owner', async () => {
  const { household } = await importCsv(
    'Date,Holding,Owner,Value\n2026-07-31,Fund,Ann,5',
  );

  expect(household.people).toEqual([]);
  expect(household.holdings[0].ownerPersonId).toBeNull();
});

test('keeps columns with equal names apart on a second import', async () => {
  const content = 'Date,ISA,ISA\n2026-07-31,1,2';
  const { household } = await importCsv(content);

  const second = await importCsv(content, { household });

  expect(household.holdings).toHaveLength(2);
  expect(second.household).toEqual(household);
});

test('counts only the stored values that change', async () => {
  const valuations = { '2026-06-30': '100', '2026-07-31': '110' };

  const { plan, values } = await importCsv(
    'Date,Fund\n2026-06-30,100.0\n2026-07-31,120',
    { household: createHousehold({ valuations }) },
  );

  expect(plan.summary.replacedValuationCount).toBe(1);
  expect(values.Fund['2026-07-31']).toBe('120.00');
});

test('the resulting total includes holdings that the file lacks', async () => {
  const { plan } = await importCsv('Date,House\n2026-07-31,900', {
    household: createHousehold(),
  });

  expect(plan.summary.total).toBe(1000_00n);
});

test('does not change a closed holding', async () => {
  const { problems } = await importCsv('Date,Fund\n2026-07-31,110', {
    household: createHousehold({ holding: { archived: true } }),
  });

  expect(problems).toEqual([[2, 'archivedHolding']]);
});

test('keeps a value without units only before the first valuation', async () => {
  const valuations = { '2026-06-30': ['10', '25'] };

  const { values, problems } = await importCsv(
    'Date,Fund\n2026-05-31,200\n2026-07-31,300',
    { household: createHousehold({ valuations }) },
  );

  expect(values.Fund).toEqual({
    '2026-05-31': '200.00',
    '2026-06-30': '250.00',
  });
  expect(problems).toEqual([[3, 'missingUnits']]);
});

test.each([
  ['Home loan', 'loan'],
  ['401k', 'pension'],
  ['Fixed deposit', 'deposit'],
  ['Checking', 'bank'],
  ['World ETF', 'broker'],
  ['House', 'property'],
  ['Gold', 'other'],
])('proposes %s as %s', async (name, type) => {
  const { household } = await importCsv(`Date,${name}\n2026-07-31,1`);

  expect(household.accounts[0].type).toBe(type);
});

test('gives a loan its own account beside an asset', async () => {
  const { household, summary } = await importCsv(
    joinLines(
      'Date,Account,Holding,Value',
      '2026-07-31,Northbank,Checking,100',
      '2026-07-31,Northbank,Car,-30',
    ),
  );

  expect(household.accounts.map(({ type }) => type)).toEqual(['bank', 'loan']);
  expect(summary.total).toBe(70_00n);
});

test('lists an overdraft among positive balances', async () => {
  const { problems } = await importCsv(
    'Date,Checking\n2026-05-31,10\n2026-06-30,-5\n2026-07-31,20',
  );

  expect(problems).toEqual([[3, 'negativeValue']]);
});

test('a left-out holding writes nothing and lists no problem', async () => {
  const preview = await importCsv('Date,Gold\n2026-06-30,1\n2026-07-31,x');

  const { household, problems } = await preview.choose({ isIncluded: false });

  expect(household.accounts).toEqual([]);
  expect(problems).toEqual([]);
});

test('choosing the loan type subtracts the holding', async () => {
  const preview = await importCsv('Date,Car\n2026-07-31,30');

  const { summary } = await preview.choose({ accountType: 'loan' });

  expect(summary.total).toBe(-30_00n);
});

test('choosing a stored holding creates no account', async () => {
  const preview = await importCsv('Date,Old name\n2026-07-31,110', {
    household: createHousehold(),
  });

  const { household, values } = await preview.choose({
    storedHoldingId: HOLDING_ID,
  });

  expect(household.accounts).toHaveLength(1);
  expect(values.Fund['2026-07-31']).toBe('110.00');
});

test('a stray full stop does not split a holding', async () => {
  const { household } = await importCsv(
    'Date,Holding,Value\n2026-06-30,Acme Inc.,1\n2026-07-31,Acme Inc,2',
  );

  expect(household.holdings).toHaveLength(1);
});
