import { RowGroup } from '../Card/RowGroup';
import { Field } from '../Field/Field';
import { OptionRow } from '../Row/OptionRow';

export interface QuestionTexts {
  question: string;
  yesLabel: string;
  noLabel: string;
}

interface AnswerFieldProps extends QuestionTexts {
  /** Null selects nothing. */
  value: boolean | null;
  onChange: (answer: boolean) => void;
  error?: string;
}

export function AnswerField({
  question,
  yesLabel,
  noLabel,
  value,
  onChange,
  error,
}: AnswerFieldProps) {
  return (
    <Field label={question} error={error}>
      <RowGroup variant="plain">
        <OptionRow
          title={yesLabel}
          isSelected={value === true}
          onPress={() => onChange(true)}
        />
        <OptionRow
          title={noLabel}
          isSelected={value === false}
          onPress={() => onChange(false)}
        />
      </RowGroup>
    </Field>
  );
}
