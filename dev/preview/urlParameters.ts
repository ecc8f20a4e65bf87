import {
  isCalendarDate,
  type CalendarDate,
} from '../../src/domain/dates/calendarDate';
import { MIN_DATE } from '../../src/domain/limits';
import { SAMPLE_NAMES, type SampleName } from '../samples/generateSample';

function getParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Changes the URL of the app's window and of the page around its frame. */
export function setUrlParameter(name: string, value: string | null): void {
  for (const { history, location } of [window, window.parent]) {
    const url = new URL(location.href);
    if (value === null) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, value);
    }
    history.replaceState(null, '', url);
  }
}

export function readTodayParameter(): CalendarDate | null {
  const today = getParameter('today');
  if (today !== null && !(isCalendarDate(today) && today >= MIN_DATE)) {
    throw new Error(
      `today: expected YYYY-MM-DD from ${MIN_DATE} on, received "${today}"`,
    );
  }
  return today;
}

export function readSampleParameter(): SampleName | undefined {
  const text = getParameter('sample');
  const sample = SAMPLE_NAMES.find(name => name === text);
  if (text !== null && !sample) {
    throw new Error(
      `sample: expected one of ${SAMPLE_NAMES.join(', ')}, received "${text}"`,
    );
  }
  return sample;
}

/** `?insets=47,34` gives the heights of the status bar and the home bar. */
export function readInsetsParameter() {
  const [top = 0, bottom = 0] =
    getParameter('insets')?.split(',').map(Number) ?? [];
  return { top, bottom, left: 0, right: 0 };
}
