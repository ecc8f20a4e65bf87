import type { PreviewServices } from './services/createPreviewServices';

const STORAGE_KEY = 'deviceState';

/** What a phone keeps outside the database. */
interface DeviceState {
  flags: [string, string][];
  key: string | null;
  hasGrant: boolean;
}

/** Gives the stand-ins the state that they had before the page was reloaded. */
export function restoreDeviceState(services: PreviewServices): void {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json) {
    const state: DeviceState = JSON.parse(json);
    state.flags.forEach(([key, value]) => services.flags.items.set(key, value));
    services.keyStore.key = state.key;
    services.backupStore.hasGrant = state.hasGrant;
  }
}

export function saveDeviceState(services: PreviewServices): void {
  const state: DeviceState = {
    flags: [...services.flags.items],
    key: services.keyStore.key,
    hasGrant: services.backupStore.hasGrant,
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
