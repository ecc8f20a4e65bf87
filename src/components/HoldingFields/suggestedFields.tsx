import { useController } from 'react-hook-form';
import type { DecimalString } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { RowGroup } from '../Card/RowGroup';
import { Field } from '../Field/Field';
import { NumberField, type NumberFieldProps } from '../Field/NumberField';
import { OptionRow } from '../Row/OptionRow';
import { SwitchRow } from '../Row/SwitchRow';

// These fields appear only when their case does. Each shows its suggestion
// until the user overrides it, and leaves the form when it unmounts.

function useOverride<Value>(name: string) {
  const { field, fieldState, formState } = useController({
    name,
    shouldUnregister: true,
  });
  const override: Value | undefined = field.value;
  return { override, field, fieldState, formState };
}

interface SuggestedNumberFieldProps extends Omit<
  NumberFieldProps,
  'value' | 'onChangeText'
> {
  name: string;
  suggestion?: DecimalString;
}

export function SuggestedNumberField({
  name,
  suggestion,
  ...fieldProps
}: SuggestedNumberFieldProps) {
  const { formatFieldNumber } = useFormatters();
  const { override, field, fieldState } = useOverride<string>(name);
  const suggestedText = suggestion
    ? formatFieldNumber(suggestion, fieldProps.kind)
    : '';
  return (
    <NumberField
      ref={field.ref}
      value={override ?? suggestedText}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

interface SuggestedSwitchProps {
  name: string;
  title: string;
  subtitle: string;
  suggestion: boolean;
}

export function SuggestedSwitch({
  name,
  suggestion,
  ...texts
}: SuggestedSwitchProps) {
  const { override, field } = useOverride<boolean>(name);
  return (
    <SwitchRow
      isOn={override ?? suggestion}
      onChange={field.onChange}
      {...texts}
    />
  );
}

interface SuggestedAnswerProps {
  name: string;
  question: string;
  yesLabel: string;
  noLabel: string;
  /** Null preselects nothing. */
  suggestion: boolean | null;
}

export function SuggestedAnswer({
  name,
  question,
  yesLabel,
  noLabel,
  suggestion,
}: SuggestedAnswerProps) {
  const { override, field, formState } = useOverride<boolean>(name);
  const answer = override ?? suggestion;
  const isMissing = formState.isSubmitted && answer === null;
  return (
    <Field label={question} error={isMissing ? 'Choose an answer.' : undefined}>
      <RowGroup variant="plain">
        <OptionRow
          title={yesLabel}
          isSelected={answer === true}
          onPress={() => field.onChange(true)}
        />
        <OptionRow
          title={noLabel}
          isSelected={answer === false}
          onPress={() => field.onChange(false)}
        />
      </RowGroup>
    </Field>
  );
}
