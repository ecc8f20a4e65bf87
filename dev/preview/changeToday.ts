import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import type { PreviewServices } from './services/createPreviewServices';
import { setUrlParameter } from './urlParameters';

/** Moves the running app to `today`, which the URL keeps across reloads. */
export function changeToday(
  { clock, lifecycle }: PreviewServices,
  today: CalendarDate,
): void {
  clock.setToday(today);
  setUrlParameter('today', today);
  // The app re-reads the date when it returns to the foreground.
  lifecycle.setActivity('active');
}
