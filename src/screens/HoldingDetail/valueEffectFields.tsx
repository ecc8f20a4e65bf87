import { Columns } from '../../components/Columns/Columns';
import { Field } from '../../components/Field/Field';
import {
  SuggestedAnswer,
  SuggestedNumberField,
  SuggestedSwitch,
} from '../../components/HoldingFields/suggestedFields';
import type { CashFlowInput } from '../../domain/holdings/planCashFlow';
import type { Valuation } from '../../domain/household/entities';
import { multiplyUnitsByPrice, toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';

// The three ways to ask what a new cash flow does to the value.

interface ValueEffectProps {
  /** The latest valuation. */
  valuation: Valuation;
  isPaidIn: boolean;
}

function describeUnchangedValue(isPaidIn: boolean): string {
  return isPaidIn ? 'a fee' : 'a paid-out dividend or interest';
}

interface TradeFieldsProps extends ValueEffectProps {
  /** Undefined until both fields are valid. */
  trade: CashFlowInput['trade'];
}

export function TradeFields({ valuation, isPaidIn, trade }: TradeFieldsProps) {
  const { formatMoney } = useFormatters();
  const hint = trade
    ? `Units × price is ${formatMoney(multiplyUnitsByPrice(trade.unitCount, trade.price))}. All the units you hold take this price.`
    : `Leave the units empty for ${describeUnchangedValue(isPaidIn)}.`;
  return (
    <Field label="Trade" isLabelHidden hint={hint}>
      <Columns>
        <SuggestedNumberField
          name="unitCount"
          kind="units"
          label={isPaidIn ? 'Units bought' : 'Units sold'}
        />
        <SuggestedNumberField
          name="price"
          kind="price"
          label="Price"
          suggestion={valuation.price ?? undefined}
        />
      </Columns>
    </Field>
  );
}

export function ValueSwitchField({
  isPaidIn,
}: Pick<ValueEffectProps, 'isPaidIn'>) {
  return (
    <SuggestedSwitch
      name="changesValue"
      title="Change the value too"
      subtitle={`Turn this off for ${describeUnchangedValue(isPaidIn)}.`}
      suggestion
    />
  );
}

export function ValueAnswerField({ valuation, isPaidIn }: ValueEffectProps) {
  const { formatDate, formatMoney } = useFormatters();
  return (
    <SuggestedAnswer
      name="isInValue"
      question={`The value on ${formatDate(valuation.date)} is ${formatMoney(toCents(valuation.value))}. Is this amount already in it?`}
      yesLabel="Yes, keep the value"
      noLabel={
        isPaidIn ? 'No, add it to the value' : 'No, take it off the value'
      }
      suggestion={null}
    />
  );
}
