import {
  GoogleSignin,
  isErrorWithCode,
  type User,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleAuthorizer } from '../drive/GoogleAuthorizer';
import {
  BackupStoreError,
  type BackupStoreFailure,
} from '../services/BackupStore';

const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

/** AppAuth's `invalid_grant`: Google refused the refresh token. */
const IOS_INVALID_GRANT_CODE = '-10';
/** No OAuth client matches the package name and the signing certificate. */
const ANDROID_DEVELOPER_ERROR_CODE = '10';
/** Android asks for consent again after a revocation; the user declined it. */
const ANDROID_RECOVERY_DECLINED_MESSAGE = 'Failed authentication recovery';

function getFailure(error: unknown): BackupStoreFailure {
  if (!isErrorWithCode(error)) {
    return 'unavailable';
  }
  if (
    error.code === IOS_INVALID_GRANT_CODE ||
    error.message.startsWith(ANDROID_RECOVERY_DECLINED_MESSAGE)
  ) {
    return 'revoked';
  }
  return error.code === ANDROID_DEVELOPER_ERROR_CODE
    ? 'notConfigured'
    : 'unavailable';
}

function toBackupStoreError(error: unknown): BackupStoreError {
  return error instanceof BackupStoreError
    ? error
    : new BackupStoreError(
        getFailure(error),
        `Google sign-in failed: ${String(error)}`,
      );
}

/** The consent screen lets the user sign in and leave Drive unticked. */
function hasDriveScope(user: User): boolean {
  return user.scopes.includes(DRIVE_FILE_SCOPE);
}

async function requestConsent(): Promise<'connected' | 'denied'> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return 'denied';
  }
  if (!hasDriveScope(response.data)) {
    await GoogleSignin.signOut();
    return 'denied';
  }
  return 'connected';
}

async function getAccessToken(): Promise<string> {
  const response = await GoogleSignin.signInSilently();
  if (response.type !== 'success' || !hasDriveScope(response.data)) {
    throw new BackupStoreError(
      'revoked',
      `getAccessToken: no saved credential has the scope ${DRIVE_FILE_SCOPE}`,
    );
  }
  const { accessToken } = await GoogleSignin.getTokens();
  return accessToken;
}

/**
 * Leaves Google's SDK untouched until backup or restore needs it. Android
 * takes no client id: Google matches the package name and the certificate.
 */
export function createGoogleAuthorizer(
  iosClientId: string | undefined,
): GoogleAuthorizer {
  const hasClientId = Platform.OS === 'android' || Boolean(iosClientId);
  let isConfigured = false;
  let lastCall: Promise<unknown> = Promise.resolve();

  function configureOnce(): void {
    if (!hasClientId) {
      throw new BackupStoreError(
        'notConfigured',
        'GOOGLE_IOS_CLIENT_ID is not set in this build',
      );
    }
    if (!isConfigured) {
      GoogleSignin.configure({ scopes: [DRIVE_FILE_SCOPE], iosClientId });
      isConfigured = true;
    }
  }

  /** On Android, a second call rejects the one in progress, so calls queue. */
  function enqueueSdkCall<Result>(
    call: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastCall
      .then(configureOnce)
      .then(call)
      .catch((error: unknown) => Promise.reject(toBackupStoreError(error)));
    lastCall = result.catch(() => undefined);
    return result;
  }

  return {
    requestConsent: () => enqueueSdkCall(requestConsent),
    getAccessToken: () => enqueueSdkCall(getAccessToken),
    async invalidateAccessToken(accessToken) {
      await enqueueSdkCall(() =>
        GoogleSignin.clearCachedAccessToken(accessToken),
      );
    },
    async signOut() {
      if (hasClientId && GoogleSignin.hasPreviousSignIn()) {
        await enqueueSdkCall(() => GoogleSignin.signOut());
      }
    },
  };
}
