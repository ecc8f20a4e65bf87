import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/DatePicker';

export const DATE_PICKER_LABEL = 'Date picker';

/** Reports any `YYYY-MM-DD` text, so that tests can reach the form's checks. */
export function FakeDatePicker({ value, onChange, onClose }: DatePickerProps) {
  function handleChangeText(date: string) {
    onChange(date);
    onClose();
  }

  return (
    <TextInput
      accessibilityLabel={DATE_PICKER_LABEL}
      value={value}
      onChangeText={handleChangeText}
    />
  );
}
