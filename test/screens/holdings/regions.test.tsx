/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../support/factories';
import {
  fillFields,
  openHolding,
  openNewHolding,
  updateValue,
} from '../../support/holdingActions';
import { REGIONS } from '../../support/regions';
import { findControl, press } from '../../support/userActions';

const TYPED_NUMBERS = [
  { locale: 'en-US', units: '1.125', price: '$2,450.75', amount: '100,000' },
  { locale: 'de-DE', units: '1,1250', price: '2.450,75', amount: '100.000' },
  { locale: 'fr-FR', units: '1,125', price: '2 450,75 €', amount: '100 000' },
  { locale: 'de-CH', units: '1.125', price: "2'450.75", amount: '100’000' },
  { locale: 'en-IN', units: '1.125', price: '₹2,450.75', amount: '1,00,000' },
  {
    locale: 'ja-JP',
    units: '１．１２５',
    price: '２，４５０．７５',
    amount: '100,000円',
  },
];

describe.each(TYPED_NUMBERS)(
  'in $locale',
  ({ locale, units, price, amount }) => {
    const region = REGIONS[locale];

    test('the editor reads the typed numbers', async () => {
      const app = await openNewHolding(createAccount(), { region });

      await fillFields({
        Name: 'Fund',
        Units: units,
        Price: price,
        'Paid in so far': amount,
      });
      await press('Save');

      expect(await app.readTables()).toMatchObject({
        valuations: [{ units: '1.125', price: '2450.75', value: '2757.09' }],
        cashFlows: [{ amount: '100000.00' }],
      });
    });

    test('Update value reads its own prefilled numbers', async () => {
      const app = await openHolding(
        { valuations: { '2026-01-15': ['1234.567', '1000.125'] } },
        { region },
      );

      await updateValue({});

      expect((await app.readTables()).valuations).toMatchObject([
        { units: '1234.567', price: '1000.125' },
        { units: '1234.567', price: '1000.125' },
      ]);
    });

    test('a contribution reads the typed amount', async () => {
      const app = await openHolding(
        { valuations: { '2026-01-15': '1000' } },
        { region },
      );

      await press('Add contribution/withdrawal');
      await fillFields({ Amount: amount });
      await press('Save');

      expect(
        (await app.readTables()).valuations.map(row => row.value),
      ).toContain('101000.00');
    });
  },
);

test('reads 3,5 as 3.5 with English in the Netherlands', async () => {
  const app = await openNewHolding(createAccount(), {
    region: REGIONS['en-NL'],
  });

  await fillFields({ Name: 'Fund', Units: '3,5', Price: '10' });
  await press('Save');

  expect((await app.readTables()).valuations[0].units).toBe('3.5');
});

test('shows 750000 won as ₩750,000.00', async () => {
  await openHolding(
    { valuations: { '2026-01-15': '700000' } },
    { region: REGIONS['ko-KR'], settings: { baseCurrency: 'KRW' } },
  );

  await updateValue({ Value: '750000' });

  expect(await screen.findByLabelText('Value ₩750,000.00')).toBeOnTheScreen();
});

test.each([
  'Australia/Sydney',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('keeps a picked 1 March in %s', async timeZone => {
  setTimeZone(timeZone);
  const app = await openHolding({ valuations: { '2026-01-15': '1000' } });

  await updateValue({ Date: '2026-03-01', Value: '1100' });

  expect(
    await findControl(/^Mar 1, 2026, Value, \$1,100\.00/),
  ).toBeOnTheScreen();
  expect((await app.readTables()).valuations.map(row => row.date)).toContain(
    '2026-03-01',
  );
});

test('counts a value saved at 00:30 in Berlin at once', async () => {
  setTimeZone('Europe/Berlin');
  await openHolding(
    { valuations: { '2026-01-15': '1000' } },
    {
      beforeLaunch: ({ clock }) =>
        clock.setNow(new Date('2027-01-11T23:30:00Z')),
    },
  );

  await updateValue({ Value: '1100' });

  expect(await findControl(/^Jan 12, 2027, Value/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value $1,100.00')).toBeOnTheScreen();
});
