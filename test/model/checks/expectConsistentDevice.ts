import { BACKUP_SCHEMA_VERSION } from '../../../src/backup/backupContent';
import { parseBackupContent } from '../../../src/backup/parseBackupContent';
import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import { preferencesChanged } from '../../../src/store/preferences/preferencesSlice';
import { RANGES } from '../naive/periods';
import { expectEqual } from './expectEqual';
import { expectNaiveFigures } from './expectNaiveFigures';
import { listViolations } from './listViolations';

function validateAsBackup({ tables, settings: { baseCurrency } }) {
  const plaintext = JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    settings: { baseCurrency },
    ...tables,
  });
  return parseBackupContent(plaintext, () => {});
}

/** Returns Everything, each view, and one account or holding. */
function listScopes({ views, accounts, holdings }, random) {
  const pageScopes = [{}, ...views.map(({ id }) => ({ viewId: id }))];
  const detailScopes = [
    ...accounts.map(({ id }) => ({
      ...random.pickItem(pageScopes),
      accountId: id,
    })),
    ...holdings.map(({ id }) => ({ holdingId: id })),
  ];
  return [...pageScopes, random.pickItem(detailScopes) ?? {}];
}

/** Checks the store and its figures against `database`, the stored rows. */
export async function expectConsistentDevice(device, database, random) {
  const { tables, settings } = database;
  expectEqual(device.household, buildHousehold(tables));
  expectEqual(device.state.settings, settings);
  expectEqual(listViolations(tables), []);
  await validateAsBackup(database);

  device.dispatch(preferencesChanged({ period: random.pickItem(RANGES) }));
  for (const scope of listScopes(tables, random)) {
    expectNaiveFigures(device.state, scope, tables);
  }
}
