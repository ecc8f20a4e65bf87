import { createTestServices } from '../../support/createTestServices';

const BACKUP = { content: 'first', fileName: 'backup.json', fileId: null };

async function createConnectedServices(options?) {
  const services = createTestServices(options);
  await services.backupStore.connect();
  return services;
}

test('updates the file that fileId names', async () => {
  const { backupStore } = await createConnectedServices();
  const fileId = await backupStore.upload(BACKUP);

  await backupStore.upload({ ...BACKUP, content: 'second', fileId });

  expect(backupStore.files).toMatchObject([{ id: fileId, content: 'second' }]);
});

test('lists the files of another device, newest first', async () => {
  const drive = new Map();
  const oldPhone = await createConnectedServices({
    drive,
    today: '2026-05-01',
  });
  const newPhone = await createConnectedServices({ drive });
  const newerId = await newPhone.backupStore.upload(BACKUP);
  const olderId = await oldPhone.backupStore.upload(BACKUP);

  expect(await newPhone.backupStore.list()).toMatchObject([
    { id: newerId },
    { id: olderId },
  ]);
});

test('is unavailable while the device is offline', async () => {
  const { backupStore, network } = await createConnectedServices();
  network.isOnline = false;

  await expect(backupStore.upload(BACKUP)).rejects.toMatchObject({
    failure: 'unavailable',
  });
});

test('refuses transfers after the grant is revoked', async () => {
  const { backupStore } = await createConnectedServices();
  backupStore.revokeGrant();

  await expect(backupStore.list()).rejects.toMatchObject({
    failure: 'revoked',
  });
});
