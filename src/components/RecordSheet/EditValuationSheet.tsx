import { createValuationEditSchema } from '../../domain/forms/holdingSchemas';
import {
  getValuationEditFacts,
  planValuationEdit,
  type ValuationEditInput,
} from '../../domain/holdings/planValuationEdit';
import {
  isAnswerMissing,
  toTradeAmount,
} from '../../domain/holdings/unitChange';
import type { Valuation } from '../../domain/household/entities';
import { toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import { Button } from '../Button/Button';
import { FormDateField } from '../Field/formFields';
import { HoldingEditSheet } from '../HoldingEditSheet/HoldingEditSheet';
import {
  MeasurementFields,
  toMeasurementValues,
} from '../HoldingFields/MeasurementFields';
import { SuggestedSwitch } from '../HoldingFields/suggestedFields';
import {
  LaterUnitsField,
  TradeAmountField,
} from '../HoldingFields/unitChangeFields';

interface EditValuationSheetProps {
  valuation: Valuation;
  onDelete: () => void;
  onClose: () => void;
}

export function EditValuationSheet({
  valuation,
  onDelete,
  onClose,
}: EditValuationSheetProps) {
  const formatters = useFormatters();
  const snapshot = useHoldingSnapshot(valuation.holdingId);
  const hasUnits = valuation.units !== null;
  const storedPriceOrValue = valuation.price ?? valuation.value;
  const { form, validFields, values } = useLiveForm(
    createValuationEditSchema(useSchemaContext(), hasUnits),
    {
      date: valuation.date,
      ...toMeasurementValues(formatters, storedPriceOrValue, valuation.units),
    },
  );
  const { trade, tradeAmount, laterUnitsQuestion, correctableContribution } =
    getValuationEditFacts(snapshot.household, {
      valuation,
      date: validFields.date ?? valuation.date,
      priceOrValue: validFields.priceOrValue ?? storedPriceOrValue,
      units: validFields.units,
    });
  const input: ValuationEditInput | undefined = values && {
    ...values,
    valuation,
    cashFlowAmount: toTradeAmount(trade, values.tradeAmount),
  };

  return (
    <HoldingEditSheet
      title="Edit value"
      form={form}
      snapshot={snapshot}
      plan={
        input &&
        ((household, context) => planValuationEdit(household, input, context))
      }
      hasUnansweredQuestion={isAnswerMissing(
        laterUnitsQuestion,
        validFields.updatesLaterUnits,
      )}
      savedMessage="Value saved"
      onClose={onClose}>
      <FormDateField control={form.control} name="date" label="Date" />
      <MeasurementFields hasUnits={hasUnits} kind={snapshot.kind} />
      {trade && <TradeAmountField trade={trade} suggestion={tradeAmount} />}
      {correctableContribution && snapshot.kind === 'investment' && (
        <SuggestedSwitch
          name="correctsInitialContribution"
          title="Correct the initial contribution too"
          subtitle={`It was ${formatters.formatMoney(toCents(correctableContribution.amount))}, the same as this value.`}
          suggestion
        />
      )}
      {laterUnitsQuestion && <LaterUnitsField question={laterUnitsQuestion} />}
      <Button
        label="Delete this value"
        variant="destructiveText"
        onPress={onDelete}
      />
    </HoldingEditSheet>
  );
}
