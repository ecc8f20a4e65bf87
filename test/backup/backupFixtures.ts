import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createAccount,
  createHolding,
  createValuation,
} from '../support/factories';

export const FIXTURE_PASSPHRASE = 'Grüße aus Köln';

export function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

/** household.json, encrypted by a separate implementation. */
export const FIXTURE_BACKUP = readFixture('household.backup.json');

/** Returns a fresh copy of household.json, changed by `edit`. */
export function createPlaintextDocument(edit = _document => {}) {
  const document = JSON.parse(readFixture('household.json'));
  edit(document);
  return document;
}

export function toBackupContent({ schemaVersion: _, settings, ...tables }) {
  return { baseCurrency: settings.baseCurrency, tables };
}

export function editBackupFile(fields) {
  return JSON.stringify({ ...JSON.parse(FIXTURE_BACKUP), ...fields });
}

export function alterCiphertext() {
  const { ciphertext } = JSON.parse(FIXTURE_BACKUP);
  return editBackupFile({ ciphertext: `AAAA${ciphertext.slice(4)}` });
}

/** Returns the tables of one account with `holdingCount` holdings of 100. */
export function createTables(holdingCount, accountName = 'Broker') {
  const account = createAccount({ name: accountName });
  const holdings = Array.from({ length: holdingCount }, () =>
    createHolding({ accountId: account.id }),
  );
  return {
    people: [],
    accounts: [account],
    holdings,
    valuations: holdings.map(({ id }) => createValuation({ holdingId: id })),
    cashFlows: [],
    views: [],
  };
}
