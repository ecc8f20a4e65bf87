export type AuthenticationResult =
  | 'authenticated'
  | 'cancelled'
  /** The device has neither a biometric nor a passcode enrolled. */
  | 'notEnrolled'
  | 'failed';

export type AuthenticationMethod =
  'faceId' | 'touchId' | 'biometrics' | 'passcode';

/** Device biometrics, with the passcode as fallback. Neither call rejects. */
export interface Authenticator {
  getMethod(): Promise<AuthenticationMethod>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
