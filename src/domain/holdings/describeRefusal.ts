import type { CalendarDate } from '../dates/calendarDate';
import { MAX_INTEGER_DIGITS } from '../limits';
import type { Refusal } from './refusal';

/** Returns the message for users. It holds no amount, so it is never masked. */
export function describeRefusal(
  { reason, date }: Refusal,
  formatDate: (date: CalendarDate) => string,
): string {
  const dateText = date ? formatDate(date) : '';
  switch (reason) {
    case 'closedHolding':
      return 'This holding is closed. Reopen it to change it.';
    case 'futureDate':
      return 'Choose today or an earlier date.';
    case 'duplicateDate':
      return `${dateText} already has a value. Choose another date.`;
    case 'reorderedValuation':
      return `This value can’t move past the one of ${dateText}. Delete it and add it again on the right date.`;
    case 'beforeLatestRecord':
      return `Choose ${dateText} or later: that is the date of the latest record.`;
    case 'futureRecord':
      return `Its latest record is dated ${dateText}, after today. Change that date first, or close it then.`;
    case 'negativeUnits':
      return `That would sell more units than were held on ${dateText}.`;
    case 'negativeValue':
      return 'That is more than the holding is worth. Update its value first.';
    case 'valueTooLarge':
      return `That gives an amount that is too large. The limit is ${MAX_INTEGER_DIGITS} digits.`;
    case 'lastValuation':
      return 'A holding needs at least one value. To remove this one, delete the holding.';
    case 'incompatibleAccount':
      return 'A loan belongs in a loan account, and nothing else does.';
  }
}
