import { useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { RowGroup } from '../Card/RowGroup';
import { Field } from '../Field/Field';
import { FocusedFieldContext } from '../KeyboardAwareScrollView/KeyboardAwareScrollView';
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
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);

  // Scrolls a question that blocks saving into view.
  useEffect(() => {
    if (error !== undefined) {
      setFocusedField(fieldRef.current);
      return () => setFocusedField(null);
    }
  }, [error, setFocusedField]);

  return (
    <Field ref={fieldRef} label={question} error={error}>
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
