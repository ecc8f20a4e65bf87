import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import { changeToday } from './changeToday';
import { applyConditions, type Conditions } from './conditions';
import { restoreDeviceState, saveDeviceState } from './deviceState';
import { runRequestedInstallation } from './installation';
import {
  createPreviewServices,
  type PreviewServices,
} from './services/createPreviewServices';
import { readTodayParameter } from './urlParameters';

declare global {
  interface Window {
    /** For the Chromium tests and the browser's console. */
    preview: {
      services: PreviewServices;
      setConditions(patch: Partial<Conditions>): void;
      setToday(today: CalendarDate): void;
    };
  }
}

/** Returns the stand-ins in the state that the URL and the panel ask for. */
export async function startDevice(): Promise<PreviewServices> {
  const services = await createPreviewServices();
  const today = readTodayParameter();
  if (today) {
    services.clock.setToday(today);
  }
  restoreDeviceState(services);
  // expo-sqlite creates its pool of files on first use, and never completes a
  // pool that a reload interrupted. The panel reloads, so it has to wait.
  await services.databases.exists(MAIN_DATABASE_FILE_NAME);
  await runRequestedInstallation(services);
  applyConditions(services);

  window.addEventListener('pagehide', () => saveDeviceState(services));
  window.preview = {
    services,
    setConditions: patch => applyConditions(services, patch),
    setToday: date => changeToday(services, date),
  };
  return services;
}
