import { screen } from '@testing-library/react-native';
import { calculateChartPoints } from '../../src/domain/figures/chartPoints';
import { listHoldingFigures } from '../../src/domain/figures/holdingFigures';
import { buildHousehold } from '../../src/domain/household/applyChangeSet';
import { TODAY } from '../support/factories';
import {
  fillFields,
  getHeaderFigures,
  openHolding,
  updateValue,
} from '../support/holdingActions';
import { fill, findControl, press } from '../support/userActions';

async function readChartPoints(app) {
  const household = buildHousehold(await app.readTables());
  return calculateChartPoints(listHoldingFigures(household, TODAY), TODAY);
}

test('correcting a mistyped first price corrects its contribution', async () => {
  await openHolding({ valuations: { [TODAY]: ['10', '250'] } });

  await press(/^Jan 11, 2027, 10 × \$250\.00/);
  await fill('Price', '25');
  await press('Save');

  expect(await getHeaderFigures()).toEqual([
    'Value $250.00',
    '$0.00 gain, 0.0%',
  ]);
});

test('a forgotten purchase reaches today without gain', async () => {
  await openHolding({ valuations: { '2026-01-15': ['10', '25'] } });
  await updateValue({ Date: '2026-03-15', Units: '15' });

  await press('Update value');
  await fillFields({ Date: '2026-02-15', Units: '20' });
  await press('Yes, change it too');
  await press('Save');

  expect(await screen.findByText('25 units × $25.00')).toBeOnTheScreen();
  expect(await getHeaderFigures()).toEqual([
    'Value $625.00',
    '$0.00 gain, 0.0%',
  ]);
});

test('deleting a purchase takes its cash flow and its later units', async () => {
  await openHolding({
    valuations: {
      '2026-01-15': ['10', '25'],
      '2026-02-15': ['20', '25'],
      '2026-03-15': ['25', '25'],
    },
    cashFlows: { '2026-02-15': '250.00', '2026-03-15': '125.00' },
  });

  await press(/^Feb 15, 2026, 20 ×/);
  await press('Delete this value');
  await press('Yes, change it too');
  await press('Delete');

  expect(await screen.findByText('15 units × $25.00')).toBeOnTheScreen();
  expect(await getHeaderFigures()).toEqual([
    'Value $375.00',
    '$0.00 gain, 0.0%',
  ]);
});

describe('a pension of 50,000 that was 10,000 six years ago', () => {
  const pension = { valuations: { [TODAY]: '50000' } };
  const earlierValue = { Date: '2021-01-11', Value: '10,000' };

  test('keeps its gain by default', async () => {
    await openHolding(pension);

    await updateValue(earlierValue);

    expect(await getHeaderFigures()).toEqual([
      'Value $50,000.00',
      '$0.00 gain, 0.0%',
    ]);
    expect(screen.getByText('2027 · Estimated')).toBeOnTheScreen();
  });

  test('gains 11,600.00 with 38,400 paid in', async () => {
    await openHolding(pension);

    await updateValue({
      ...earlierValue,
      'Total paid in by Jan 11, 2027': '38,400',
    });

    expect(await getHeaderFigures()).toContain('+$11,600.00 gain, +30.2%');
  });

  test('gains 40,000.00 when the rise was all growth', async () => {
    await openHolding(pension);

    await press('Update value');
    await fillFields(earlierValue);
    await press(/^The rise was all growth/);
    await press('Save');

    expect(await getHeaderFigures()).toContain('+$40,000.00 gain, +400.0%');
  });
});

describe('a deposit of 10,000 that is closed at 10,300', () => {
  const deposit = { valuations: { '2026-01-15': '10000' } };

  async function closeDeposit() {
    await press('Close holding');
    await fill('Proceeds', '10,300');
    await press('Close holding');
  }

  test('has no value and a gain of 300.00', async () => {
    await openHolding(deposit);

    await closeDeposit();

    expect(await getHeaderFigures()).toEqual([
      'Value $0.00',
      '+$300.00 gain, +3.0%',
    ]);
  });

  test('keeps its past chart', async () => {
    const app = await openHolding(deposit);
    const pointsBefore = (await readChartPoints(app)).slice(0, -1);

    await closeDeposit();

    expect(pointsBefore).toHaveLength(12);
    expect((await readChartPoints(app)).slice(0, -1)).toEqual(pointsBefore);
  });

  test('reopens at 10,300.00 with the same gain', async () => {
    await openHolding(deposit);
    await closeDeposit();

    await press('Reopen holding');
    await press('Reopen');

    expect(await getHeaderFigures()).toEqual([
      'Value $10,300.00',
      '+$300.00 gain, +3.0%',
    ]);
  });
});

test('a holding added at 10,000 leaves an earlier gain of 100.00 as it is', async () => {
  await openHolding({
    account: { type: 'pension' },
    valuations: { '2026-01-15': '1000', '2026-12-15': '1100' },
  });
  await press('Back');

  await press('Add holding');
  await fillFields({ Name: 'Second plan', Value: '10,000' });
  await press('Save');
  await press('Back');

  expect(await findControl(/^Gain, \+\$100\.00/)).toBeOnTheScreen();
});

test('moving 5,000 from a closed holding to a new one keeps the chart flat', async () => {
  const app = await openHolding({
    account: { type: 'deposit' },
    valuations: { '2026-01-15': '5000' },
  });
  await press('Close holding');
  await press('Close holding');
  await press('Back');

  await press('Add holding');
  await fillFields({ Name: 'Next deposit', Value: '5,000' });
  await press('Save');

  const totals = (await readChartPoints(app)).map(({ total }) => total);
  expect(totals).toEqual(Array(13).fill(5000_00n));
});
