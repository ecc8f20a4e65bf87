import type {
  LaterUnitsQuestion,
  UnitChange,
} from '../../domain/holdings/unitChange';
import {
  fromCents,
  getAbsoluteCents,
  type Cents,
  type DecimalString,
} from '../../domain/numbers/money';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { SuggestedAnswer, SuggestedNumberField } from './suggestedFields';

/** `10 units`, `1 unit`, or `10 new units` with `adjective`. */
export function describeUnitCount(
  { formatUnits }: Formatters,
  unitCount: DecimalString,
  adjective?: string,
): string {
  const countText = formatUnits(unitCount);
  return [countText, adjective, countText === '1' ? 'unit' : 'units']
    .filter(Boolean)
    .join(' ');
}

interface TradeAmountFieldProps {
  trade: UnitChange;
  /** Undefined while the price is invalid. */
  suggestion: Cents | undefined;
}

export function TradeAmountField({
  trade: { unitCount, isIncrease },
  suggestion,
}: TradeAmountFieldProps) {
  const formatters = useFormatters();
  return (
    <SuggestedNumberField
      name="tradeAmount"
      kind="money"
      label={
        isIncrease
          ? `Paid for the ${describeUnitCount(formatters, unitCount, 'new')}`
          : `Received for the ${describeUnitCount(formatters, unitCount)} sold`
      }
      hint={
        isIncrease
          ? 'Recorded as money paid in, so it is not counted as gain.'
          : 'Recorded as money taken out, so it is not counted as a loss.'
      }
      suggestion={
        suggestion === undefined
          ? undefined
          : fromCents(getAbsoluteCents(suggestion))
      }
    />
  );
}

interface LaterUnitsFieldProps {
  question: LaterUnitsQuestion;
}

export function LaterUnitsField({
  question: { change, valuations, nextValuation, suggestedAnswer },
}: LaterUnitsFieldProps) {
  const formatters = useFormatters();
  const difference = describeUnitCount(formatters, change.unitCount);
  const nextUnits = describeUnitCount(formatters, nextValuation.units ?? '0');
  const [target, pronoun] =
    valuations.length === 1
      ? ['the later value', 'it']
      : [`the ${valuations.length} later values`, 'them'];
  const action = change.isIncrease
    ? `Add ${difference} to ${target} too?`
    : `Remove ${difference} from ${target} too?`;
  return (
    <SuggestedAnswer
      name="updatesLaterUnits"
      question={`${formatters.formatDate(nextValuation.date)} has ${nextUnits}. ${action}`}
      yesLabel={`Yes, change ${pronoun} too`}
      noLabel={`No, leave ${pronoun} unchanged`}
      suggestion={suggestedAnswer}
    />
  );
}
