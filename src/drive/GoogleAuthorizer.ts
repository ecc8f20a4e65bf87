/**
 * The user's consent to the `drive.file` scope. Every call rejects with
 * BackupStoreError.
 */
export interface GoogleAuthorizer {
  /** Shows Google's consent screen. */
  requestConsent(): Promise<'connected' | 'denied'>;
  /** Rejects with the failure `revoked` when the grant no longer exists. */
  getAccessToken(): Promise<string>;
  /** Stops `getAccessToken` from returning a cached `accessToken` again. */
  invalidateAccessToken(accessToken: string): Promise<void>;
  /** Deletes this device's tokens, and leaves the grant for other devices. */
  signOut(): Promise<void>;
}
