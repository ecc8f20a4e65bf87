import { test } from '../support/chromium/fixtures';
import { holdFinger } from '../support/chromium/holdFinger';
import { createSavedView, TODAY } from '../support/factories';
import { createHoldingTables } from '../support/holdingFixtures';

const FULL_LENGTH = { isFullLength: true };

test('a first account', async ({ preview, capture }) => {
  await preview.open();
  await capture('empty');

  await preview.press('Add account');
  await preview.press('Save');
  await capture('editor-error');

  await preview.fill('Name', 'Family brokerage');
  await preview.press('Save');
  await preview.getControl('Add its first holding').waitFor();
  await capture('new-account');

  await preview.press(/^Family brokerage,/);
  await capture('account-empty');
});

test('the pages of a family', async ({ preview, capture, page }) => {
  await preview.open({ sample: 'typical', preferences: { period: '3Y' } });
  await preview.getControl('Update values').waitFor();
  await capture('everything', FULL_LENGTH);

  await preview.press('Leo’s college');
  await capture('goal');

  const chart = page.getByRole('img', { name: /^Value over time/ });
  const finger = await holdFinger(chart, 0.55);
  await capture('scrubbing');
  await finger.release();

  await preview.press('Rainy day');
  await preview.press('6 months');
  await capture('goal-reached');

  await preview.press('Retirement');
  await preview.press('All time');
  await preview.press('Hide amounts');
  await capture('amounts-hidden');
});

test('the accounts of a family', async ({ preview, capture }) => {
  await preview.open({ sample: 'typical' });
  await preview.press(/^Family brokerage,/);
  await capture('account', FULL_LENGTH);

  await preview.press(/^Closed holdings,/);
  await capture('closed-holdings');

  await preview.press('Back');
  await preview.press('Back');
  await preview.press(/^Mortgage,/);
  await capture('account-loan');

  await preview.press('Back');
  await preview.press('Maya');
  await preview.press(/^Family brokerage,/);
  await capture('account-in-view');

  await preview.press('Back');
  await preview.press('Everything');
  await preview.press(/^College fund,/);
  await preview.press('Edit account');
  await capture('editor');

  await preview.press('Delete account');
  await capture('delete-account');
});

test('short and unusual histories', async ({ preview, capture }) => {
  await preview.open({
    tables: createHoldingTables({ valuations: { [TODAY]: ['10', '25'] } }),
  });
  await capture('one-point');

  await preview.open({
    tables: {
      ...createHoldingTables({ valuations: { '2026-03-15': '10000' } }),
      views: [
        createSavedView({
          name: 'New car',
          targetAmount: '24000',
          targetDate: '2026-12-31',
        }),
        createSavedView({ name: 'Pensions', accountTypes: ['pension'] }),
      ],
    },
  });
  await preview.press('New car');
  await capture('flat-line-overdue-goal', FULL_LENGTH);

  await preview.press('Pensions');
  await capture('empty-view');

  await preview.open({
    tables: createHoldingTables({
      account: { name: 'Mortgage', type: 'loan' },
      valuations: { '2025-01-31': '240000', '2026-12-31': '212400' },
    }),
  });
  await capture('negative-total');
});

test('long names and huge amounts', async ({ preview, capture, page }) => {
  await preview.open({ sample: 'extreme' });
  await preview.getControl('Update values').waitFor();
  await capture('extreme', FULL_LENGTH);

  await page.getByRole('tab').nth(1).click();
  await capture('extreme-view');

  await preview.press('Everything');
  await preview.press(/ holdings · /);
  await capture('extreme-account', FULL_LENGTH);
});
