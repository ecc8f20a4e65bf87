import { test } from '../support/chromium/fixtures';
import { createOwnerTables, personA } from '../support/ownerTables';

test('People, from empty to assigned owners', async ({ preview, capture }) => {
  await preview.open({ tables: createOwnerTables({ people: [] }) });
  await preview.press('People');
  await capture('people-empty');
  await preview.press('Add yourself');
  await preview.press('Save');
  await capture('person-error');
  await preview.fill('Name', 'Maya');
  await preview.press('Save');
  await capture('people-one');
  await preview.press('Add person');
  await preview.fill('Name', 'Daniel');
  await preview.press('Save');
  await capture('people-assignment-offer');
  await preview.press('Assign owners');
  await preview.press('Fund A: Maya');
  await capture('assign-owners');
});

test('the empty states', async ({ preview, capture }) => {
  await preview.open({ tables: createOwnerTables({ people: [personA] }) });
  await preview.press('Views');
  await capture('views-empty');
  await preview.press('Add view');
  await preview.fill('Target', '0');
  await preview.press('Save');
  await capture('view-editor-errors');
});

for (const sample of ['typical', 'extreme'] as const) {
  test(`People, ${sample}`, async ({ preview, capture }) => {
    await preview.open({ sample });
    await preview.press('People');
    await capture(`people-${sample}`);
    await preview.press('Assign owners');
    await capture(`assign-owners-${sample}`);
    await preview.press('Done');
    await preview.press(/^(Leo|Maximiliane).*, \d+ holding/);
    await capture(`person-edit-${sample}`);
    await preview.press('Remove');
    await capture(`person-remove-${sample}`);
  });

  test(`Views, ${sample}`, async ({ preview, capture }) => {
    await preview.open({ sample });
    await preview.press('Views');
    await capture(`views-${sample}`);
    await preview.press(/^(Leo’s college|Goal).*, Goal: /);
    await capture(`view-editor-${sample}`, { isFullLength: true });
    await preview.press(/^Accounts, /);
    await capture(`view-accounts-${sample}`);
    await preview.press('Done');
    await preview.press(/^Account types, /);
    await preview.press('Deposits');
    await capture(`view-types-${sample}`);
    await preview.press('Done');
    await capture(`view-no-match-${sample}`);
    await preview.press('Delete view');
    await capture(`views-undo-${sample}`);
  });

  test(`Update values, ${sample}`, async ({ preview, capture, page }) => {
    const prices = page.getByRole('textbox', { name: /, new price$/ });
    await preview.open({ sample });
    await preview.press('Update values');
    await capture(`update-${sample}`);
    await capture(`update-all-rows-${sample}`, { isFullLength: true });
    await prices.first().fill('128.7');
    await preview.press('Next');
    await preview.press('Unchanged');
    await page.keyboard.type('4,2,1');
    await capture(`update-typing-${sample}`);
    await preview.press(/^Save \d/);
    await capture(`update-error-${sample}`);
    await prices.first().focus();
    await preview.press(/, .* units · /);
    await preview.fill('Units', '700');
    await capture(`update-expanded-${sample}`);
  });
}
