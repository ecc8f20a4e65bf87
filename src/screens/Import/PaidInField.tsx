import { Button } from '../../components/Button/Button';
import { NumberField } from '../../components/Field/NumberField';
import type { PaidInQuestion } from '../../csv/import/plan/planEstimates';
import { fromCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from './styles';

interface PaidInFieldProps {
  question: PaidInQuestion;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function PaidInField({
  question: { endDate, defaultTotal, firstValue },
  text,
  error,
  onChangeText,
}: PaidInFieldProps) {
  const styles = useStyles();
  const { formatDate, formatMoney, formatFieldNumber } = useFormatters();
  return (
    <>
      <NumberField
        kind="money"
        label={endDate ? `Paid in by ${formatDate(endDate)}` : 'Paid in so far'}
        isOptional
        value={text}
        error={error}
        hint={`Left empty, it is ${formatMoney(defaultTotal)}. Anything above the first value is spread over the later dates as estimated contributions.`}
        onChangeText={onChangeText}
      />
      {endDate !== undefined && firstValue < defaultTotal && (
        <Button
          label="The rise was all growth"
          variant="subtle"
          shape="pill"
          style={styles.inlineAction}
          onPress={() =>
            onChangeText(formatFieldNumber(fromCents(firstValue), 'money'))
          }
        />
      )}
    </>
  );
}
