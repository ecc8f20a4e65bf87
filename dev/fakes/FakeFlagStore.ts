import type { FlagStore } from '../../src/services/Services';

export class FakeFlagStore implements FlagStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async clear(): Promise<void> {
    this.items.clear();
  }
}
