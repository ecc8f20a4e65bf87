/** @jest-environment node */
import { inspect } from 'node:util';
import { BackupStoreError } from '../../src/services/BackupStore';
import { createErrorResponse } from './FakeDrive';
import { NO_RESPONSE, startDriveServer } from './startDriveServer';

describe('authorization', () => {
  test('connect returns the answer to the consent screen', async () => {
    const { store, authorizer } = await startDriveServer();
    authorizer.requestConsent.mockResolvedValue('denied');

    expect(await store.connect()).toBe('denied');
  });

  test('disconnect signs out and sends nothing to Drive', async () => {
    const { store, server, authorizer } = await startDriveServer();

    await store.disconnect();

    expect(authorizer.signOut).toHaveBeenCalled();
    expect(server.requests).toEqual([]);
  });

  test('an expired token is replaced', async () => {
    const { store, server, authorizer } = await startDriveServer();
    server.validTokens = ['token-2'];

    expect(await store.list()).toEqual([]);
    expect(authorizer.invalidateAccessToken.mock.calls).toEqual([['token-1']]);
  });

  test('a second 401 is a revoked grant', async () => {
    const { store, server } = await startDriveServer();
    server.validTokens = [];

    await expect(store.list()).rejects.toMatchObject({ failure: 'revoked' });
    expect(server.requests).toHaveLength(2);
  });

  test('a revocation that the authorizer detects is passed on', async () => {
    const { store, authorizer } = await startDriveServer();
    authorizer.getAccessToken.mockRejectedValue(
      new BackupStoreError('revoked', 'no credential'),
    );

    await expect(store.list()).rejects.toMatchObject({ failure: 'revoked' });
  });
});

describe.each([
  [403, 'rateLimitExceeded'],
  [403, 'userRateLimitExceeded'],
  [429, 'rateLimitExceeded'],
  [500, 'backendError'],
  [503, 'backendError'],
])('status %d with reason %s', (status, reason) => {
  const response = createErrorResponse(status, reason);

  test('is retried', async () => {
    const { store, server } = await startDriveServer();
    server.queueResponses(response, response);

    expect(await store.list()).toEqual([]);
  });

  test('is unavailable after one retry per delay', async () => {
    const { store, server } = await startDriveServer({ retryDelaysMs: [1, 2] });
    server.intercept = () => response;

    await expect(store.list()).rejects.toMatchObject({
      failure: 'unavailable',
    });
    expect(server.requests).toHaveLength(3);
  });
});

test.each([
  [403, 'insufficientPermissions', 'revoked'],
  [403, 'storageQuotaExceeded', 'storageFull'],
  [403, 'domainPolicy', 'blockedByAdministrator'],
  [403, 'dailyLimitExceeded', 'unavailable'],
  [400, 'badRequest', 'unavailable'],
])(
  'status %d with reason %s is %s at once',
  async (status, reason, failure) => {
    const { store, server } = await startDriveServer();
    server.queueResponses(createErrorResponse(status, reason));

    await expect(store.list()).rejects.toMatchObject({ failure });
  },
);

describe('the connection', () => {
  test.each([200, 403])(
    "is unavailable behind a captive portal's page with status %d",
    async status => {
      const { store, server } = await startDriveServer();
      server.queueResponses({ status, body: '<html>Sign in to Wi-Fi</html>' });

      await expect(store.list()).rejects.toMatchObject({
        failure: 'unavailable',
      });
    },
  );

  test('is unavailable after a timeout', async () => {
    const { store, server } = await startDriveServer({ timeoutMs: 50 });
    server.queueResponses(NO_RESPONSE);

    await expect(store.list()).rejects.toMatchObject({
      failure: 'unavailable',
      message: expect.stringContaining('timeout'),
    });
  });

  test('is unavailable when it is refused', async () => {
    const { store, server } = await startDriveServer();
    await server.stop();

    await expect(store.list()).rejects.toMatchObject({
      failure: 'unavailable',
    });
  });

  test('fails with an error that holds no access token', async () => {
    const { store, server } = await startDriveServer();
    await server.stop();

    const error = await store.list().catch(reason => reason);

    expect(inspect(error, { depth: null })).not.toContain('token-1');
  });
});
