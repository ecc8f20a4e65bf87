import type { Services } from '../../src/services/Services';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeBackupStore, type FakeDrive } from './FakeBackupStore';
import { FakeClock } from './FakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileExchange } from './FakeFileExchange';
import { FakeFlagStore } from './FakeFlagStore';
import { FakeKeyStore } from './FakeKeyStore';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FaultInjectingDirectory } from './FaultInjectingDirectory';
import { version } from '../../package.json';

/** The services that the host (Node or the browser) implements for real. */
interface HostServices extends Pick<
  Services,
  'crypto' | 'databases' | 'generateId' | 'region'
> {
  readonly drive?: FakeDrive;
}

export function createFakeServices({
  crypto,
  databases,
  drive = new Map(),
  generateId,
  region,
}: HostServices) {
  const clock = new FakeClock();
  const network = new FakeNetworkMonitor();
  return {
    appVersion: version,
    authenticator: new FakeAuthenticator(),
    backupStore: new FakeBackupStore({ clock, drive, generateId, network }),
    clock,
    crypto,
    databases: new FaultInjectingDirectory(databases),
    DatePicker: FakeDatePicker,
    files: new FakeFileExchange(),
    flags: new FakeFlagStore(),
    generateId,
    keyStore: new FakeKeyStore(),
    lifecycle: new FakeLifecycle(),
    network,
    region,
    setAppearance: () => {},
  } satisfies Services;
}
