import type {
  AuthenticationMethod,
  AuthenticationResult,
  Authenticator,
} from '../../src/services/Authenticator';

export class FakeAuthenticator implements Authenticator {
  method: AuthenticationMethod = 'faceId';
  /** The outcome of every prompt. A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> =
    'authenticated';
  readonly promptMessages: string[] = [];

  async getMethod(): Promise<AuthenticationMethod> {
    return this.method;
  }

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    return this.result;
  }
}
