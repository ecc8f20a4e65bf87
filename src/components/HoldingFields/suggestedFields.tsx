import { useController } from 'react-hook-form';
import type { DecimalString } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { NumberField, type NumberFieldProps } from '../Field/NumberField';
import { SwitchRow } from '../Row/SwitchRow';
import { AnswerField, type QuestionTexts } from './AnswerField';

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

interface SuggestedAnswerProps extends QuestionTexts {
  name: string;
  /** Null preselects nothing. */
  suggestion: boolean | null;
}

export function SuggestedAnswer({
  name,
  suggestion,
  ...texts
}: SuggestedAnswerProps) {
  const { override, field, formState } = useOverride<boolean>(name);
  const answer = override ?? suggestion;
  const isMissing = formState.isSubmitted && answer === null;
  return (
    <AnswerField
      value={answer}
      onChange={field.onChange}
      error={isMissing ? 'Choose an answer.' : undefined}
      {...texts}
    />
  );
}
