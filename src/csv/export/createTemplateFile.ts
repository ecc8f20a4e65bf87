import {
  addMonths,
  getMonthEnd,
  type CalendarDate,
} from '../../domain/dates/calendarDate';
import type { NumberSeparators } from '../../domain/numbers/parseNumber';
import type { SharedFile } from '../../services/FileExchange';
import { createCsvFile, getCsvDialect, serializeRows } from './csvDialect';

const HEADINGS = ['Date', 'Pension', 'Savings', 'Mortgage'];
const EXAMPLE_VALUES = [
  ['10000', '2500', '180000'],
  ['10150', '2700', '179400'],
  ['10400', '2650', '178800'],
];

/** Returns a dates-down file with example values for the last month-ends. */
export function createTemplateFile(
  region: NumberSeparators,
  today: CalendarDate,
): SharedFile {
  const rows = EXAMPLE_VALUES.map((values, index) => [
    getMonthEnd(addMonths(today, index - EXAMPLE_VALUES.length)),
    ...values,
  ]);
  return createCsvFile('kinworth-template.csv', [
    serializeRows([HEADINGS, ...rows], getCsvDialect(region)),
  ]);
}
