import { createTestServices } from '../../support/createTestServices';

async function openDatabase() {
  const { databases } = createTestServices();
  const database = await databases.open('test.db');
  await database.execAsync('CREATE TABLE items (name TEXT)');
  const insertItem = name =>
    database.runAsync('INSERT INTO items VALUES (?)', [name]);
  const readItems = () => database.getAllAsync('SELECT name FROM items', []);
  return { databases, database, insertItem, readItems };
}

test('opens with foreign keys off, as expo-sqlite does', async () => {
  const { database } = await openDatabase();

  expect(await database.getAllAsync('PRAGMA foreign_keys', [])).toEqual([
    { foreign_keys: 0 },
  ]);
});

test('fails only the statement at the given offset', async () => {
  const { databases, insertItem, readItems } = await openDatabase();
  databases.failStatementAt(1);

  await insertItem('first');
  await expect(insertItem('second')).rejects.toThrow('disk is full');
  await insertItem('third');

  expect(await readItems()).toEqual([{ name: 'first' }, { name: 'third' }]);
});

test('allows reads and a rollback while writes fail', async () => {
  const { databases, database, insertItem, readItems } = await openDatabase();
  await database.execAsync('BEGIN');
  await insertItem('first');
  databases.isFailingWrites = true;

  await expect(insertItem('second')).rejects.toThrow('disk is full');
  await database.execAsync('ROLLBACK');

  expect(await readItems()).toEqual([]);
});
