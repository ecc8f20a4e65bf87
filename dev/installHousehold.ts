import { MAIN_DATABASE_FILE_NAME } from '../src/database/fileNames';
import { writeChangeSet } from '../src/database/householdRepository';
import { openDatabase } from '../src/database/openDatabase';
import { runTransaction } from '../src/database/runTransaction';
import {
  readSettings,
  writeSettings,
} from '../src/database/settingsRepository';
import type { HouseholdTables } from '../src/domain/household/household';
import type { Settings } from '../src/domain/household/settings';
import type { Services } from '../src/services/Services';
import { createStore } from '../src/store/createStore';
import { updatePreferences } from '../src/store/preferences/preferenceThunks';
import type { Preferences } from '../src/store/preferences/preferencesSlice';

export interface InitialData {
  readonly tables?: Partial<HouseholdTables>;
  readonly settings?: Partial<Settings>;
  readonly preferences?: Partial<Preferences>;
}

/** Puts a device on which the app is not running into a state past First run. */
export async function installHousehold(
  services: Services,
  { tables, settings, preferences }: InitialData,
): Promise<void> {
  const database = await openDatabase(
    services.databases,
    MAIN_DATABASE_FILE_NAME,
  );
  await runTransaction(database, async () => {
    await writeChangeSet(database, { saved: tables });
    await writeSettings(database, {
      ...(await readSettings(database)),
      baseCurrency: services.region.currencyCode,
      startedAt: services.clock.getNow().toISOString(),
      ...settings,
    });
  });
  await database.closeAsync();
  if (preferences) {
    createStore(services).dispatch(updatePreferences(preferences));
  }
}
