import type { CalendarDate } from '../domain/dates/calendarDate';
import { listHoldingFigures } from '../domain/figures/holdingFigures';
import { calculateTotal } from '../domain/figures/summary';
import { buildHousehold } from '../domain/household/applyChangeSet';
import type { Cents } from '../domain/numbers/money';
import type { BackupContent } from './backupContent';

/** Returns the total that the Dashboard would show after restoring. */
export function calculateBackupTotal(
  { tables }: BackupContent,
  today: CalendarDate,
): Cents {
  return calculateTotal(listHoldingFigures(buildHousehold(tables), today));
}
