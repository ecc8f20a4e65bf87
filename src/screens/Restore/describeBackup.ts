import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Formatters } from '../../hooks/useFormatters';

export function describeBackup(
  date: CalendarDate | null,
  { formatDate }: Formatters,
): string {
  return date ? `Backup from ${formatDate(date)}` : 'Backup file';
}
