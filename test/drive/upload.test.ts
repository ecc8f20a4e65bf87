/** @jest-environment node */
import { randomBytes } from 'node:crypto';
import {
  calculateMd5,
  createErrorResponse,
  FOLDER_MIME_TYPE,
} from './FakeDrive';
import { startDriveServer } from './startDriveServer';

const BACKUP = { content: '{"format":1}', fileName: 'January', fileId: null };

const createContent = byteCount => randomBytes(byteCount / 2).toString('hex');

describe('a new file', () => {
  test('is stored under its name and appears in the list', async () => {
    const { store, drive } = await startDriveServer();

    const fileId = await store.upload(BACKUP);

    expect(drive.getFile(fileId).content).toBe('{"format":1}');
    expect(await store.list()).toMatchObject([{ id: fileId, name: 'January' }]);
  });

  test('goes into one folder that the first upload creates', async () => {
    const { store, drive } = await startDriveServer();

    await store.upload(BACKUP);
    await store.upload(BACKUP);

    expect(drive.files).toMatchObject([
      { id: 'file-1', name: 'Kinworth backups', mimeType: FOLDER_MIME_TYPE },
      { parents: ['file-1'] },
      { parents: ['file-1'] },
    ]);
  });

  test('goes into the oldest of duplicate folders', async () => {
    const { store, drive } = await startDriveServer();
    drive.addFolder({ id: 'newer', createdTime: '2026-06-01T00:00:00Z' });
    drive.addFolder({ id: 'oldest', createdTime: '2025-06-01T00:00:00Z' });

    const fileId = await store.upload(BACKUP);

    expect(drive.getFile(fileId).parents).toEqual(['oldest']);
  });

  test('does not go into a trashed folder', async () => {
    const { store, drive } = await startDriveServer();
    drive.addFolder({ trashed: true });

    const [folderId] = drive.getFile(await store.upload(BACKUP)).parents;

    expect(drive.getFile(folderId).trashed).toBe(false);
  });

  test('leaves an existing file of the same name unchanged', async () => {
    const { store, drive } = await startDriveServer();
    const otherFile = drive.addBackup({ name: 'January', content: 'other' });

    await store.upload(BACKUP);

    expect(otherFile.content).toBe('other');
  });
});

describe('an update', () => {
  test('replaces the content and the name of the file', async () => {
    const { store, drive } = await startDriveServer();
    drive.addBackup({ id: 'ours', name: 'Old', content: 'old' });

    const fileId = await store.upload({ ...BACKUP, fileId: 'ours' });

    expect(fileId).toBe('ours');
    expect(drive.files).toMatchObject([
      { name: 'January', content: '{"format":1}' },
    ]);
  });

  test('of a trashed file creates a new file', async () => {
    const { store, drive } = await startDriveServer();
    drive.addBackup({ id: 'ours', content: 'old', trashed: true });

    const fileId = await store.upload({ ...BACKUP, fileId: 'ours' });

    expect(drive.getFile(fileId).trashed).toBe(false);
    expect(drive.getFile('ours').content).toBe('old');
  });

  test('of a missing file creates a new file', async () => {
    const { store, drive } = await startDriveServer();

    const fileId = await store.upload({ ...BACKUP, fileId: 'missing' });

    expect(drive.getFile(fileId).content).toBe('{"format":1}');
  });

  test('of a file that the app may not access creates a new file', async () => {
    const { store, drive, server } = await startDriveServer();
    drive.addBackup({ id: 'foreign' });
    server.queueResponses(createErrorResponse(403, 'appNotAuthorizedToFile'));

    const fileId = await store.upload({ ...BACKUP, fileId: 'foreign' });

    expect(fileId).not.toBe('foreign');
  });

  test('that fails partway leaves the previous content', async () => {
    const { store, drive, server } = await startDriveServer();
    const file = drive.addBackup({ content: 'old' });
    server.intercept = ({ method, headers }) =>
      method === 'PUT' && !headers['content-range'].startsWith('bytes 0-')
        ? createErrorResponse(503)
        : undefined;

    const upload = store.upload({
      ...BACKUP,
      content: createContent(3_000_000),
      fileId: file.id,
    });

    await expect(upload).rejects.toMatchObject({ failure: 'unavailable' });
    expect(file.content).toBe('old');
  });
});

describe('the transfer', () => {
  test('of 20 MB downloads again unchanged', async () => {
    const { store } = await startDriveServer();
    const content = createContent(20_000_000);

    const fileId = await store.upload({ ...BACKUP, content });

    expect(calculateMd5(await store.download(fileId))).toBe(
      calculateMd5(content),
    );
  });

  test('continues from the last byte that Drive stored', async () => {
    const { store, drive } = await startDriveServer();
    drive.maxStoredChunkLength = 5;

    const fileId = await store.upload(BACKUP);

    expect(drive.getFile(fileId).content).toBe('{"format":1}');
  });

  test('resumes after a server error that followed a stored chunk', async () => {
    const { store, drive, server } = await startDriveServer();
    drive.maxStoredChunkLength = 5;
    server.intercept = request => {
      if (request.method === 'PUT' && request.body !== '') {
        drive.respond(request);
        return createErrorResponse(503);
      }
    };

    const fileId = await store.upload(BACKUP);

    expect(drive.getFile(fileId).content).toBe('{"format":1}');
  });

  test('fails when Drive stores nothing', async () => {
    const { store, drive } = await startDriveServer();
    drive.maxStoredChunkLength = 0;

    await expect(store.upload(BACKUP)).rejects.toMatchObject({
      failure: 'unavailable',
    });
  });

  test('is retried later when its session has expired', async () => {
    const { store, server } = await startDriveServer();
    server.intercept = ({ method }) =>
      method === 'PUT' ? createErrorResponse(404, 'notFound') : undefined;

    await expect(store.upload(BACKUP)).rejects.toMatchObject({
      failure: 'unavailable',
    });
  });

  test('is reported as damaged when Drive stored other bytes', async () => {
    const { store, drive, server } = await startDriveServer();
    server.intercept = request =>
      request.method === 'PUT'
        ? drive.respond({ ...request, body: '{"format":2}' })
        : undefined;

    await expect(store.upload(BACKUP)).rejects.toMatchObject({
      failure: 'damagedTransfer',
    });
  });

  test('reports a full Drive', async () => {
    const { store, server } = await startDriveServer();
    server.intercept = ({ method }) =>
      method === 'PUT'
        ? createErrorResponse(403, 'storageQuotaExceeded')
        : undefined;

    await expect(store.upload(BACKUP)).rejects.toMatchObject({
      failure: 'storageFull',
    });
  });
});
