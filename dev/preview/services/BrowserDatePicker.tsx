import type { DatePickerProps } from '../../../src/services/DatePicker';
import { DATE_PICKER_LABEL } from '../../fakes/FakeDatePicker';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
  onClose,
}: DatePickerProps) {
  return (
    <div className="date-picker" style={{ colorScheme }}>
      <input
        type="date"
        aria-label={DATE_PICKER_LABEL}
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => {
          // A half-typed year is out of range.
          if (target.validity.valid) {
            onChange(target.value);
          }
        }}
      />
      <button type="button" onClick={onClose}>
        Done
      </button>
    </div>
  );
}
