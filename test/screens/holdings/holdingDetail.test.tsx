import { screen } from '@testing-library/react-native';
import { addMonths } from '../../../src/domain/dates/calendarDate';
import { TODAY } from '../../support/factories';
import {
  fillFields,
  getHeaderFigures,
  openHolding,
} from '../../support/holdingActions';
import { fill, findControl, press } from '../../support/userActions';

const pension = { valuations: { '2026-01-11': '1000', [TODAY]: '1100' } };

test('shows the yearly return after a year', async () => {
  await openHolding(pension);

  expect(
    screen.getByLabelText('Yearly return, Over all time, +10.0%'),
  ).toBeOnTheScreen();
});

test('marks a value that is older than 90 days', async () => {
  await openHolding({ valuations: { '2026-08-01': '1000' } });

  expect(screen.getByText('Updated 5 months ago')).toBeOnTheScreen();
});

test.each([
  { label: 'Balance $1,100.00', options: { holding: { isCashBalance: true } } },
  { label: 'Amount owed $1,100.00', options: { account: { type: 'loan' } } },
])(
  'shows "$label" without gain or contributions',
  async ({ label, options }) => {
    await openHolding({ ...pension, ...options });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.queryByText(/gain|contribution|return/i)).toBeNull();
  },
);

describe('a loan that grew', () => {
  const loan = { ...pension, account: { type: 'loan' } };

  test('says that more is owed', async () => {
    await openHolding(loan);

    expect(screen.getByText(/^\$100\.00 more owed since/)).toBeOnTheScreen();
  });

  test('charts the positive amount owed', async () => {
    await openHolding(loan);

    expect(
      screen.getByLabelText(/^Amount owed over time\. Up from \$1,000\.00/),
    ).toBeOnTheScreen();
  });
});

test('refuses to delete the last value', async () => {
  const app = await openHolding({ valuations: { [TODAY]: '1000' } });

  await press(/^Jan 11, 2027, Value/);
  await press('Delete this value');

  expect(
    screen.getByText(/^A holding needs at least one value/),
  ).toBeOnTheScreen();
  expect((await app.readTables()).valuations).toHaveLength(1);
});

test('Undo restores a deleted value', async () => {
  await openHolding(pension);
  await press(/^Jan 11, 2027, Value/);
  await press('Delete this value');
  await press('Delete');
  expect(await getHeaderFigures()).toContain('Value $1,000.00');

  await press('Undo');

  expect(await getHeaderFigures()).toContain('Value $1,100.00');
});

test('refuses to move a value to a date that has one', async () => {
  await openHolding(pension);

  await press(/^Jan 11, 2027, Value/);
  await fillFields({ Date: '2026-01-11' });

  expect(
    screen.getByText(/^Jan 11, 2026 already has a value/),
  ).toBeOnTheScreen();
});

describe('the full history of 20 years', () => {
  const valuations = Object.fromEntries(
    Array.from({ length: 240 }, (_, index) => [
      addMonths(TODAY, index - 239),
      String(1000 + index),
    ]),
  );

  test('mounts only the newest rows', async () => {
    await openHolding({ valuations });

    await press('See all, Value history');

    expect(await screen.findByText('240 values')).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', { name: /, Value, / }).length,
    ).toBeLessThan(40);
  });

  test('shows an edited row', async () => {
    await openHolding({ valuations });
    await press('See all, Value history');

    await press(/^Jun 11, 2026, Value/);
    await fill('Value', '1,500');
    await press('Save');

    expect(
      await findControl(/^Jun 11, 2026, Value, \$1,500\.00/),
    ).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('keeps the gain of 100.00 and 10.0%', async () => {
    await openHolding(pension);

    await press('Close holding');
    await press('Close holding');

    expect(await getHeaderFigures()).toEqual([
      'Value $0.00',
      '+$100.00 gain, +10.0%',
    ]);
  });

  test('on the day of purchase gives gain and no yearly return', async () => {
    await openHolding({ valuations: { [TODAY]: '1000' } });

    await press('Close holding');
    await fill('Proceeds', '1,200');
    await press('Close holding');

    expect(await getHeaderFigures()).toContain('+$200.00 gain, +20.0%');
    expect(screen.queryByText('Yearly return')).toBeNull();
  });

  test('makes the holding read-only', async () => {
    await openHolding(pension);

    await press('Close holding');
    await press('Close holding');

    expect(await screen.findByText('This holding is closed')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Update value|Edit holding|2027/ }),
    ).toBeNull();
  });
});

describe('deleting the holding', () => {
  test('states how many records go', async () => {
    await openHolding(pension);

    await press('Delete holding');

    expect(
      screen.getByText(
        /^This deletes its 2 values and 1 contribution or withdrawal\./,
      ),
    ).toBeOnTheScreen();
  });

  test('offers to close it instead', async () => {
    await openHolding(pension);

    await press('Delete holding');
    await press('Close instead');

    expect(screen.getByLabelText('Proceeds')).toBeOnTheScreen();
  });

  test('removes its records and returns to the account', async () => {
    const app = await openHolding(pension);

    await press('Delete holding');
    await press('Delete');

    expect(await findControl('Edit account')).toBeOnTheScreen();
    expect(await app.readTables()).toMatchObject({
      holdings: [],
      valuations: [],
      cashFlows: [],
    });
  });

  test('can be undone', async () => {
    const app = await openHolding(pension);
    const tablesBefore = await app.readTables();
    await press('Delete holding');
    await press('Delete');

    await press('Undo');

    expect(await app.readTables()).toEqual(tablesBefore);
  });
});

describe('with amounts hidden', () => {
  const fund = {
    valuations: {
      '2026-01-15': ['777', '555'],
      '2026-02-15': ['1554', '555'],
      '2026-03-15': ['1554', '555'],
    },
    cashFlows: { '2026-02-15': '431235.00' },
  };
  const ANY_AMOUNT = /777|555|1,?554|431,?235|862,?470/;

  test.each([
    { name: 'the screen', controls: [] },
    { name: 'Update value', controls: ['Update value'] },
    { name: 'Add contribution', controls: ['Add contribution/withdrawal'] },
    { name: 'Edit value', controls: [/^Feb 15, 2026, •/] },
    {
      name: 'Delete value',
      controls: [/^Feb 15, 2026, •/, 'Delete this value'],
    },
    { name: 'Edit contribution', controls: [/^Feb 15, 2026, Paid in/] },
    { name: 'Close holding', controls: ['Close holding'] },
    {
      name: 'Reopen holding',
      controls: ['Close holding', 'Close holding', 'Reopen holding'],
    },
  ])('$name shows no amount or unit count', async ({ controls }) => {
    await openHolding(fund, { preferences: { areAmountsHidden: true } });

    for (const control of controls) {
      await press(control);
    }

    expect(screen.queryAllByText(ANY_AMOUNT)).toEqual([]);
    expect(screen.queryAllByLabelText(ANY_AMOUNT)).toEqual([]);
    expect(screen.queryAllByDisplayValue(ANY_AMOUNT)).toEqual([]);
  });
});
