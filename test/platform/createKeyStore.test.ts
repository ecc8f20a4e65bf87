import * as Keychain from 'react-native-keychain';
import { createKeyStore } from '../../src/platform/createKeyStore';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noPrompt' },
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: jest.fn(async (_username, password, { service }) =>
      passwords.set(service, password),
    ),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

const keyStore = createKeyStore();

test('returns the stored key', async () => {
  await keyStore.setKey('key');

  expect(await keyStore.getKey()).toBe('key');
});

test('returns null after clear', async () => {
  await keyStore.setKey('key');

  await keyStore.clear();

  expect(await keyStore.getKey()).toBeNull();
});

test('keeps the key on this device only', async () => {
  await keyStore.setKey('key');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'thisDeviceOnly',
  });
});

test('rejects when the keychain does not store the key', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(keyStore.setKey('key')).rejects.toThrow('did not store');
});
