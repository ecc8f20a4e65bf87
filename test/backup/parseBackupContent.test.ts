import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { generateSample } from '../../dev/samples/generateSample';
import { BackupFileError } from '../../src/backup/BackupFileError';
import { parseBackupContent } from '../../src/backup/parseBackupContent';
import { TABLE_NAMES } from '../../src/domain/household/household';
import { TODAY } from '../support/factories';
import { createPlaintextDocument } from './backupFixtures';

function parseEditedDocument(edit) {
  const plaintext = JSON.stringify(createPlaintextDocument(edit));
  return parseBackupContent(plaintext, () => {});
}

function parseWithFirstRow(tableName, fields) {
  return parseEditedDocument(document =>
    Object.assign(document[tableName][0], fields),
  );
}

test('refuses a newer schema whatever its tables are', async () => {
  await expect(
    parseBackupContent('{"schemaVersion":2}', () => {}),
  ).rejects.toMatchObject({ failure: 'newerVersion' });
});

test.each([...TABLE_NAMES, 'settings', 'schemaVersion'])(
  'reports a document without %s as malformed',
  async field => {
    await expect(
      parseEditedDocument(document => delete document[field]),
    ).rejects.toMatchObject({ failure: 'malformed' });
  },
);

test.each(TABLE_NAMES)('refuses a duplicate id in %s', async name => {
  await expect(
    parseEditedDocument(document => document[name].push(document[name][1])),
  ).rejects.toMatchObject({ failure: 'duplicateRow' });
});

test('refuses two valuations of a holding on one date', async () => {
  await expect(
    parseEditedDocument(({ valuations }) =>
      valuations.push({ ...valuations[0], id: randomUUID() }),
    ),
  ).rejects.toMatchObject({ failure: 'duplicateRow' });
});

test.each([
  ['holdings', { accountId: randomUUID() }],
  ['holdings', { ownerPersonId: randomUUID() }],
  ['valuations', { holdingId: randomUUID() }],
  ['cashFlows', { holdingId: randomUUID() }],
  ['views', { personIds: [randomUUID()] }],
  ['views', { accountIds: [randomUUID()] }],
])('refuses a dangling reference in %s (%#)', async (name, fields) => {
  await expect(parseWithFirstRow(name, fields)).rejects.toMatchObject({
    failure: 'danglingReference',
  });
});

test.each([
  ['valuations', { value: '1,5' }],
  ['valuations', { value: '1.234' }],
  ['valuations', { value: '-1.00' }],
  ['valuations', { value: 12 }],
  ['valuations', { date: '2026-02-30' }],
  ['valuations', { units: '1', price: null }],
  ['cashFlows', { amount: '1e5' }],
  ['accounts', { type: 'crypto' }],
  ['accounts', { type: 'loan' }],
  ['holdings', { name: '' }],
  ['holdings', { mode: 'units', isCashBalance: true }],
  ['views', { targetAmount: '0.00' }],
  ['views', { targetAmount: null, targetDate: '2030-01-01' }],
])('refuses a row of %s with %j', async (name, fields) => {
  await expect(parseWithFirstRow(name, fields)).rejects.toMatchObject({
    failure: 'invalidRow',
  });
});

test.each(['typical', 'irregular', 'extreme'])(
  'accepts every row of the %s sample',
  async name => {
    const tables = generateSample(name, TODAY);

    const content = await parseEditedDocument(document =>
      Object.assign(document, tables),
    );

    expect(content.tables).toEqual(tables);
  },
);

test('accepts a valuation dated in the future', async () => {
  const { tables } = await parseWithFirstRow('valuations', {
    date: '2099-01-01',
  });

  expect(tables.valuations[0].date).toBe('2099-01-01');
});

test('drops settings that belong to the device', async () => {
  const content = await parseEditedDocument(({ settings }) =>
    Object.assign(settings, { appLock: true, driveFileId: 'file' }),
  );

  expect(Object.keys(content)).toEqual(['baseCurrency', 'tables']);
});

test('rejects any JSON value in place of a row with BackupFileError', async () => {
  const tableNames = fc.constantFrom(...TABLE_NAMES);

  await fc.assert(
    fc.asyncProperty(tableNames, fc.jsonValue(), async (name, value) => {
      await expect(
        parseEditedDocument(document => (document[name][0] = value)),
      ).rejects.toBeInstanceOf(BackupFileError);
    }),
  );
});
