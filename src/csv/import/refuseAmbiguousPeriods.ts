import { getYear, type CalendarDate } from '../../domain/dates/calendarDate';
import { ImportFileError } from './importProblems';

const MONTH_AND_NUMBER = /^[a-zà-ÿ]+\.? (\d\d)$/i;
const YEAR_AND_NUMBER = /^(\d{4})[/–-](\d\d)$/;
const MAX_DAY_OF_MONTH = 31;

/** `Jan 15` is taken as a month only in a file that reaches the recent years. */
function couldBeDaysWithoutYear(
  texts: readonly string[],
  today: CalendarDate,
): boolean {
  const numbers = texts.map(text => Number(MONTH_AND_NUMBER.exec(text)?.[1]));
  const currentYear = getYear(today) % 100;
  return numbers.every(
    number =>
      number <= MAX_DAY_OF_MONTH &&
      number !== currentYear &&
      number !== currentYear - 1,
  );
}

/** In a list such as `2010/11`, `2011/12`, the second number is no month. */
function areTaxYears(texts: readonly string[]): boolean {
  return (
    texts.length >= 2 &&
    texts.every(text => {
      const [, year, number] = YEAR_AND_NUMBER.exec(text) ?? [];
      return (Number(year) + 1) % 100 === Number(number);
    })
  );
}

/** Throws when a file's distinct date cells only look like months. */
export function refuseAmbiguousPeriods(
  dateTexts: readonly string[],
  today: CalendarDate,
): void {
  const texts = dateTexts.filter(text => /\d/.test(text));
  if (texts.length > 0 && couldBeDaysWithoutYear(texts, today)) {
    throw new ImportFileError('missingYear');
  }
  if (areTaxYears(texts)) {
    throw new ImportFileError('taxYears');
  }
}
