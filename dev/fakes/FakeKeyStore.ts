import type { KeyStore } from '../../src/services/Services';

export class FakeKeyStore implements KeyStore {
  key: string | null = null;

  async getKey(): Promise<string | null> {
    return this.key;
  }

  async setKey(key: string): Promise<void> {
    this.key = key;
  }

  async clear(): Promise<void> {
    this.key = null;
  }
}
