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
          hint="This becomes the first value. Anything paid in beyond it is listed as estimated contributions. Leave the total as it is to keep today’s gain."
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
