import { expect, test } from '../support/chromium/fixtures';
import type { PreviewPage } from '../support/chromium/PreviewPage';
import {
  addAccountWithHolding,
  expectFigures,
  fillFields,
  withHolding,
} from './previewActions';

function updateHolding(
  preview: PreviewPage,
  accountName: string,
  holdingName: string,
  fields: Record<string, string>,
) {
  return withHolding(preview, accountName, holdingName, async () => {
    await preview.press('Update value');
    await fillFields(preview, fields);
    await preview.press('Save');
  });
}

test('a new user enters a household, updates it and reloads', async ({
  page,
  preview,
}) => {
  await preview.open({ isFirstRun: true, today: '2027-01-11' });
  await preview.press('Start');
  await expect(page.getByLabel('Total value $0.00')).toBeVisible();

  await addAccountWithHolding(
    preview,
    { name: 'Shares', type: 'Broker' },
    {
      Name: 'World fund',
      Units: '10',
      Price: '25',
    },
  );
  await addAccountWithHolding(
    preview,
    { name: 'Work pension', type: 'Pension' },
    {
      Name: 'Plan',
      Value: '10,000',
    },
  );
  await addAccountWithHolding(
    preview,
    { name: 'Everyday', type: 'Bank' },
    {
      Name: 'Balance',
      Value: '2,450.75',
    },
  );
  await addAccountWithHolding(
    preview,
    { name: 'Home', type: 'Property' },
    {
      Name: 'House',
      Value: '300000',
    },
  );
  await addAccountWithHolding(
    preview,
    { name: 'Mortgage', type: 'Loan' },
    {
      Name: 'Home loan',
      'Amount owed': '200000',
    },
  );
  // 250 + 10,000 + 2,450.75 + 300,000 − 200,000
  await expect(page.getByLabel('Net worth $112,700.75')).toBeVisible();

  await preview.setToday('2027-02-11');
  await updateHolding(preview, 'Shares', 'World fund', { Price: '30' });
  await updateHolding(preview, 'Work pension', 'Plan', { Value: '10500' });
  await updateHolding(preview, 'Everyday', 'Balance', { Value: '3000' });
  await updateHolding(preview, 'Home', 'House', { Value: '305000' });
  await updateHolding(preview, 'Mortgage', 'Home loan', {
    'Amount owed': '199200',
  });
  await preview.restart();

  await expectFigures(preview, {
    // 300 + 10,500 + 3,000 + 305,000 − 199,200
    netWorth: '$119,600.00',
    // 50 + 500 + 5,000 on 310,250 paid in. Cash and loans have no gain.
    gain: '+$5,550.00',
    gainPercent: '+1.8%',
  });
  // 119,600.00 − 112,700.75
  await expect(page.getByLabel(/\+\$6,899\.25.*since Jan 11/)).toBeVisible();
});
