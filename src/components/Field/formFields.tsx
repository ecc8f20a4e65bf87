import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useTextBinding<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & TextFieldProps) {
  return <TextField {...useTextBinding({ control, name })} {...fieldProps} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> &
  Omit<NumberFieldProps, 'value' | 'onChangeText'>) {
  return <NumberField {...useTextBinding({ control, name })} {...fieldProps} />;
}

/** An optional date field can be cleared, which sets null. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
