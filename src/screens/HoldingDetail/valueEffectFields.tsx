import { Columns } from '../../components/Columns/Columns';
import { Field } from '../../components/Field/Field';
import {
  SuggestedAnswer,
  SuggestedNumberField,
  SuggestedSwitch,
} from '../../components/HoldingFields/suggestedFields';
import type { Valuation } from '../../domain/household/entities';
import { toCents } from '../../domain/numbers/money';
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

export function TradeFields({ valuation, isPaidIn }: ValueEffectProps) {
  return (
    <Field
      label="Trade"
      isLabelHidden
      hint={`Leave the units empty for ${describeUnchangedValue(isPaidIn)}.`}>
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
  const { formatMoney } = useFormatters();
  return (
    <SuggestedAnswer
      name="isInValue"
      question={`Is this already in that day’s value of ${formatMoney(toCents(valuation.value))}?`}
      yesLabel="Yes, keep the value"
      noLabel={
        isPaidIn ? 'No, add it to the value' : 'No, take it off the value'
      }
      suggestion={null}
    />
  );
}
