import { deleteAllDatabases } from '../../src/database/databaseFiles';
import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import { toCalendarDate } from '../../src/domain/dates/calendarDate';
import { installHousehold, type InitialData } from '../installHousehold';
import { generateSample, type SampleName } from '../samples/generateSample';
import type { PreviewServices } from './services/createPreviewServices';
import { INSTALLATION_KEY } from './storageKeys';
import { readSampleParameter, setUrlParameter } from './urlParameters';

/** What the device holds after the next page load. Drive keeps its files. */
export interface Installation extends InitialData {
  readonly isFirstRun?: boolean;
  readonly sample?: SampleName;
  /** Marks the database as written by another version of the app. */
  readonly schemaVersion?: number;
}

/** Reloads first, because the running app holds the database open. */
export function requestInstallation(installation: Installation): void {
  sessionStorage.setItem(INSTALLATION_KEY, JSON.stringify(installation));
  window.parent.location.reload();
}

function readRequestedInstallation(): Installation | null {
  const sample = readSampleParameter();
  return sample
    ? { sample }
    : JSON.parse(sessionStorage.getItem(INSTALLATION_KEY) ?? 'null');
}

async function resetDevice(services: PreviewServices): Promise<void> {
  await deleteAllDatabases(services.databases);
  await services.flags.clear();
  await services.keyStore.clear();
  await services.backupStore.disconnect();
}

/** Carries out a request from the URL or `requestInstallation`, only once. */
export async function runRequestedInstallation(
  services: PreviewServices,
): Promise<void> {
  const installation = readRequestedInstallation();
  if (!installation) {
    return;
  }
  const { isFirstRun, sample, schemaVersion, tables } = installation;
  await resetDevice(services);
  if (!isFirstRun) {
    const today = toCalendarDate(services.clock.getNow());
    await installHousehold(services, {
      ...installation,
      tables: sample ? generateSample(sample, today) : tables,
    });
  }
  if (schemaVersion !== undefined) {
    const database = await services.databases.open(MAIN_DATABASE_FILE_NAME);
    await database.execAsync(`PRAGMA user_version = ${schemaVersion}`);
    await database.closeAsync();
  }
  sessionStorage.removeItem(INSTALLATION_KEY);
  setUrlParameter('sample', null);
}
