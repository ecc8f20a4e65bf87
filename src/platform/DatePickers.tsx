import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toCalendarDate, toLocalNoon } from '../domain/dates/calendarDate';
import type { DatePickerProps } from '../services/DatePicker';

function toNativeDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

/**
 * Stays open until its field closes it, because turning the month or year
 * wheel also reports a date.
 */
export function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...toNativeDates(props)}
      mode="date"
      display="inline"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

/** Opens the system dialog once. Its colors come from the Android theme. */
export function AndroidDatePicker(props: DatePickerProps) {
  const handleClose = useEffectEvent(() => props.onClose());
  const handleChange = useEffectEvent((date: Date) => {
    props.onChange(toCalendarDate(date));
    props.onClose();
  });
  const getNativeDates = useEffectEvent(() => toNativeDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
