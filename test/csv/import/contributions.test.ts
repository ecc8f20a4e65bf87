import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import { createHoldingTables } from '../../support/holdingFixtures';
import { importCsv, joinLines } from '../csvHelpers';

const RISING_FUND = joinLines(
  'Date,Fund',
  '2026-01-31,1000',
  '2026-02-28,1500',
  '2026-03-31,2000',
);

function createHousehold(valuations) {
  return buildHousehold(createHoldingTables({ valuations }));
}

describe('a new investment', () => {
  test('starts with its first value paid in', async () => {
    const { cashFlows, summary } = await importCsv(RISING_FUND);

    expect(cashFlows).toEqual([['2026-01-31', '1000.00', null]]);
    expect(summary.gain).toBe(1000_00n);
  });

  test('spreads the rest of "Paid in so far" over its later dates', async () => {
    const preview = await importCsv(RISING_FUND);

    const { cashFlows, summary } = await preview.choose({
      totalPaidIn: 1800_01n,
    });

    expect(cashFlows).toEqual([
      ['2026-01-31', '1000.00', null],
      ['2026-02-28', '400.00', 'Estimated'],
      ['2026-03-31', '400.01', 'Estimated'],
    ]);
    expect(summary.gain).toBe(199_99n);
  });

  test('invents no withdrawal for a total below its first value', async () => {
    const preview = await importCsv(RISING_FUND);

    const { cashFlows } = await preview.choose({ totalPaidIn: 600_00n });

    expect(cashFlows).toEqual([['2026-01-31', '600.00', null]]);
  });

  test('does not show added units as gain', async () => {
    const { summary } = await importCsv(
      'Date,Holding,Units,Price\n2026-01-31,Fund,10,25\n2026-02-28,Fund,20,25',
    );

    expect(summary).toMatchObject({ total: 500_00n, gain: 0n });
  });

  test('takes contributions and withdrawals from their columns', async () => {
    const { cashFlows, plan } = await importCsv(
      joinLines(
        'Date,Holding,Value,Contribution,Withdrawal',
        '2026-01-31,Fund,1000,,',
        '2026-02-28,Fund,1500,400,',
        '2026-03-31,Fund,1400,,150',
      ),
    );

    expect(cashFlows).toEqual([
      ['2026-01-31', '1000.00', null],
      ['2026-02-28', '400.00', null],
      ['2026-03-31', '-150.00', null],
    ]);
    expect(plan.holdings[0].paidInQuestion).toBeUndefined();
  });

  test.each([
    ['a monthly payment', '50', 0n],
    ['all that was paid in', '900', 100_00n],
  ])('takes a first contribution for %s', async (_, amount, expectedGain) => {
    const { summary } = await importCsv(
      `Date,Holding,Value,Contribution\n2026-01-31,Fund,1000,${amount}`,
    );

    expect(summary.gain).toBe(expectedGain);
  });

  test('needs a value besides its contributions', async () => {
    const { problems, household } = await importCsv(
      'Date,Holding,Type,Amount\n2026-01-31,Fund,Contribution,100',
    );

    expect(problems).toEqual([[2, 'cashFlowWithoutValuation']]);
    expect(household.holdings).toEqual([]);
  });
});

describe('an investment with values of 0', () => {
  const content = joinLines(
    'Date,Fund',
    '2026-01-31,0',
    '2026-02-28,1000',
    '2026-03-31,1100',
    '2026-04-30,0',
    '2026-05-31,0',
  );

  test('is paid in when it starts and taken out when it ends', async () => {
    const { cashFlows } = await importCsv(content);

    expect(cashFlows).toEqual([
      ['2026-02-28', '1000.00', null],
      ['2026-04-30', '-1100.00', 'Estimated'],
    ]);
  });

  test('spreads "Paid in so far" over the dates that it was held', async () => {
    const preview = await importCsv(content);

    const { cashFlows } = await preview.choose({ totalPaidIn: 1060_00n });

    expect(cashFlows).toEqual([
      ['2026-02-28', '1000.00', null],
      ['2026-03-31', '60.00', 'Estimated'],
      ['2026-04-30', '-1100.00', 'Estimated'],
    ]);
  });

  test('shows no loss when the 0 follows a stored value', async () => {
    const { summary } = await importCsv('Date,Fund\n2026-02-28,0', {
      household: createHousehold({ '2026-01-31': '1000' }),
    });

    expect(summary.gain).toBe(0n);
  });
});

test.each([
  ['ISA,Cash', '100,500', '110,900'],
  ['Cash,ISA', '500,100', '900,110'],
])('only the investment gains in an account with %s', async (...rows) => {
  const [names, january, february] = rows;

  const { summary } = await importCsv(
    joinLines(
      ',Maya,,Daniel,',
      `Date,${names},${names}`,
      `2026-01-31,${january},,`,
      `2026-02-28,${february},,`,
    ),
  );

  expect(summary.gain).toBe(10_00n);
});

test('a bank balance shows no gain', async () => {
  const { summary, plan } = await importCsv(
    RISING_FUND.replace('Fund', 'Savings'),
  );

  expect(summary.gain).toBe(0n);
  expect(plan.holdings[0].paidInQuestion).toBeUndefined();
});

test('two equal contributions on one date stay two', async () => {
  const content = joinLines(
    'Date,Holding,Type,Amount',
    '2026-01-31,Fund,Value,200',
    '2026-01-31,Fund,Contribution,100',
    '2026-01-31,Fund,Contribution,100',
  );
  const { household } = await importCsv(content);

  const { cashFlows } = await importCsv(content, { household });

  expect(cashFlows).toHaveLength(2);
});

describe('history before a stored holding', () => {
  const household = createHousehold({ '2026-04-30': '2200' });

  test('leaves the gain as it is', async () => {
    const { cashFlows, summary } = await importCsv(RISING_FUND, { household });

    expect(cashFlows).toEqual([
      ['2026-01-31', '1000.00', null],
      ['2026-02-28', '400.00', 'Estimated'],
      ['2026-03-31', '400.00', 'Estimated'],
      ['2026-04-30', '400.00', 'Estimated'],
    ]);
    expect(summary.gain).toBe(0n);
  });

  test('takes another total paid in', async () => {
    const preview = await importCsv(RISING_FUND, { household });

    const { summary } = await preview.choose({ totalPaidIn: 1900_00n });

    expect(summary.gain).toBe(300_00n);
  });

  test('does not count its own contributions twice', async () => {
    const { summary } = await importCsv(
      'Date,Holding,Value,Contribution\n2026-01-31,Fund,1000,\n2026-02-28,Fund,1500,400',
      { household },
    );

    expect(summary.gain).toBe(0n);
  });
});

test('units added to a stored holding are not gain', async () => {
  const { summary } = await importCsv(
    'Date,Holding,Units,Price\n2026-02-28,Fund,20,30',
    { household: createHousehold({ '2026-01-31': ['10', '25'] }) },
  );

  // Only the 10 units held before rose, from 25 to 30.
  expect(summary.gain).toBe(50_00n);
});
