import type { Account, Holding, Person } from '../domain/household/entities';
import type { RowByTable, TableName } from '../domain/household/household';
import { toCents } from '../domain/numbers/money';
import { BackupFileError } from './BackupFileError';

type IntegrityChecks = {
  readonly [Name in TableName]: (row: RowByTable[Name]) => void;
};

function getReferencedRow<Row>(rowById: Map<string, Row>, id: string): Row {
  const row = rowById.get(id);
  if (!row) {
    const message = `getReferencedRow: no row has id "${id}"`;
    throw new BackupFileError('danglingReference', message);
  }
  return row;
}

function addUniqueKey(keys: Set<string>, key: string): void {
  if (keys.has(key)) {
    const message = `addUniqueKey: two rows have key "${key}"`;
    throw new BackupFileError('duplicateRow', message);
  }
  keys.add(key);
}

function assertRule(isSatisfied: boolean, rowId: string, rule: string): void {
  if (!isSatisfied) {
    const message = `assertRule: row "${rowId}" violates "${rule}"`;
    throw new BackupFileError('invalidRow', message);
  }
}

/**
 * Returns the checks that span fields or rows. They remember the rows that they
 * have accepted, so a table is checked after the tables that it references.
 */
export function createIntegrityChecks(): IntegrityChecks {
  const personById = new Map<string, Person>();
  const accountById = new Map<string, Account>();
  const holdingById = new Map<string, Holding>();
  const valuationKeys = new Set<string>();

  return {
    people(person) {
      personById.set(person.id, person);
    },

    accounts(account) {
      accountById.set(account.id, account);
    },

    holdings(holding) {
      const account = getReferencedRow(accountById, holding.accountId);
      if (holding.ownerPersonId !== null) {
        getReferencedRow(personById, holding.ownerPersonId);
      }
      assertRule(
        holding.mode === 'valued' ||
          (account.type !== 'loan' && !holding.isCashBalance),
        holding.id,
        'loans and cash balances are in valued mode',
      );
      holdingById.set(holding.id, holding);
    },

    valuations({ id, holdingId, date, units, price }) {
      getReferencedRow(holdingById, holdingId);
      addUniqueKey(valuationKeys, `${holdingId} ${date}`);
      assertRule(
        (units === null) === (price === null),
        id,
        'units and price are set together',
      );
    },

    cashFlows({ holdingId }) {
      getReferencedRow(holdingById, holdingId);
    },

    views({ id, personIds, accountIds, targetAmount, targetDate }) {
      personIds.forEach(personId => getReferencedRow(personById, personId));
      accountIds.forEach(accountId => getReferencedRow(accountById, accountId));
      assertRule(
        targetAmount === null
          ? targetDate === null
          : toCents(targetAmount) > 0n,
        id,
        'targetAmount is above 0, and targetDate requires it',
      );
    },
  };
}
