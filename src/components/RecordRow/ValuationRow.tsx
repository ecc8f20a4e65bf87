import { getYear } from '../../domain/dates/calendarDate';
import type { HoldingKind } from '../../domain/figures/holdingKind';
import { calculateValueChange } from '../../domain/holdings/records';
import type { Valuation } from '../../domain/household/entities';
import type { HoldingHistory } from '../../domain/household/household';
import { toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';
import { DateTile } from '../DateTile/DateTile';
import { Row } from '../Row/Row';

interface ValuationRowProps {
  valuation: Valuation;
  history: HoldingHistory;
  kind: HoldingKind;
  isClosed: boolean;
  onPress?: () => void;
}

export function ValuationRow({
  valuation,
  history,
  kind,
  isClosed,
  onPress,
}: ValuationRowProps) {
  const {
    areAmountsHidden,
    formatDate,
    formatMoney,
    formatPrice,
    formatSignedMoney,
    formatUnits,
  } = useFormatters();
  const { date, units, price, value } = valuation;
  const change = calculateValueChange(history, valuation);
  const isLoan = kind === 'loan';
  const plainTitle = isLoan ? 'Owed' : 'Value';
  const title =
    units && price
      ? `${formatUnits(units)} ×\u00A0${formatPrice(price)}`
      : plainTitle;
  const amount = formatMoney(toCents(value));
  const isLatest = valuation === history.valuations.at(-1);
  const changeText =
    change === null ? 'First value' : formatSignedMoney(change);
  // The zero that closes a holding is no loss.
  const isClosing = isClosed && isLatest;
  const detail = isClosing ? 'Closed' : changeText;
  // Owing less is an improvement.
  const improvement = change && (isLoan ? -change : change);

  return (
    <Row
      leading={<DateTile date={date} isHighlighted={isLatest} />}
      title={title}
      subtitle={String(getYear(date))}
      amount={amount}
      detail={detail}
      detailColor={getSignColor(
        isClosing || areAmountsHidden ? 0 : (improvement ?? 0),
      )}
      accessibilityLabel={[formatDate(date), title, amount, detail].join(', ')}
      onPress={onPress}
    />
  );
}
