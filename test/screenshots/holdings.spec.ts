import { addMonths } from '../../src/domain/dates/calendarDate';
import { test } from '../support/chromium/fixtures';
import { createAccount, createPerson, TODAY } from '../support/factories';
import { createHoldingTables } from '../support/holdingFixtures';

const MONTH_ENDS = Array.from({ length: 36 }, (_, index) =>
  addMonths('2024-01-31', index),
);

function mapMonths(getEntry) {
  return Object.fromEntries(
    MONTH_ENDS.map((date, index) => [date, getEntry(index)]),
  );
}

function getPrice(index) {
  return 100 + index + Math.round(4 * Math.sin(index));
}

const fund = {
  account: { name: 'Family brokerage' },
  holding: { name: 'World equity fund', symbol: 'VWRL' },
  valuations: mapMonths(index => [
    String(290 + 10 * index),
    String(getPrice(index)),
  ]),
  cashFlows: Object.fromEntries(
    Object.entries(mapMonths(index => `${10 * getPrice(index)}.00`)).slice(1),
  ),
};
const pension = {
  account: { name: 'Workplace pension', type: 'pension' },
  holding: { name: 'Balanced plan' },
  valuations: { '2026-08-03': '50000' },
};
const balance = {
  account: { name: 'Checking', type: 'bank' },
  holding: { name: 'Balance', isCashBalance: true },
  valuations: mapMonths(index => String(42 * getPrice(index))),
};
const loan = {
  account: { name: 'Mortgage', type: 'loan' },
  holding: { name: 'Home loan' },
  valuations: mapMonths(index => String(240_000 - 775 * index)),
};
const extreme = {
  account: {
    name: 'Intergenerational family trust and long-term savings account',
  },
  holding: {
    name: 'Global sustainable all-capitalisation equity index fund, acc',
  },
  valuations: {
    '2026-03-31': ['1234567.123456', '1234.12345678'],
    '2026-06-30': ['2345678.123456', '3234.12345678'],
    [TODAY]: ['3333333.33333', '3000'],
  },
  cashFlows: { '2026-06-30': '3593470148.01' },
};

async function openAccount(preview, options, preferences = {}) {
  const tables = createHoldingTables(options);
  tables.accounts.push(
    createAccount({ name: 'College fund', institution: 'Northfield Invest' }),
  );
  const people = [
    createPerson({ name: 'Maya' }),
    createPerson({ name: 'Daniel', color: '#72E1F5' }),
  ];
  await preview.open({ tables: { ...tables, people }, preferences });
  await preview.press(new RegExp(`^${options.account.name}, `));
}

async function openHolding(preview, options, preferences = {}) {
  await openAccount(preview, options, preferences);
  await preview.press(new RegExp(`^${options.holding.name}, `));
}

test('editor', async ({ preview, capture }) => {
  await openAccount(preview, fund);
  await preview.press('Add holding');
  await preview.press('Save');
  await capture('editor-errors');
  await preview.fill('Name', 'US total market');
  await preview.fill('Units', '10');
  await preview.fill('Price', '25');
  await preview.press('Maya');
  await capture('editor-units', { isFullLength: true });
  await preview.press('Save');
  await preview.press(/^US total market, /);
  await capture('detail-new');
  await preview.press('Update value');
  await capture('update-first-day');
  await preview.press('Close');
  await preview.press('Edit holding');
  await capture('editor-existing');
  await preview.press(/^Account, /);
  await capture('editor-move');
});

for (const [name, options] of Object.entries({ cash: balance, loan })) {
  test(name, async ({ preview, capture }) => {
    await openHolding(preview, options);
    await capture(`detail-${name}`, { isFullLength: true });
    await preview.press('Update value');
    await capture(`update-${name}`);
    await preview.press('Save');
    await preview.press('Back');
    await preview.press('Add holding');
    await capture(`editor-${name}`);
  });
}

test('cash switch', async ({ preview, capture }) => {
  await openHolding(preview, balance);
  await preview.press('Edit holding');
  await preview.press(/^Everyday cash/);
  await capture('editor-cash-switch');
});

test('units', async ({ preview, capture }) => {
  await openHolding(preview, fund);
  await capture('detail-units', { isFullLength: true });
  await preview.press('Update value');
  await capture('update');
  await preview.fill('Units', '650');
  await capture('update-purchase');
  await preview.pickDate('Date', '2026-10-15');
  await preview.press('Save');
  await capture('update-back-dated');
  await preview.press('Close');
  await preview.press('Discard');
  await preview.press('Add contribution/withdrawal');
  await preview.press('Taken out');
  await preview.fill('Amount', '1300');
  await preview.fill('Units sold', '1000');
  await capture('withdrawal-refused');
});

test('records', async ({ preview, capture }) => {
  await openHolding(preview, fund);
  await preview.press('See all, Value history');
  await capture('history-values');
  await preview.press(/^Nov 30, 2026, /);
  await capture('edit-value');
  await preview.press('Delete this value');
  await preview.press('Yes, change it too');
  await capture('delete-value');
  await preview.press('Delete');
  await capture('history-undo');
  await preview.press('Back');
  await preview.press('See all, Contributions');
  await capture('history-contributions');
  await preview.press(/^Dec 31, 2026, /);
  await capture('edit-contribution');
});

test('valued', async ({ preview, capture }) => {
  await openHolding(preview, pension);
  await capture('detail-stale', { isFullLength: true });
  await preview.press(/^Aug 3, 2026, Value/);
  await preview.fill('Value', '5000');
  await capture('edit-first-value');
  await preview.press('Delete this value');
  await capture('delete-last-value');
  await preview.press('OK');
  await preview.press('Update value');
  await preview.fill('Value', '10000');
  await preview.getText(/less than half/).waitFor();
  await capture('update-large-change');
  await preview.pickDate('Date', '2021-01-11');
  await capture('update-earlier-history');
  await preview.press('Save');
  await preview.press('Add contribution/withdrawal');
  await preview.fill('Amount', '400');
  await capture('contribution');
  await preview.pickDate('Date', '2026-08-03');
  await preview.press('Save');
  await capture('contribution-question');
});

test('closing', async ({ preview, capture }) => {
  await openHolding(preview, fund);
  await preview.press('Delete holding');
  await capture('delete-holding');
  await preview.press('Close instead');
  await capture('close');
  await preview.press('Close holding');
  await preview.getText('This holding is closed').waitFor();
  await capture('detail-closed', { isFullLength: true });
  await preview.press('Reopen holding');
  await capture('reopen');
});

test('long names and large amounts', async ({ preview, capture }) => {
  await openHolding(preview, extreme);
  await capture('detail-extreme', { isFullLength: true });
  await preview.press('Update value');
  await preview.fill('Units', '3333000');
  await capture('update-extreme');
});

test('hidden amounts', async ({ preview, capture }) => {
  await openHolding(preview, fund, { areAmountsHidden: true });
  await capture('detail-hidden', { isFullLength: true });
  await preview.press('Update value');
  await capture('update-hidden');
});
