import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/dates/calendarDate';

export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate?: CalendarDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called when the picker has finished, after `onChange` if a date was set. */
  onClose: () => void;
}

/** Mounted under a date field while open: inline on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
