import { dragFinger } from '../support/chromium/dragFinger';
import { expect, test } from '../support/chromium/fixtures';
import { holdFinger } from '../support/chromium/holdFinger';
import { createSavedView } from '../support/factories';
import { createHoldingTables } from '../support/holdingFixtures';

const tables = {
  ...createHoldingTables({
    valuations: { '2026-07-31': '1000', '2026-10-31': '1500' },
  }),
  views: [
    createSavedView({ name: 'Car', targetAmount: '3000' }),
    createSavedView({ name: 'House', targetAmount: '6000' }),
  ],
};

function getChart(page) {
  return page.getByRole('img', { name: /^Value over time/ });
}

async function getChartCenterY(page) {
  const { y, height } = await getChart(page).boundingBox();
  return y + height / 2;
}

async function expectSettledPage(page, name: string) {
  await expect(page.getByRole('tab', { selected: true })).toHaveText(name);
  await expect(getChart(page)).toBeInViewport({ ratio: 1 });
}

test.beforeEach(async ({ preview, page }) => {
  await preview.open({ tables });
  await expectSettledPage(page, 'Everything');
});

test('check 8: swiping left twice shows each view in order', async ({
  preview,
  page,
}) => {
  const goalHeading = page.getByRole('heading', { name: /^Goal/ });

  await preview.swipe('left');
  await expectSettledPage(page, 'Car');
  await expect(goalHeading).toHaveText('Goal · $3,000.00');

  await preview.swipe('left');
  await expectSettledPage(page, 'House');
  await expect(goalHeading).toHaveText('Goal · $6,000.00');
});

test('the pager does not loop', async ({ preview, page }) => {
  await preview.swipe('right');
  await preview.swipe('left');

  await expectSettledPage(page, 'Car');
});

test('a drag past half the page turns it, even when it ends at rest', async ({
  page,
}) => {
  const finger = await holdFinger(page.getByLabel(/^Total value/).first(), 0.9);
  for (const fraction of [0.8, 0.5, 0.1, 0.1]) {
    await finger.moveTo(fraction);
    await page.waitForTimeout(100);
  }

  await finger.release();

  await expectSettledPage(page, 'Car');
});

test('a swipe that starts on the chart turns the page', async ({
  preview,
  page,
}) => {
  await preview.swipe('left', await getChartCenterY(page));

  await expectSettledPage(page, 'Car');
});

test('a vertical drag on the chart scrolls the page', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  const startY = await getChartCenterY(page);

  await dragFinger(page, { x: 200, y: startY }, { x: 190, y: startY - 200 });

  await expect.poll(() => getChartCenterY(page)).toBeLessThan(startY - 100);
  await expect(page.getByRole('tab', { selected: true })).toHaveText(
    'Everything',
  );
});

test('touch and hold scrubs the chart without turning the page', async ({
  preview,
  page,
}) => {
  const finger = await holdFinger(getChart(page), 0.48);
  await expect(preview.getText('Oct 31, 2026')).toBeVisible();

  await finger.moveTo(0.3);
  await finger.moveTo(0.01);
  await expect(preview.getText('Jul 31, 2026')).toBeVisible();

  await finger.release();
  await expect(preview.getText('Jul 31, 2026')).toBeHidden();
  await expectSettledPage(page, 'Everything');
});

test('a swipe scrolls the tab of the new page into sight', async ({
  preview,
  page,
}) => {
  await preview.open({ sample: 'typical' });
  await expectSettledPage(page, 'Everything');

  for (const name of ['Maya', 'Leo’s college', 'Retirement', 'Rainy day']) {
    await preview.swipe('left');
    await expectSettledPage(page, name);
  }

  await expect(preview.getControl('Rainy day')).toBeInViewport({ ratio: 1 });
});
