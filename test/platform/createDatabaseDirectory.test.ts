import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseDirectory } from '../../src/platform/createDatabaseDirectory';
import { CachesDirectoryPath as directoryPath, mkdir } from './nodeFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./nodeFileSystem').fileSystemModule,
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const databases = createDatabaseDirectory(directoryPath);

function writeFiles(...fileNames) {
  fileNames.forEach(name => writeFileSync(join(directoryPath, name), name));
}

test('open excludes the directory from iCloud backup', async () => {
  await databases.open('main.db');

  expect(mkdir).toHaveBeenCalledWith(directoryPath, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('open creates a new connection in the directory', async () => {
  await databases.open('main.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'main.db',
    { useNewConnection: true },
    directoryPath,
  );
});

test('exists tells a stored database from a missing one', async () => {
  writeFiles('main.db');

  expect(await databases.exists('main.db')).toBe(true);
  expect(await databases.exists('missing.db')).toBe(false);
});

test('delete removes a database with its journal, and no other', async () => {
  writeFiles('main.db', 'main.db-journal', 'other.db');

  await databases.delete('main.db');

  expect(readdirSync(directoryPath)).toEqual(['other.db']);
});

test('delete accepts a missing database', async () => {
  await expect(databases.delete('missing.db')).resolves.toBeUndefined();
});

test('rename moves a database with its journal', async () => {
  writeFiles('main.db', 'main.db-journal');

  await databases.rename('main.db', 'old.db');

  expect(readdirSync(directoryPath)).toEqual(['old.db', 'old.db-journal']);
});

test('rename replaces the destination and drops its journal', async () => {
  writeFiles('main.db', 'old.db', 'old.db-journal');

  await databases.rename('main.db', 'old.db');

  expect(readdirSync(directoryPath)).toEqual(['old.db']);
  expect(readFileSync(join(directoryPath, 'old.db'), 'utf8')).toBe('main.db');
});
