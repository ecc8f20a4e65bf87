import {
  SuggestedNumberField,
  SuggestedSwitch,
} from '../../components/HoldingFields/suggestedFields';
import type { EarlierHistoryFacts } from '../../domain/holdings/earlierHistory';
import { fromCents, type Cents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';

interface EarlierHistoryFieldsProps {
  facts: EarlierHistoryFacts;
  /** Undefined while a field is invalid. */
  newValue: Cents | undefined;
  isAllGrowth: boolean;
}

/** Asks what was paid in between a new first value and the old one. */
export function EarlierHistoryFields({
  facts: { endDate, totalPaidIn },
  newValue,
  isAllGrowth,
}: EarlierHistoryFieldsProps) {
  const { formatDate } = useFormatters();
  const hasRisen = (newValue ?? 0n) < totalPaidIn;
  return (
    <>
      {!isAllGrowth && (
        <SuggestedNumberField
          name="totalPaidIn"
          kind="money"
          label={`Total paid in by ${formatDate(endDate)}`}
          hint="Keep this total and today’s gain stays the same. The part above the earlier value is recorded as estimated contributions."
          suggestion={fromCents(totalPaidIn)}
        />
      )}
      {hasRisen && (
        <SuggestedSwitch
          name="isAllGrowth"
          title="The rise was all growth"
          subtitle="Nothing was paid in between the two dates."
          suggestion={false}
        />
      )}
    </>
  );
}
