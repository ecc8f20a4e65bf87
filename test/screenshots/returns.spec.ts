import { expect, test } from '../support/chromium/fixtures';
import { createSavedView, TODAY } from '../support/factories';
import { createHoldingTables } from '../support/holdingFixtures';

const FULL_LENGTH = { isFullLength: true };

async function openReturns(preview, options, viewName = undefined) {
  await preview.open(options);
  if (viewName) {
    await preview.press(viewName);
  }
  await preview.press(
    /^(Yearly return|Paid in|Net paid in|Changes and allocation),/,
  );
  await expect(preview.getText(/^Returns · /)).toBeVisible();
}

test('a typical household', async ({ preview, capture, page }) => {
  await openReturns(preview, { sample: 'typical' });
  await capture('all-time');
  await preview.press('1 year');
  await capture('one-year', FULL_LENGTH);

  for (const dimension of ['Account', 'Person']) {
    await preview.press(dimension);
    await page
      .getByRole('heading', { name: 'Allocation' })
      .evaluate(heading => heading.scrollIntoView());
    await capture(`allocation-by-${dimension.toLowerCase()}`);
  }
});

test('long names and huge amounts', async ({ preview, capture }) => {
  await openReturns(preview, { sample: 'extreme' });
  await preview.press('Account');
  await capture('extreme', FULL_LENGTH);
});

test('hidden amounts', async ({ preview, capture }) => {
  const preferences = { areAmountsHidden: true };
  await openReturns(preview, { sample: 'extreme', preferences });
  await capture('hidden-amounts', FULL_LENGTH);
});

test('a first holding', async ({ preview, capture }) => {
  const tables = createHoldingTables({ valuations: { [TODAY]: '250' } });
  await openReturns(preview, { tables });
  await capture('first-holding', FULL_LENGTH);
});

test('only a loan', async ({ preview, capture }) => {
  const tables = createHoldingTables({
    account: { type: 'loan' },
    valuations: { '2025-01-31': '12000', [TODAY]: '8400' },
  });
  await openReturns(preview, { tables, preferences: { period: '1Y' } });
  await capture('only-loan', FULL_LENGTH);
});

test.describe('no values yet', () => {
  const tables = {
    ...createHoldingTables({ valuations: { '2027-01-12': '250' } }),
    views: [createSavedView({ name: 'Savings' })],
  };

  test('on Everything', async ({ preview, capture }) => {
    await openReturns(preview, { tables });
    await capture('empty');
  });

  test('in a view', async ({ preview, capture }) => {
    await openReturns(preview, { tables }, 'Savings');
    await capture('empty-view');
  });
});
