import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { selectToday } from '../selectors';
import type { AppThunk } from '../types';
import { todayChanged } from './sessionSlice';

export function refreshToday(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const today = toCalendarDate(services.clock.getNow());
    if (today !== selectToday(getState())) {
      dispatch(todayChanged(today));
    }
  };
}

/** Re-reads today at midnight and on return to the foreground, until stopped. */
export function watchToday(): AppThunk<() => void> {
  return (dispatch, _, { services: { clock, lifecycle } }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndSchedule() {
      dispatch(refreshToday());
      const now = clock.getNow();
      const nextMidnight = startOfDay(addDays(now, 1));
      clearTimeout(timer);
      timer = setTimeout(
        refreshAndSchedule,
        nextMidnight.getTime() - now.getTime(),
      );
    }

    refreshAndSchedule();
    const unsubscribe = lifecycle.subscribe(activity => {
      if (activity === 'active') {
        refreshAndSchedule();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}
