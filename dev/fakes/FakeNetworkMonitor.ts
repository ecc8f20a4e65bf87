import type { NetworkMonitor } from '../../src/services/Services';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  callCount = 0;

  async isConnected(): Promise<boolean> {
    this.callCount += 1;
    return this.isOnline;
  }
}
