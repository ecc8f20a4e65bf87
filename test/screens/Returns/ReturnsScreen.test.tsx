import { screen } from '@testing-library/react-native';
import { createSavedView, TODAY } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { findControl, findField, press } from '../../support/userActions';
import {
  listFigures,
  listLabels,
  openReturns,
  RETURNS_CARD,
} from './openReturns';

describe('the breakdown', () => {
  test("leads from the start of the chosen range to today's total", async () => {
    await openReturns();

    await press('1 year');

    expect(listFigures().slice(0, 7)).toEqual([
      'Jan 11, 2026, $279,667.93',
      'Paid in, +$2,695.68',
      'Cash, +$489.29',
      'Loans, +$9,576.84',
      'Growth, +$20,695.87',
      'Today, $313,125.61',
      'Yearly return, +4.0%',
    ]);
  });

  test("covers only the view's holdings, without lines for cash and loans", async () => {
    await openReturns({ viewName: 'A only' });

    expect(listFigures().slice(1, 5)).toEqual([
      'New holdings, +$57,000.00',
      'Paid in, +$15,117.57',
      'Growth, +$8,721.60',
      'Today, $80,839.17',
    ]);
  });

  test('says "Taken out" when withdrawals exceed contributions', async () => {
    const tables = createHoldingTables({
      valuations: { '2026-10-31': '1000', '2026-12-31': '700' },
      cashFlows: { '2026-12-31': '-300' },
    });

    await openReturns({ tables });

    expect(listFigures()).toContain('Taken out, −$300.00');
  });

  test('remembers the chosen range after a restart', async () => {
    const app = await openReturns();
    await press('3 years');

    await app.restart();
    await press(RETURNS_CARD);

    await screen.findByText('Returns · Everything');
    expect(await findControl('3 years')).toBeChecked();
  });
});

describe('the yearly return and gain', () => {
  test('shows no yearly return for 6 months, and says why', async () => {
    await openReturns();

    await press('6 months');

    expect(
      screen.getByLabelText(/^Yearly return, —\. .*a full year/),
    ).toBeVisible();
  });

  test('explains why gain is larger than all-time growth', async () => {
    await openReturns();

    expect(
      screen.getByText(
        /gain is \$9,600\.00 more than all-time growth, because/,
      ),
    ).toBeVisible();
  });

  test('explains why gain is smaller than all-time growth', async () => {
    const tables = createHoldingTables({
      valuations: { [TODAY]: '800' },
      initialContribution: '1000.00',
    });

    await openReturns({ tables });

    expect(
      screen.getByText(/gain is \$200\.00 less than all-time growth, because/),
    ).toBeVisible();
  });
});

describe('growth by year', () => {
  test('gives a return for full years only', async () => {
    const tables = createHoldingTables({
      valuations: {
        '2025-07-01': '1000',
        '2025-12-31': '800',
        '2026-12-31': '880',
        [TODAY]: '885',
      },
    });

    await openReturns({ tables });

    expect(listLabels(/^20\d\d/)).toEqual([
      '2027 so far, +$5.00',
      '2026, +$80.00, +10.0%',
      '2025, −$200.00',
    ]);
  });

  test('shows earlier years on request', async () => {
    const tables = createHoldingTables({ valuations: { '2018-07-01': '100' } });
    await openReturns({ tables });
    expect(listLabels(/^20\d\d/)).toHaveLength(6);

    await press('Show all 10 years');

    expect(listLabels(/^20\d\d/)).toHaveLength(10);
  });
});

describe('growth by holding', () => {
  const tables = createHoldingTables({
    valuations: { '2026-01-11': '1000', [TODAY]: '1070' },
  });

  test("shows each holding's growth and yearly return", async () => {
    await openReturns({ tables });

    expect(
      await findControl('Fund, Broker, +$70.00, +7.0% a year'),
    ).toBeVisible();
  });

  test('lists the holding with the highest growth first', async () => {
    await openReturns();

    expect(listLabels(/ · /)[0]).toMatch(
      /^House, Home · Joint, \+\$21,869\.79/,
    );
  });

  test('opens the holding', async () => {
    await openReturns({ tables });

    await press(/^Fund,/);

    expect(await findControl('Update value')).toBeVisible();
  });
});

describe('with nothing to calculate', () => {
  test('says that cash has no returns', async () => {
    const tables = createHoldingTables({
      valuations: { [TODAY]: '500' },
      holding: { isCashBalance: true },
    });

    await openReturns({ tables });

    expect(screen.getByText(/^Everyday cash and loans have no/)).toBeVisible();
  });

  test('says to add a holding when none has a value yet', async () => {
    const tables = createHoldingTables({ valuations: { '2027-01-12': '500' } });

    await openReturns({ tables });

    expect(screen.getByText('No returns yet')).toBeVisible();
  });

  test('offers to edit a view that has nothing to show', async () => {
    const tables = createHoldingTables({ valuations: { '2027-01-12': '500' } });
    const views = [createSavedView({ name: 'Savings' })];
    await openReturns({ tables: { ...tables, views }, viewName: 'Savings' });

    await press('Edit view');

    expect(await findField('Name')).toHaveDisplayValue('Savings');
  });
});

test('shows percentages and no amount while amounts are hidden', async () => {
  await openReturns({ preferences: { areAmountsHidden: true } });

  expect(listFigures()).toContain('Yearly return, +2.8%');
  expect(screen.queryAllByText(/\$/)).toEqual([]);
  expect(listLabels(/\$/)).toEqual([]);
});
