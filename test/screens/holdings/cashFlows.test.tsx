import { screen } from '@testing-library/react-native';
import { TODAY } from '../../support/factories';
import {
  fillFields,
  getHeaderFigures,
  openHolding,
} from '../../support/holdingActions';
import { fill, findControl, press } from '../../support/userActions';

const pension = { valuations: { '2026-01-15': '1000' } };
const pensionValuedToday = { valuations: { [TODAY]: '1000' } };
const fund = { valuations: { '2026-01-15': ['10', '25'] } };

async function openSheet(holding) {
  const app = await openHolding(holding);
  await press('Add contribution/withdrawal');
  return app;
}

test('a contribution raises the value by default', async () => {
  await openSheet(pension);

  await fillFields({ Amount: '200', Note: 'Bonus' });
  await press('Save');

  expect(await getHeaderFigures()).toEqual([
    'Value $1,200.00',
    '$0.00 gain, 0.0%',
  ]);
  expect(
    await findControl('Jan 11, 2027, Paid in, +$200.00, Bonus'),
  ).toBeOnTheScreen();
});

test('a withdrawal without a change in value is gain', async () => {
  await openSheet(pension);

  await press('Taken out');
  await fill('Amount', '30');
  await press(/^Change the value too/);
  await press('Save');

  expect(await getHeaderFigures()).toEqual([
    'Value $1,000.00',
    '+$30.00 gain, +3.0%',
  ]);
});

describe('on a date that has a value', () => {
  test('Save needs an answer', async () => {
    const app = await openSheet(pensionValuedToday);

    await fill('Amount', '200');
    await press('Save');

    expect(await screen.findByText('Choose an answer.')).toBeOnTheScreen();
    expect((await app.readTables()).cashFlows).toHaveLength(1);
  });

  test.each([
    { answer: 'Yes, keep the value', expected: 'Value $1,000.00' },
    { answer: 'No, add it to the value', expected: 'Value $1,200.00' },
  ])('"$answer" gives $expected', async ({ answer, expected }) => {
    await openSheet(pensionValuedToday);

    await fill('Amount', '200');
    await press(answer);
    await press('Save');

    expect(await getHeaderFigures()).toContain(expected);
  });
});

test.each([
  { holding: pension, label: /^Change the value too/ },
  { holding: fund, label: 'Units bought' },
])('hides $label when a later value exists', async ({ holding, label }) => {
  await openSheet(holding);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

  await fillFields({ Date: '2026-01-01' });

  expect(screen.queryByLabelText(label)).toBeNull();
});

test('buys units at the last price', async () => {
  await openSheet(fund);

  await fillFields({ Amount: '100', 'Units bought': '4' });
  await press('Save');

  expect(await getHeaderFigures()).toEqual([
    'Value $350.00',
    '$0.00 gain, 0.0%',
  ]);
});

test('refuses to sell more units than are held', async () => {
  const app = await openSheet(fund);
  const tablesBefore = await app.readTables();

  await press('Taken out');
  await fillFields({ Amount: '275', 'Units sold': '11' });
  await press('Save');

  expect(
    screen.getByText(
      'That would sell more units than were held on Jan 11, 2027.',
    ),
  ).toBeOnTheScreen();
  expect(await app.readTables()).toEqual(tablesBefore);
});

test('refuses an amount of 0', async () => {
  await openSheet(pension);

  await fill('Amount', '0');
  await press('Save');

  expect(await screen.findByText('Enter a number above 0.')).toBeOnTheScreen();
});

test('an edited contribution changes the gain', async () => {
  await openHolding(pension);

  await press(/^Jan 15, 2026, Paid in/);
  await fill('Amount', '800');
  await press('Save');

  expect(await getHeaderFigures()).toEqual([
    'Value $1,000.00',
    '+$200.00 gain, +25.0%',
  ]);
});

test('Undo restores a deleted withdrawal', async () => {
  const app = await openHolding({
    ...pension,
    cashFlows: { '2026-06-15': '-30.00' },
  });
  const { cashFlows } = await app.readTables();
  await press(/^Jun 15, 2026, Taken out/);
  await press('Delete this withdrawal');
  expect((await app.readTables()).cashFlows).toHaveLength(1);

  await press('Undo');

  expect((await app.readTables()).cashFlows).toEqual(cashFlows);
});

test('shows what the typed units are worth at the price', async () => {
  await openHolding({ valuations: { '2026-01-15': ['120', '112'] } });
  await press('Add contribution/withdrawal');

  await fillFields({ 'Units bought': '30' });

  expect(screen.getByText(/^Units × price is \$3,360\.00/)).toBeOnTheScreen();
});
