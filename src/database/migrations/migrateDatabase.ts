import type { SqlDatabase } from '../../services/SqlDatabase';
import { queryFirstRow } from '../queryFirstRow';
import { runTransaction } from '../runTransaction';
import { VERSION_1 } from './version1';

/** Append only: the entry at index `n` upgrades version `n` to `n + 1`. */
const MIGRATIONS = [VERSION_1];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `migrateDatabase: expected user_version <= ${supportedVersion}, received ${storedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Runs the pending migrations in one transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const { user_version: storedVersion } = await queryFirstRow<{
    user_version: number;
  }>(database, 'PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await runTransaction(database, async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await database.execAsync(migration);
    }
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
