import { readRegionSettings } from '../../../src/platform/readRegionSettings';
import { browserCryptoProvider } from '../../crypto/browserCryptoProvider';
import { createFakeServices } from '../../fakes/createFakeServices';
import { browserDatabaseDirectory } from './browserDatabaseDirectory';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserFileExchange } from './BrowserFileExchange';
import { PersistentDrive } from './PersistentDrive';

export async function createPreviewServices() {
  const drive = await PersistentDrive.load();
  const fakes = createFakeServices({
    crypto: browserCryptoProvider,
    databases: browserDatabaseDirectory,
    drive,
    generateId: () => crypto.randomUUID(),
    region: readRegionSettings(),
  });
  document.addEventListener('visibilitychange', () =>
    fakes.lifecycle.setActivity(document.hidden ? 'background' : 'active'),
  );
  return {
    ...fakes,
    DatePicker: BrowserDatePicker,
    drive,
    files: new BrowserFileExchange(),
  };
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
