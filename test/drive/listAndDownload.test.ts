/** @jest-environment node */
import { startDriveServer } from './startDriveServer';

const getIds = backups => backups.map(backup => backup.id);

describe('list', () => {
  test('describes a backup with a numeric size', async () => {
    const { store, drive } = await startDriveServer();
    const file = drive.addBackup({ name: 'January', content: '12345' });

    expect(await store.list()).toEqual([
      {
        id: file.id,
        name: 'January',
        byteCount: 5,
        modifiedAt: file.modifiedTime,
      },
    ]);
  });

  test('returns the newest backup first', async () => {
    const { store, drive } = await startDriveServer();
    drive.addBackup({ id: 'older' });
    drive.addBackup({ id: 'newer' });

    expect(getIds(await store.list())).toEqual(['newer', 'older']);
  });

  test('reads every page, also after an empty one', async () => {
    const { store, drive, server } = await startDriveServer();
    ['a', 'b', 'c', 'd'].forEach(id => drive.addBackup({ id }));
    drive.pageSizes = [2, 0, 1, 1];

    expect(getIds(await store.list())).toEqual(['d', 'c', 'b', 'a']);
    expect(server.requests).toHaveLength(4);
  });

  test('leaves out trashed backups, folders and other files', async () => {
    const { store, drive } = await startDriveServer();
    drive.addBackup({ trashed: true });
    drive.addFolder();
    drive.addFile({ name: 'Shopping list' });

    expect(await store.list()).toEqual([]);
  });

  test('includes a backup that the user moved out of the folder', async () => {
    const { store, drive } = await startDriveServer();
    drive.addFolder();
    drive.addBackup({ id: 'moved', parents: ['elsewhere'] });

    expect(getIds(await store.list())).toEqual(['moved']);
  });
});

describe('download', () => {
  test('returns JSON content as the exact text', async () => {
    const { store, drive } = await startDriveServer();
    const file = drive.addBackup({ content: '{ "format": 1 }\n' });

    expect(await store.download(file.id)).toBe('{ "format": 1 }\n');
  });

  test('reports content that differs from the checksum as damaged', async () => {
    const { store, drive, server } = await startDriveServer();
    const file = drive.addBackup({ content: '{"format":1}' });
    server.intercept = request =>
      request.query.alt === 'media'
        ? { status: 200, body: '{"form' }
        : undefined;

    await expect(store.download(file.id)).rejects.toMatchObject({
      failure: 'damagedTransfer',
    });
  });

  test('reports a missing file as not found', async () => {
    const { store } = await startDriveServer();

    await expect(store.download('missing')).rejects.toMatchObject({
      failure: 'notFound',
    });
  });

  test('reports a trashed file as not found', async () => {
    const { store, drive } = await startDriveServer();
    const file = drive.addBackup({ trashed: true });

    await expect(store.download(file.id)).rejects.toMatchObject({
      failure: 'notFound',
    });
  });
});
