import {
  countDaysBetween,
  isCalendarDate,
  toCalendarDate,
  toMonthNumber,
  type CalendarDate,
} from '../domain/dates/calendarDate';
import type { Household } from '../domain/household/household';
import type { Settings } from '../domain/household/settings';

const REMINDER_DAY_COUNT = 7;

function toLocalDate(timestamp: string): CalendarDate {
  return toCalendarDate(new Date(timestamp));
}

/** An empty household is never uploaded, so the earlier backup stays newest. */
export function hasDataToBackUp({ accounts }: Household): boolean {
  return accounts.length > 0;
}

export function hasUnsentChanges(settings: Settings): boolean {
  return settings.revision > settings.backedUpRevision;
}

export function isGrantRevoked(settings: Settings): boolean {
  return !settings.backupEnabled && settings.kdfSalt !== null;
}

export function areChangesOverdue(
  { unsentSince }: Settings,
  today: CalendarDate,
): boolean {
  return (
    unsentSince !== null &&
    countDaysBetween(toLocalDate(unsentSince), today) > REMINDER_DAY_COUNT
  );
}

export function isFirstBackupDue(
  { lastBackupAt, startedAt }: Settings,
  today: CalendarDate,
): boolean {
  return (
    lastBackupAt === null &&
    startedAt !== null &&
    countDaysBetween(toLocalDate(startedAt), today) >= REMINDER_DAY_COUNT
  );
}

/** Returns the Drive file that an upload may overwrite, or null for a new one. */
export function getUpdatableFileId(
  settings: Settings,
  today: CalendarDate,
): string | null {
  const { lastBackupAt, destructiveRevision, backedUpRevision } = settings;
  const isSameMonth =
    lastBackupAt !== null &&
    toMonthNumber(toLocalDate(lastBackupAt)) === toMonthNumber(today);
  return isSameMonth && destructiveRevision <= backedUpRevision
    ? settings.driveFileId
    : null;
}

export function createBackupFileName(today: CalendarDate): string {
  return `kinworth-backup-${today}.json`;
}

/** Returns null when the user has renamed the file. */
export function getDateFromFileName(fileName: string): CalendarDate | null {
  const date = fileName.match(/\d{4}-\d{2}-\d{2}/)?.[0];
  return date && isCalendarDate(date) ? date : null;
}
