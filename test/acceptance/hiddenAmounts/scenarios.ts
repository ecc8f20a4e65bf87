import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createPlaintextDocument,
  createTables,
  FIXTURE_PASSPHRASE,
} from '../../backup/backupFixtures';
import { encryptWithNode } from '../../backup/referenceCipher';
import { findControl, runAndSettle } from '../../support/userActions';

const CSV_FILE = [
  'Date,Plan,Gold,Total',
  '2024-01-31,41000,7300,48300',
  '2026-08-03,50500,7900,58400',
  '2026-09-30,51000,about 8100,',
  ...Array(12).fill('2036-09-30,51000,8100,59100'),
].join('\n');

const BACKUP_FILE = encryptWithNode(
  { ...createPlaintextDocument(), ...createTables(2) },
  FIXTURE_PASSPHRASE,
);

const OPEN_FUND = [/^Brokerage, /, /^Fund, /];
const OPEN_PLAN = [/^Pension, /, /^Plan, /];
const OPEN_BACKUP = ['Settings', /^Backup/];
const ADD_CASH_FLOW = 'Add contribution/withdrawal';

const waitForControl = name => () => findControl(name);
const waitForText = text => () => screen.findByText(text);
const queueFile = content => app =>
  app.services.files.queueFile('file', content);

const OPEN_IMPORT_PREVIEW = [
  'Settings',
  queueFile(CSV_FILE),
  'Import from CSV',
  'Choose a CSV file',
];

async function restartWithFailingOpen(app) {
  app.services.databases.isFailingOpen = true;
  await app.restart();
}

function failWrites(app) {
  app.services.databases.isFailingWrites = true;
}

async function lockApp(app) {
  app.services.authenticator.result = 'failed';
  await app.leaveFor(120_000);
}

/** The jest helper always ends a gesture, so this calls its start handler. */
async function holdChart() {
  const { handlers } = getByGestureTestId('chart-scrub');
  await runAndSettle(() => handlers.onStart({ x: 100 }));
}

/**
 * The steps from the Dashboard, by directory in src/screens and scenario name.
 * A string or a pattern presses a control, an object fills fields by label, and
 * a function receives the app.
 */
export const SCENARIOS = {
  AccountDetail: {
    'closed holdings': [/^Brokerage, /, /^Closed holdings/],
    'in a view': ['Car', /^Brokerage, /],
  },
  AccountEditor: {
    new: ['Add account'],
    deletion: [/^Brokerage, /, 'Edit account', 'Delete account'],
  },
  AssignOwners: { change: ['People', 'Assign owners', 'Fund: Leo', /^Save/] },
  Backup: {
    'turning on and off': [
      ...OPEN_BACKUP,
      /^Google Drive/,
      {
        Passphrase: FIXTURE_PASSPHRASE,
        'Repeat passphrase': FIXTURE_PASSPHRASE,
      },
      'Turn on backup',
      waitForControl('Back up now'),
      'Disconnect',
    ],
    'backup file': [...OPEN_BACKUP, /^Save a backup file/],
  },
  Dashboard: {
    'views and periods': ['6 months', 'Car', 'Overdue'],
  },
  FirstRun: {
    'after erasing': [
      'Settings',
      'Erase all data',
      { 'Type ERASE to confirm': 'ERASE' },
      'Erase',
      /^Your currency/,
    ],
  },
  HoldingDetail: {
    'chart point': [...OPEN_FUND, holdChart],
    cash: [/^Checking, /, /^Balance, /, 'Update value'],
    loan: [/^Mortgage, /, /^Home loan, /, 'Close holding'],
    purchase: [...OPEN_FUND, 'Update value', { Units: '900' }, 'Save'],
    'back-dated purchase': [
      ...OPEN_FUND,
      'Update value',
      { Date: '2026-06-30', Units: '900' },
    ],
    'large change': [...OPEN_PLAN, 'Update value', { Value: '5100' }],
    'earlier history': [
      ...OPEN_PLAN,
      'Update value',
      { Date: '2021-01-11', Value: '31000' },
    ],
    contribution: [
      ...OPEN_PLAN,
      ADD_CASH_FLOW,
      { Amount: '400' },
      { Date: '2026-08-03' },
    ],
    sale: [
      ...OPEN_FUND,
      ADD_CASH_FLOW,
      'Taken out',
      { Amount: '15000', 'Units sold': '100' },
      { 'Units sold': '900' },
      'Save',
    ],
    'first value': [...OPEN_PLAN, /^Aug 3, 2026, Value/, { Value: '51000' }],
    'only value': [...OPEN_PLAN, /^Aug 3, 2026, Value/, 'Delete this value'],
    closing: [...OPEN_FUND, 'Delete holding', 'Close instead'],
    reopening: [/^Brokerage, /, /^Closed holdings/, /^Bond, /, /^Reopen/],
  },
  HoldingEditor: {
    new: [
      /^Brokerage, /,
      'Add holding',
      { Name: 'Shares', Units: '150', Price: '210' },
      'Save',
    ],
    'account list': [...OPEN_FUND, 'Edit holding', /^Account, /],
  },
  HoldingRecords: {
    value: [
      ...OPEN_FUND,
      'See all, Value history',
      /^Jan 31, 2026, /,
      'Delete this value',
      /^Yes, /,
      'Delete',
    ],
    contribution: [
      ...OPEN_FUND,
      'See all, Contributions',
      /^Jan 31, 2026, /,
      'Delete this contribution',
    ],
  },
  Import: {
    'new holding': [...OPEN_IMPORT_PREVIEW, /^Gold, /, 'Done', /^Import/],
    'row problems': [...OPEN_IMPORT_PREVIEW, /^Show all/],
    'existing holding': [...OPEN_IMPORT_PREVIEW, /^Plan, /, /^Add to, /],
  },
  Lock: {
    relock: ['Settings', /^App lock/, lockApp, waitForText(/is locked/)],
  },
  People: { removal: ['People', /^Maya, /, 'Remove'] },
  Privacy: { page: ['Settings', 'How your data is kept'] },
  Restore: {
    'from a file': [
      ...OPEN_BACKUP,
      'Restore',
      queueFile(BACKUP_FILE),
      /^Restore from a file/,
      { Passphrase: FIXTURE_PASSPHRASE },
      'Unlock',
      waitForControl('Replace with this backup'),
      'Replace with this backup',
      waitForText('Backup restored'),
      'Not now',
      ...OPEN_BACKUP,
      /^Undo restore/,
      waitForText('Your data before the restore'),
    ],
  },
  Returns: { allocations: [/^Gain, /, '1 year', 'Account', 'Person'] },
  Settings: {
    currency: ['Settings', /^Currency/, /^AUD/],
    appearance: ['Settings', /^Appearance/],
    export: ['Settings', 'Export to CSV'],
  },
  StorageFailure: {
    'failed open': [restartWithFailingOpen, waitForControl('Restore a backup')],
    'failed write': [
      ...OPEN_FUND,
      'Update value',
      { Price: '150' },
      failWrites,
      'Save',
      waitForControl('Retry'),
    ],
  },
  UpdateValues: {
    'units and values': [
      'Update values',
      { 'Fund, new price': '410', 'Home loan, new amount owed': '89000' },
      /^Fund, .*units/,
      { Units: '900' },
      /^Save \d/,
    ],
    contribution: [
      'Update values',
      { 'Plan, new value': '51000' },
      /^Plan, /,
      { 'Amount paid in': '600' },
    ],
  },
  ViewEditor: {
    filters: ['Views', /^Car, /, /^Accounts, /, 'Done', /^Account types, /],
  },
  Views: { list: ['Views'] },
};
