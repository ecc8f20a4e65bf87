import { installHousehold, type InitialData } from '../../dev/installHousehold';
import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import { readHouseholdTables } from '../../src/database/householdRepository';
import { readSettings } from '../../src/database/settingsRepository';
import type { SqlDatabase } from '../../src/services/SqlDatabase';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';

export interface TestDeviceOptions extends TestServicesOptions, InitialData {
  /** Starts as a fresh install, and ignores the initial data. */
  isFirstRun?: boolean;
  /** Runs after the initial data is written, to set up the stand-ins. */
  beforeLaunch?: (services: TestServices) => unknown;
}

/** Returns a device with its data installed, on which no app is running. */
export async function createTestDevice(options: TestDeviceOptions) {
  const services = createTestServices(options);
  if (!options.isFirstRun) {
    await installHousehold(services, options);
  }
  await options.beforeLaunch?.(services);

  /** Uses a connection of its own, which injected failures do not affect. */
  async function readDatabase<Result>(
    read: (database: SqlDatabase) => Promise<Result>,
  ) {
    const database = await services.databaseFiles.open(MAIN_DATABASE_FILE_NAME);
    try {
      return await read(database);
    } finally {
      await database.closeAsync();
    }
  }

  return {
    services,
    readTables: () => readDatabase(readHouseholdTables),
    readSettings: () => readDatabase(readSettings),
  };
}
