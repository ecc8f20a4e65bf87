import type {
  LaterUnitsQuestion,
  UnitChange,
} from '../../domain/holdings/unitChange';
import {
  fromCents,
  getAbsoluteCents,
  type Cents,
} from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { describeLaterUnitsQuestion, describeTradeField } from './editTexts';
import { SuggestedAnswer, SuggestedNumberField } from './suggestedFields';

interface TradeAmountFieldProps {
  trade: UnitChange;
  /** Undefined while the price is invalid. */
  suggestion: Cents | undefined;
}

export function TradeAmountField({ trade, suggestion }: TradeAmountFieldProps) {
  return (
    <SuggestedNumberField
      name="tradeAmount"
      kind="money"
      suggestion={
        suggestion === undefined
          ? undefined
          : fromCents(getAbsoluteCents(suggestion))
      }
      {...describeTradeField(useFormatters(), trade)}
    />
  );
}

interface LaterUnitsFieldProps {
  question: LaterUnitsQuestion;
}

export function LaterUnitsField({ question }: LaterUnitsFieldProps) {
  return (
    <SuggestedAnswer
      name="updatesLaterUnits"
      suggestion={question.suggestedAnswer}
      {...describeLaterUnitsQuestion(useFormatters(), question)}
    />
  );
}
