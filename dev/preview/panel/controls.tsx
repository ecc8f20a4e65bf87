interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchControl({
  label,
  value,
  onChange,
}: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectControlProps<Value extends string> extends ControlProps<Value> {
  optionLabels: Record<Value, string>;
}

export function SelectControl<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectControlProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
