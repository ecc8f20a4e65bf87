import { toCalendarDate } from '../domain/dates/calendarDate';
import type { EditContext } from '../domain/household/changeSet';
import type { Services } from '../services/Services';

export function createEditContext({
  clock,
  generateId,
}: Services): EditContext {
  const now = clock.getNow();
  return { today: toCalendarDate(now), now: now.toISOString(), generateId };
}
