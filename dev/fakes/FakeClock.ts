import {
  toLocalNoon,
  type CalendarDate,
} from '../../src/domain/dates/calendarDate';
import type { Clock } from '../../src/services/Services';

/** Runs at the speed of `Date.now()`, from an adjustable starting point. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }

  /** Moves to local noon of `date`. */
  setToday(date: CalendarDate): void {
    this.setNow(toLocalNoon(date));
  }

  /** Moves the clock without running any timer. */
  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
