import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { MIN_DATE } from '../../domain/limits';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { useTheme } from '../../styles/useTheme';
import type { FieldLabelProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldLabelProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
  minimumDate?: CalendarDate;
  allowsFuture?: boolean;
}

/** Give it the full width of the form: the iOS picker opens inline under it. */
export function DateField({
  value,
  onChange,
  minimumDate = MIN_DATE,
  allowsFuture = false,
  ...pickerFieldProps
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const { colors, scheme } = useTheme();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <PickerField
      text={value && `${value === today ? 'Today, ' : ''}${formatDate(value)}`}
      placeholder="Choose a date"
      icon="calendar"
      isOpen={isOpen}
      onPress={handlePress}
      {...pickerFieldProps}>
      {isOpen && (
        <DatePicker
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={allowsFuture ? undefined : today}
          colorScheme={scheme}
          accentColor={colors.positive}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
