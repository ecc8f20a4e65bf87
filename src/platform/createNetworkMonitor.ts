import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/Services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo requests a Google address every 60 seconds on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isConnected() {
      // iOS delivers no network events in the background, so the state that
      // `fetch` caches can be out of date.
      const { isConnected } = await NetInfo.refresh();
      // Null means unknown, which is no reason to skip a backup.
      return isConnected !== false;
    },
  };
}
