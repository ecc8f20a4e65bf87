import nodeCrypto from 'node:crypto';
import {
  createBackupFile,
  decryptBackupFile,
  parseBackupFile,
} from '../../src/backup/backupFile';
import { deriveBackupKey } from '../../src/backup/backupKey';
import { createCryptoProvider } from '../../src/backup/createCryptoProvider';
import { readPickedBackupFile } from '../../src/backup/readPickedBackupFile';
import { createCashFlow } from '../support/factories';
import {
  alterCiphertext,
  createPlaintextDocument,
  editBackupFile,
  FIXTURE_BACKUP,
  FIXTURE_PASSPHRASE,
  readFixture,
  toBackupContent,
} from './backupFixtures';
import { decryptWithNode } from './referenceCipher';

const provider = createCryptoProvider(nodeCrypto, Buffer);
const content = toBackupContent(createPlaintextDocument());

async function openBackup(text, passphrase = FIXTURE_PASSPHRASE) {
  const file = await parseBackupFile(text);
  const key = await deriveBackupKey(provider, passphrase, file.salt);
  return decryptBackupFile(provider, file, key, () => {});
}

async function writeBackup(backupContent, onProgress = () => {}) {
  const key = await deriveBackupKey(provider, FIXTURE_PASSPHRASE);
  return createBackupFile(provider, backupContent, key, onProgress);
}

describe('reading', () => {
  test.each(['NFC', 'NFD'])(
    "opens another implementation's file with the %s passphrase",
    async form => {
      const passphrase = FIXTURE_PASSPHRASE.normalize(form);

      expect(await openBackup(FIXTURE_BACKUP, passphrase)).toEqual(content);
    },
  );

  test('opens the file that release 1.0 wrote', async () => {
    const text = readFixture('version-1.backup.json');

    expect(await openBackup(text)).toEqual(content);
  });

  test('does not trim the passphrase', async () => {
    await expect(
      openBackup(FIXTURE_BACKUP, `${FIXTURE_PASSPHRASE} `),
    ).rejects.toMatchObject({ failure: 'authenticationFailed' });
  });

  test('fails authentication for an altered ciphertext', async () => {
    await expect(openBackup(alterCiphertext())).rejects.toMatchObject({
      failure: 'authenticationFailed',
    });
  });

  test('refuses a newer format whatever its other fields are', async () => {
    await expect(parseBackupFile('{"format":2}')).rejects.toMatchObject({
      failure: 'newerVersion',
    });
  });

  test.each([
    ['an empty file', ''],
    ['a truncated file', FIXTURE_BACKUP.slice(0, 5000)],
    ['a JSON array', '[]'],
    ['JSON null', 'null'],
    ['unencrypted data', readFixture('household.json')],
    ['format 0', editBackupFile({ format: 0 })],
    ['a short salt', editBackupFile({ salt: 'AAAA' })],
    ['a short nonce', editBackupFile({ nonce: 'AAAA' })],
    ['a ciphertext without a tag', editBackupFile({ ciphertext: 'AAAA' })],
    ['invalid base64', editBackupFile({ ciphertext: 'A?=A'.repeat(10) })],
  ])('reports %s as malformed', async (_name, text) => {
    await expect(parseBackupFile(text)).rejects.toMatchObject({
      failure: 'malformed',
    });
  });
});

describe('reading a picked file', () => {
  test('ignores a byte order mark and a final line break', async () => {
    const bytes = Buffer.from(`\uFEFF${FIXTURE_BACKUP}\r\n`);
    const pickedFile = { byteCount: null, readBytes: async () => bytes };

    const file = await readPickedBackupFile(pickedFile);

    expect(file.salt).toBe(JSON.parse(FIXTURE_BACKUP).salt);
  });

  test('refuses a file over 100 MB without reading it', async () => {
    const readBytes = jest.fn();

    await expect(
      readPickedBackupFile({ byteCount: 100 * 1024 * 1024 + 1, readBytes }),
    ).rejects.toMatchObject({ failure: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('writing', () => {
  test("writes a file that Node's crypto alone decrypts", async () => {
    const text = await writeBackup(content);

    expect(decryptWithNode(text, FIXTURE_PASSPHRASE)).toEqual(
      createPlaintextDocument(),
    );
  });

  test('uses a fresh nonce for each file', async () => {
    const key = await deriveBackupKey(provider, FIXTURE_PASSPHRASE);

    const first = await createBackupFile(provider, content, key, () => {});
    const second = await createBackupFile(provider, content, key, () => {});

    expect(JSON.parse(first).nonce).not.toBe(JSON.parse(second).nonce);
  });

  test('reads back a table that spans several chunks', async () => {
    const holdingId = content.tables.holdings[0].id;
    const cashFlows = Array.from({ length: 4001 }, () =>
      createCashFlow({ holdingId, note: '"Müller" 😀' }),
    );
    const tables = { ...content.tables, cashFlows, views: [] };

    const text = await writeBackup({ ...content, tables });

    expect((await openBackup(text)).tables).toEqual(tables);
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await writeBackup(content, onProgress);

    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});
