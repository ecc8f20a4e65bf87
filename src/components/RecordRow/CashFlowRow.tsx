import { getYear } from '../../domain/dates/calendarDate';
import { findCashFlowUnitChange } from '../../domain/holdings/recordedTrade';
import type { CashFlow } from '../../domain/household/entities';
import type { HoldingHistory } from '../../domain/household/household';
import { toCents } from '../../domain/numbers/money';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { DateTile } from '../DateTile/DateTile';
import { describeUnitCount } from '../HoldingFields/editTexts';
import { Row } from '../Row/Row';

interface CashFlowRowProps {
  cashFlow: CashFlow;
  history: HoldingHistory;
  onPress?: () => void;
}

/** Unit counts are derived, not stored in the note, so Hide amounts covers them. */
function describePurpose(
  formatters: Formatters,
  history: HoldingHistory,
  cashFlow: CashFlow,
): string | null {
  if (cashFlow.isInitialContribution) {
    return 'Initial contribution';
  }
  const change = findCashFlowUnitChange(history, cashFlow);
  return (
    change &&
    `${change.isIncrease ? 'Bought' : 'Sold'} ${describeUnitCount(formatters, change.unitCount)}`
  );
}

export function CashFlowRow({ cashFlow, history, onPress }: CashFlowRowProps) {
  const formatters = useFormatters();
  const { date, note } = cashFlow;
  const cents = toCents(cashFlow.amount);
  const title = cents < 0n ? 'Taken out' : 'Paid in';
  const amount = formatters.formatSignedMoney(cents);
  const remarks = [describePurpose(formatters, history, cashFlow), note].filter(
    Boolean,
  );

  return (
    <Row
      leading={<DateTile date={date} />}
      title={title}
      subtitle={[getYear(date), ...remarks].join(' · ')}
      amount={amount}
      accessibilityLabel={[
        formatters.formatDate(date),
        title,
        amount,
        ...remarks,
      ].join(', ')}
      onPress={onPress}
    />
  );
}
