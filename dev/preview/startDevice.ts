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
