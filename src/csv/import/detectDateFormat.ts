import { addMonths, type CalendarDate } from '../../domain/dates/calendarDate';
import { forEachInSlices } from '../../services/forEachInSlices';
import { DATE_ORDERS, parseDateCell, type DateOrder } from './cells/dateCells';
import type { SourceRecord } from './layouts/source';
import { refuseAmbiguousPeriods } from './refuseAmbiguousPeriods';

/** A cell read in each order; null where that order gives no date. */
type DateReadings = Record<DateOrder, CalendarDate | null>;

export interface DateQuestion {
  /** A cell that the orders read differently. */
  readonly text: string;
  readonly options: readonly { order: DateOrder; date: CalendarDate }[];
}

export interface DateFormat {
  /** The file's order, or the preselected answer to `question`. */
  readonly order: DateOrder;
  readonly question: DateQuestion | undefined;
  readonly readingsByText: ReadonlyMap<string, DateReadings>;
}

function getRegionOrder(localeTag: string): DateOrder {
  const text = new Intl.DateTimeFormat(localeTag, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(new Date(2000, 10, 22, 12));
  if (text.startsWith('2000')) {
    return 'yearFirst';
  }
  return text.startsWith('11') ? 'monthFirst' : 'dayFirst';
}

function readInEachOrder(text: string, today: CalendarDate): DateReadings {
  return {
    dayFirst: parseDateCell(text, 'dayFirst', today),
    monthFirst: parseDateCell(text, 'monthFirst', today),
    yearFirst: parseDateCell(text, 'yearFirst', today),
  };
}

/**
 * Returns the orders that the cells leave possible, the likeliest first. Sheets
 * often have rows for the coming months, so only a date over a year ahead
 * counts against an order.
 */
function rankOrders(
  readings: readonly DateReadings[],
  preferredOrder: DateOrder,
  today: CalendarDate,
): DateOrder[] {
  const latestDate = addMonths(today, 12);
  const fits = (date: CalendarDate | null) => !!date && date <= latestDate;
  const countFits = (order: DateOrder) =>
    readings.filter(reading => fits(reading[order])).length;
  const [best = preferredOrder, ...others] = [
    ...new Set([preferredOrder, ...DATE_ORDERS]),
  ].sort((first, second) => countFits(second) - countFits(first));
  return [
    best,
    ...others.filter(
      order =>
        countFits(order) === countFits(best) ||
        readings.some(reading => fits(reading[order]) && !fits(reading[best])),
    ),
  ];
}

function findQuestion(
  readingsByText: ReadonlyMap<string, DateReadings>,
  orders: readonly DateOrder[],
): DateQuestion | undefined {
  let question: DateQuestion | undefined;
  for (const [text, readings] of readingsByText) {
    const options = orders.flatMap(order => {
      const date = readings[order];
      return date ? { order, date } : [];
    });
    const dateCount = new Set(options.map(({ date }) => date)).size;
    if (dateCount > (question?.options.length ?? 1)) {
      question = { text, options };
    }
  }
  return question;
}

/** Decides the order of day, month and year from every date in the file. */
export async function detectDateFormat(
  records: readonly SourceRecord[],
  today: CalendarDate,
  localeTag: string,
): Promise<DateFormat> {
  const readingsByText = new Map<string, DateReadings>();
  await forEachInSlices(records, ({ dateText }) => {
    if (!readingsByText.has(dateText)) {
      readingsByText.set(dateText, readInEachOrder(dateText, today));
    }
  });
  refuseAmbiguousPeriods([...readingsByText.keys()], today);
  // Regions that put the month first do not separate dates with points.
  const hasPoints = /^\d+\.\d+\./.test(records[0]?.dateText ?? '');
  const preferredOrder = hasPoints ? 'dayFirst' : getRegionOrder(localeTag);
  const orders = rankOrders(
    [...readingsByText.values()],
    preferredOrder,
    today,
  );
  return {
    order: orders[0] ?? preferredOrder,
    question: findQuestion(readingsByText, orders),
    readingsByText,
  };
}
