import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const toPath = (uri: string) => uri.replace('file://', '');

export const CachesDirectoryPath = mkdtempSync(
  join(tmpdir(), 'kinworth caches '),
);

const exists = async path => existsSync(path);
export const mkdir = jest.fn(path => fs.mkdir(path, { recursive: true }));
export const readFile = jest.fn((uri, encoding) =>
  fs.readFile(toPath(uri), encoding),
);
const unlink = path => fs.rm(path, { recursive: true });

async function moveFile(uri, destination) {
  if (existsSync(destination)) {
    throw new Error(`moveFile: destination "${destination}" exists`);
  }
  await fs.rename(toPath(uri), destination);
}

/** react-native-fs on a temporary directory, with its behavior on iOS. */
export const fileSystemModule = {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile: fs.writeFile,
};

beforeEach(() => fs.mkdir(CachesDirectoryPath, { recursive: true }));
afterEach(() => fs.rm(CachesDirectoryPath, { recursive: true }));
