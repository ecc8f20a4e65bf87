import { expect, test } from '../support/chromium/fixtures';
import type { PreviewPage } from '../support/chromium/PreviewPage';

const startsWith = (name: string) => new RegExp(`^${name},`);

async function addAccount(
  preview: PreviewPage,
  type: string,
  name: string,
  holdingFields: Record<string, string>,
) {
  await preview.press('Add account');
  await preview.fill('Name', name);
  await preview.press(type);
  await preview.press('Save');

  await preview.press(startsWith(name));
  await preview.press('Add holding');
  for (const [label, text] of Object.entries(holdingFields)) {
    await preview.fill(label, text);
  }
  await preview.press('Save');
  await expect(
    preview.getControl(startsWith(holdingFields.Name)),
  ).toBeVisible();
  await preview.press('Back');
}

async function updateHolding(
  preview: PreviewPage,
  accountName: string,
  holdingName: string,
  fields: Record<string, string>,
) {
  await preview.press(startsWith(accountName));
  await preview.press(startsWith(holdingName));
  await preview.press('Update value');
  for (const [label, text] of Object.entries(fields)) {
    await preview.fill(label, text);
  }
  await preview.press('Save');
  await preview.press('Back');
  await preview.press('Back');
}

test('a new user enters a household, updates it and reloads', async ({
  page,
  preview,
}) => {
  await preview.open({ isFirstRun: true, today: '2027-01-11' });
  await preview.press('Start');
  await expect(page.getByLabel('Total value $0.00')).toBeVisible();

  await addAccount(preview, 'Broker', 'Shares', {
    Name: 'World fund',
    Units: '10',
    Price: '25',
  });
  await addAccount(preview, 'Pension', 'Work pension', {
    Name: 'Plan',
    Value: '10,000',
  });
  await addAccount(preview, 'Bank', 'Everyday', {
    Name: 'Balance',
    Value: '2,450.75',
  });
  await addAccount(preview, 'Property', 'Home', {
    Name: 'House',
    Value: '300000',
  });
  await addAccount(preview, 'Loan', 'Mortgage', {
    Name: 'Home loan',
    'Amount owed': '200000',
  });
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

  // 300 + 10,500 + 3,000 + 305,000 − 199,200
  await expect(page.getByLabel('Net worth $119,600.00')).toBeVisible();
  // 119,600.00 − 112,700.75
  await expect(page.getByLabel(/\+\$6,899\.25.*since Jan 11/)).toBeVisible();
  // 50 + 500 + 5,000 on 310,250 paid in. Cash and loans have no gain.
  await expect(preview.getControl(/^Gain, /)).toContainText('+$5,550.00');
  await expect(preview.getControl(/^Gain, /)).toContainText('+1.8%');
});
