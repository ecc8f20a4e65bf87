import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createFileExchange } from '../../src/platform/createFileExchange';
import { CachesDirectoryPath, readFile } from './nodeFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./nodeFileSystem').fileSystemModule,
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: text => Buffer.from(text, 'base64'),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const files = createFileExchange();
const EXPORT = {
  fileName: 'Kinworth 2027.csv',
  mimeType: 'text/csv',
  content: 'Zoë;1,50',
};

function listStoredFiles() {
  return readdirSync(CachesDirectoryPath, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

/** iOS copies the chosen file into the sandbox and percent-encodes its URI. */
function queueIosDocument(name, content) {
  const path = join(CachesDirectoryPath, name);
  writeFileSync(path, content);
  pick.mockResolvedValueOnce([
    { uri: pathToFileURL(path).href, name, size: content.length },
  ]);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Share.open.mockReset().mockResolvedValue({ success: true });
});

describe('pickFile', () => {
  test('returns null when the user cancels', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile()).toBeNull();
  });

  test('passes any other failure on', async () => {
    pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('on iOS reads a file whose name needs encoding', async () => {
    queueIosDocument('Vermögen 100%.csv', 'a;b');

    const file = await files.pickFile();

    expect(file).toMatchObject({ fileName: 'Vermögen 100%.csv', byteCount: 3 });
    expect(await file.readBytes()).toEqual(Buffer.from('a;b'));
  });

  test('on iOS keeps no copy after reading', async () => {
    queueIosDocument('values.csv', 'a;b');

    await (await files.pickFile()).readBytes();

    expect(listStoredFiles()).toEqual([]);
  });

  test('on iOS replaces a copy that was never read', async () => {
    queueIosDocument('first.csv', 'first');
    await files.pickFile();
    queueIosDocument('second.csv', 'second');

    const file = await files.pickFile();

    expect(await file.readBytes()).toEqual(Buffer.from('second'));
  });

  test('on Android reads the content URI as it is', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const uri = 'content://documents/primary%3Avalues.csv';
    pick.mockResolvedValueOnce([{ uri, name: 'values.csv', size: null }]);
    readFile.mockResolvedValueOnce(btoa('a;b'));

    const bytes = await (await files.pickFile()).readBytes();

    expect(bytes).toEqual(Buffer.from('a;b'));
    expect(readFile).toHaveBeenLastCalledWith(uri, 'base64');
  });
});

describe('shareFile', () => {
  test('shares a UTF-8 file that outlives the share sheet', async () => {
    expect(await files.shareFile(EXPORT)).toBe('shared');

    const [[{ url, type }]] = Share.open.mock.calls;
    expect(type).toBe('text/csv');
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('Zoë;1,50');
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await files.shareFile(EXPORT)).toBe('cancelled');
  });
});

test('shareText writes no file', async () => {
  await files.shareText('a;b');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'a;b',
    failOnCancel: false,
  });
  expect(listStoredFiles()).toEqual([]);
});

test('deleteTemporaryFiles removes shared files and unread copies', async () => {
  await files.shareFile(EXPORT);
  queueIosDocument('values.csv', 'a;b');
  await files.pickFile();

  await files.deleteTemporaryFiles();

  expect(listStoredFiles()).toEqual([]);
});
