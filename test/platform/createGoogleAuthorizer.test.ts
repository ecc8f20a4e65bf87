import { Platform } from 'react-native';
import { createGoogleAuthorizer } from '../../src/platform/createGoogleAuthorizer';
import { yieldToEventLoop } from '../../src/services/yieldToEventLoop';
import { GoogleSignin } from './googleSignInMock';

jest.mock(
  '@react-native-google-signin/google-signin',
  () => require('./googleSignInMock').googleSignInModule,
);

const CLIENT_ID = 'test.apps.googleusercontent.com';
const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file';
const WITH_DRIVE = {
  type: 'success',
  data: { scopes: ['email', DRIVE_SCOPE] },
};
const WITHOUT_DRIVE = { type: 'success', data: { scopes: ['email'] } };

const createSdkError = (code, message) =>
  Object.assign(new Error(message), { code });

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Object.values(GoogleSignin).forEach(method => method.mockReset());
  GoogleSignin.signIn.mockResolvedValue(WITH_DRIVE);
  GoogleSignin.signInSilently.mockResolvedValue(WITH_DRIVE);
  GoogleSignin.getTokens.mockResolvedValue({ accessToken: 'token' });
});

describe('requestConsent', () => {
  test('asks for the Drive file scope only', async () => {
    const result = await createGoogleAuthorizer(CLIENT_ID).requestConsent();

    expect(result).toBe('connected');
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      scopes: [DRIVE_SCOPE],
      iosClientId: CLIENT_ID,
    });
  });

  test('is denied when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleAuthorizer(CLIENT_ID).requestConsent()).toBe(
      'denied',
    );
  });

  test('is denied and signs out when the user leaves Drive unticked', async () => {
    GoogleSignin.signIn.mockResolvedValue(WITHOUT_DRIVE);

    expect(await createGoogleAuthorizer(CLIENT_ID).requestConsent()).toBe(
      'denied',
    );
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test.each([
    ['7', 'NETWORK_ERROR', 'unavailable'],
    ['10', 'DEVELOPER_ERROR', 'notConfigured'],
  ])('reports code %s (%s) as %s', async (code, message, failure) => {
    GoogleSignin.signIn.mockRejectedValue(createSdkError(code, message));

    await expect(
      createGoogleAuthorizer(CLIENT_ID).requestConsent(),
    ).rejects.toMatchObject({ failure });
  });

  test.each([undefined, ''])(
    'on iOS skips the SDK with the client id %j',
    async clientId => {
      await expect(
        createGoogleAuthorizer(clientId).requestConsent(),
      ).rejects.toMatchObject({ failure: 'notConfigured' });
      expect(GoogleSignin.configure).not.toHaveBeenCalled();
    },
  );

  test('on Android needs no client id', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await createGoogleAuthorizer(undefined).requestConsent()).toBe(
      'connected',
    );
  });
});

describe('getAccessToken', () => {
  test('returns the token without showing the consent screen', async () => {
    expect(await createGoogleAuthorizer(CLIENT_ID).getAccessToken()).toBe(
      'token',
    );
    expect(GoogleSignin.signIn).not.toHaveBeenCalled();
  });

  test.each([{ type: 'noSavedCredentialFound', data: null }, WITHOUT_DRIVE])(
    'reports %j as revoked',
    async response => {
      GoogleSignin.signInSilently.mockResolvedValue(response);

      await expect(
        createGoogleAuthorizer(CLIENT_ID).getAccessToken(),
      ).rejects.toMatchObject({ failure: 'revoked' });
    },
  );

  test.each([
    ['-10', 'invalid_grant', 'revoked'],
    [
      'getTokens',
      'Failed authentication recovery attempt, probably user-rejected.',
      'revoked',
    ],
    ['getTokens', 'NetworkError', 'unavailable'],
    ['-5', 'The Internet connection appears to be offline.', 'unavailable'],
  ])('reports code %s (%s) as %s', async (code, message, failure) => {
    GoogleSignin.getTokens.mockRejectedValue(createSdkError(code, message));

    await expect(
      createGoogleAuthorizer(CLIENT_ID).getAccessToken(),
    ).rejects.toMatchObject({ failure });
  });

  test('never runs two SDK calls at once', async () => {
    const authorizer = createGoogleAuthorizer(CLIENT_ID);
    GoogleSignin.getTokens.mockReturnValue(new Promise(() => {}));

    void authorizer.getAccessToken();
    void authorizer.getAccessToken();
    await yieldToEventLoop();

    expect(GoogleSignin.signInSilently).toHaveBeenCalledTimes(1);
  });

  test('works again after a failed call', async () => {
    const authorizer = createGoogleAuthorizer(CLIENT_ID);
    GoogleSignin.getTokens.mockRejectedValueOnce(new Error('Offline'));
    await expect(authorizer.getAccessToken()).rejects.toThrow('Offline');

    expect(await authorizer.getAccessToken()).toBe('token');
  });
});

test("invalidateAccessToken clears the SDK's cached token", async () => {
  await createGoogleAuthorizer(CLIENT_ID).invalidateAccessToken('token');

  expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith('token');
});

describe('signOut', () => {
  test('signs a signed-in device out', async () => {
    GoogleSignin.hasPreviousSignIn.mockReturnValue(true);

    await createGoogleAuthorizer(CLIENT_ID).signOut();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('leaves the SDK unconfigured when the device never signed in', async () => {
    GoogleSignin.hasPreviousSignIn.mockReturnValue(false);

    await createGoogleAuthorizer(CLIENT_ID).signOut();

    expect(GoogleSignin.configure).not.toHaveBeenCalled();
  });

  test('succeeds in a build without a client id', async () => {
    GoogleSignin.hasPreviousSignIn.mockReturnValue(true);

    await expect(
      createGoogleAuthorizer(undefined).signOut(),
    ).resolves.toBeUndefined();
  });
});
