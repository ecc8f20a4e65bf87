import { expect, test } from '../support/chromium/fixtures';
import { createSavedView } from '../support/factories';
import { createOwnerTables } from '../support/ownerTables';

test('dragging a view changes the order of the Dashboard tabs', async ({
  preview,
  page,
}) => {
  const views = ['First', 'Second', 'Third'].map(name =>
    createSavedView({ name }),
  );
  await preview.open({ tables: createOwnerTables({ views }) });
  await preview.press('Views');
  const handles = page.getByTestId('drag-handle');
  const target = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  // The drag starts after Pressable's delay for onPressIn.
  await page.waitForTimeout(200);
  await page.mouse.move(target.x + 20, target.y + target.height - 10, {
    steps: 20,
  });
  await page.mouse.up();
  await expect(
    page.getByRole('button', { name: /, All holdings/ }),
  ).toContainText(['Second', 'Third', 'First']);
  await preview.press('Back');

  await expect(page.getByRole('tab')).toHaveText([
    'Everything',
    'Second',
    'Third',
    'First',
  ]);
});

test.describe('Update values with 200 holdings', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.open({ sample: 'large' });
    await preview.press('Update values');
  });

  const scrollToOffset = (page, offset: number) =>
    page
      .getByTestId('value-list')
      .evaluate((list, top) => list.scroll({ top }), offset);

  test('Next keeps the field in view beyond the first mounted rows', async ({
    preview,
    page,
  }) => {
    const rowCount = 45;
    const fields = page.getByRole('textbox', { name: /, new / });
    await fields.first().focus();
    expect(await fields.count()).toBeLessThan(rowCount);

    for (let count = 0; count < rowCount; count++) {
      await page.keyboard.type('1');
      await preview.press('Next');
      await expect(page.locator('input:focus')).toBeInViewport();
    }
  });

  test('Save scrolls back to an invalid row', async ({ preview, page }) => {
    const error = preview.getText('Enter a number, such as 1250.50.');
    await page
      .getByRole('textbox', { name: /, new / })
      .nth(14)
      .fill('abc');
    await preview.press('Next');
    await expect(error).toBeVisible();
    await expect(async () => {
      await scrollToOffset(page, 100_000);
      await expect(error).toBeHidden({ timeout: 500 });
    }).toPass();

    await preview.press('Save 1 value');

    await expect(error).toBeInViewport();
    await expect(page.locator('input:focus')).toHaveValue('abc');
  });
});
