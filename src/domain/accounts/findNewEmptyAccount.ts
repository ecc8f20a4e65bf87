import { toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import type { Account } from '../household/entities';
import type { Household } from '../household/household';
import { getAccountHoldings } from './getAccountHoldings';

/** Returns the latest account that was created today and has no holding. */
export function findNewEmptyAccount(
  household: Household,
  today: CalendarDate,
): Account | undefined {
  return household.accounts
    .filter(
      account =>
        toCalendarDate(new Date(account.createdAt)) === today &&
        getAccountHoldings(household, account.id).length === 0,
    )
    .at(-1);
}
