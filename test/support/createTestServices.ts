import nodeCrypto from 'node:crypto';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { FakeDrive } from '../../dev/fakes/FakeBackupStore';
import { createCryptoProvider } from '../../src/backup/createCryptoProvider';
import type { RegionSettings } from '../../src/domain/regionSettings';
import { TODAY } from './factories';
import { REGIONS } from './regions';
import { TemporaryDatabaseDirectory } from './TemporaryDatabaseDirectory';

export interface TestServicesOptions {
  /** Pass one drive to two devices to share a Google account. */
  drive?: FakeDrive;
  region?: RegionSettings;
  today?: string;
}

let idCount = 0;

/** Ids ascend, so rows created in one millisecond sort in creation order. */
function generateSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Returns the services of a new device, with real SQLite and cryptography. */
export function createTestServices({
  drive,
  region = REGIONS['en-US'],
  today = TODAY,
}: TestServicesOptions = {}) {
  const databaseFiles = new TemporaryDatabaseDirectory();
  const services = createFakeServices({
    crypto: createCryptoProvider(nodeCrypto, Buffer),
    databases: databaseFiles,
    drive,
    generateId: generateSequentialId,
    region,
  });
  services.clock.setToday(today);
  return { ...services, databaseFiles };
}

export type TestServices = ReturnType<typeof createTestServices>;
