import { createValuationEditSchema } from '../../domain/forms/holdingSchemas';
import { planValuationEdit } from '../../domain/holdings/planValuationEdit';
import {
  isAnswerMissing,
  toTradeAmount,
} from '../../domain/holdings/unitChange';
import {
  getValuationEditFacts,
  type ValuationEditInput,
} from '../../domain/holdings/valuationEditFacts';
import type { Valuation } from '../../domain/household/entities';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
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
  const { trade, tradeAmount, laterUnitsQuestion, contributionCorrection } =
    getValuationEditFacts(snapshot.household, {
      valuation,
      date: validFields.date ?? valuation.date,
      priceOrValue: validFields.priceOrValue ?? storedPriceOrValue,
      units: validFields.units,
    });
  const movesCashFlows =
    snapshot.kind === 'investment' &&
    validFields.date !== valuation.date &&
    snapshot.history.cashFlows.some(({ date }) => date === valuation.date);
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
      deleteAction={{ label: 'Delete this value', onPress: onDelete }}
      onClose={onClose}>
      <FormDateField
        control={form.control}
        name="date"
        label="Date"
        hint={
          movesCashFlows
            ? 'That day’s contributions and withdrawals move with it.'
            : undefined
        }
      />
      <MeasurementFields hasUnits={hasUnits} kind={snapshot.kind} />
      {trade && <TradeAmountField trade={trade} suggestion={tradeAmount} />}
      {contributionCorrection && snapshot.kind === 'investment' && (
        <SuggestedSwitch
          name="correctsInitialContribution"
          title="Correct the initial contribution too"
          subtitle={`From ${formatters.formatMoney(contributionCorrection.oldAmount)} to ${formatters.formatMoney(contributionCorrection.newAmount)}, so that the correction is not gain or loss.`}
          suggestion
        />
      )}
      {laterUnitsQuestion && <LaterUnitsField question={laterUnitsQuestion} />}
    </HoldingEditSheet>
  );
}
