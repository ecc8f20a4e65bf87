import {
  migrateDatabase,
  NewerSchemaError,
} from '../../src/database/migrations/migrateDatabase';
import { TemporaryDatabaseDirectory } from '../support/TemporaryDatabaseDirectory';

const FIRST = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('a')";
const SECOND = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 7';

async function openAtFirstVersion() {
  const database = await new TemporaryDatabaseDirectory().open('test.db');
  await migrateDatabase(database, [FIRST]);
  return database;
}

test('runs only the pending migrations', async () => {
  const database = await openAtFirstVersion();

  await migrateDatabase(database, [FIRST, SECOND]);

  expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([
    { name: 'a', size: 7 },
  ]);
});

test('a failed migration also reverts the pending ones before it', async () => {
  const database = await openAtFirstVersion();

  await expect(
    migrateDatabase(database, [FIRST, SECOND, 'INVALID']),
  ).rejects.toThrow('syntax error');

  expect(
    await database.getAllAsync('SELECT * FROM items, pragma_user_version', []),
  ).toEqual([{ name: 'a', user_version: 1 }]);
});

test('refuses a database with a newer version', async () => {
  const database = await openAtFirstVersion();

  await expect(migrateDatabase(database, [])).rejects.toThrow(NewerSchemaError);
});
