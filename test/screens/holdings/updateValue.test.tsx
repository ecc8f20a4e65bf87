import { screen } from '@testing-library/react-native';
import { TODAY } from '../../support/factories';
import {
  fillFields,
  getFieldText,
  getHeaderFigures,
  openHolding,
  updateValue,
} from '../../support/holdingActions';
import { fill, findControl, pickDate, press } from '../../support/userActions';

const fund = { valuations: { '2026-01-15': ['10', '25'] } };
const fundWithPurchase = {
  valuations: { '2026-01-15': ['10', '25'], '2026-03-15': ['15', '28'] },
  cashFlows: { '2026-03-15': '140.00' },
};

async function openSheet(holding, appOptions = {}) {
  const app = await openHolding(holding, appOptions);
  await press('Update value');
  return app;
}

test('shows the value and the gain that saving would give', async () => {
  await openSheet(fund);

  await fill('Price', '30');

  expect(
    screen.getByLabelText('Value today, $300.00, Gain +$50.00'),
  ).toBeOnTheScreen();
});

test('asks no question for an ordinary update', async () => {
  await openSheet(fundWithPurchase);

  await fill('Price', '30');

  expect(
    screen.queryByText(/Paid for|later value|Total paid in|Replaces/),
  ).toBeNull();
});

test('names the value that it replaces', async () => {
  await openSheet({ valuations: { '2026-01-15': '900', [TODAY]: '1000' } });

  expect(
    screen.getByText('Replaces that day’s value of $1,000.00.'),
  ).toBeOnTheScreen();
});

test('points to Value history when a payment came from the replaced value', async () => {
  await openSheet({ valuations: { [TODAY]: '1000' } });

  expect(
    screen.getByText(/To fix a typo in it, use Value history\.$/),
  ).toBeOnTheScreen();
});

test('saves a value that it hints is a typing error', async () => {
  await openSheet(fund);

  await fill('Price', '250');
  expect(
    await screen.findByText(/more than double the previous \$250\.00/),
  ).toBeOnTheScreen();
  await press('Save');

  expect(await getHeaderFigures()).toContain('Value $2,500.00');
});

test('prefills the units of the chosen date and keeps a typed price', async () => {
  await openSheet(fundWithPurchase);

  await fillFields({ Price: '26', Date: '2026-02-15' });

  expect(await getFieldText('Units')).toBe('10');
  expect(await getFieldText('Price')).toBe('26.00');
});

test('suggests difference × price for new units', async () => {
  await openSheet(fund);

  await fill('Units', '20');

  expect(await getFieldText('Paid for the 10 new units')).toBe('250.00');
  expect(
    screen.getByLabelText('Value today, $500.00, Gain $0.00'),
  ).toBeOnTheScreen();
});

test('records the typed amount of a sale as taken out', async () => {
  await openHolding(fund);

  await updateValue({ Units: '6', 'Received for the 4 units sold': '95' });

  expect(
    await findControl('Jan 11, 2027, Taken out, −$95.00, Sold 4 units'),
  ).toBeOnTheScreen();
});

test('drops an invalid trade amount together with its field', async () => {
  const app = await openSheet(fund);
  await fillFields({ Units: '20', 'Paid for the 10 new units': 'abc' });

  await fill('Units', '10');
  await press('Save');

  expect(await app.readTables()).toMatchObject({
    valuations: { length: 2 },
    cashFlows: { length: 1 },
  });
});

test('preselects changing later values that have the old unit count', async () => {
  await openSheet({
    valuations: { '2026-01-15': ['10', '25'], '2026-03-15': ['10', '25'] },
  });

  await fillFields({ Date: '2026-02-15', Units: '20' });

  expect(await findControl('Yes, change it too')).toBeChecked();
});

test('needs an answer when the later unit count is neither the old nor the new', async () => {
  const app = await openSheet(fundWithPurchase);

  await fillFields({ Date: '2026-02-15', Units: '20' });
  await press('Save');

  expect(await screen.findByText('Choose an answer.')).toBeOnTheScreen();
  expect((await app.readTables()).valuations).toHaveLength(2);
});

test('refuses a future date', async () => {
  const app = await openSheet(fund);

  await pickDate('Date', '2027-01-12');
  await press('Save');

  expect(
    await screen.findByText('Choose today or an earlier date.'),
  ).toBeOnTheScreen();
  expect((await app.readTables()).valuations).toHaveLength(1);
});

test('refuses a date that a time zone change put after today', async () => {
  const app = await openSheet(fund);
  app.services.clock.setToday('2027-01-10');

  await press('Save');

  expect(
    await screen.findByText('Choose today or an earlier date.', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
  expect((await app.readTables()).valuations).toHaveLength(1);
});

test('shows no minus sign after buying at two prices and selling at cost', async () => {
  await openHolding({ valuations: { '2026-01-15': ['1', '10'] } });
  await updateValue({ Date: '2026-02-15', Price: '11', Units: '3' });

  await updateValue({ Units: '0', 'Received for the 3 units sold': '32' });

  expect(await getHeaderFigures()).toEqual(['Value $0.00', '$0.00 gain, 0.0%']);
});

test('asks before a typed value is discarded', async () => {
  await openSheet(fund);
  await fill('Price', '30');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the input and the stored rows after a failed write', async () => {
  const app = await openSheet(fund);
  const tablesBefore = await app.readTables();
  await fillFields({ Price: '30', Units: '20' });
  app.services.databases.isFailingWrites = true;

  await press('Save');
  await press('Go back without saving');

  expect(await getFieldText('Price')).toBe('30.00');
  expect(await app.readTables()).toEqual(tablesBefore);
});

test('a saved value survives a restart', async () => {
  const app = await openHolding(fund);
  await updateValue({ Price: '30' });

  await app.restart();

  expect(await screen.findByLabelText('Total value $300.00')).toBeOnTheScreen();
});
