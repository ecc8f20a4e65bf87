import { DateField } from '../../components/Field/DateField';
import { HoldingEditSheet } from '../../components/HoldingEditSheet/HoldingEditSheet';
import { describeReplacement } from '../../components/HoldingFields/editTexts';
import {
  MeasurementFields,
  toMeasurementValues,
} from '../../components/HoldingFields/MeasurementFields';
import {
  LaterUnitsField,
  TradeAmountField,
} from '../../components/HoldingFields/unitChangeFields';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { createValueUpdateSchema } from '../../domain/forms/holdingSchemas';
import {
  getValueUpdateFacts,
  hasDerivedCashFlow,
  planValueUpdate,
  type ValueUpdateInput,
} from '../../domain/holdings/planValueUpdate';
import { createMeasurement } from '../../domain/holdings/records';
import {
  calculateTradeAmount,
  isAnswerMissing,
  toTradeAmount,
} from '../../domain/holdings/unitChange';
import { toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import { EarlierHistoryFields } from './EarlierHistoryFields';
import type { HoldingSheetProps } from './holdingSheets';
import { LargeChangeNotice } from './LargeChangeNotice';

export function UpdateValueSheet({ holdingId, onClose }: HoldingSheetProps) {
  const formatters = useFormatters();
  const schemaContext = useSchemaContext();
  const snapshot = useHoldingSnapshot(holdingId);
  const hasUnits = snapshot.holding.mode === 'units';

  function getPrefilledValues(date: CalendarDate) {
    const { currentValuation, heldUnits } = getValueUpdateFacts(
      snapshot.household,
      { holdingId, date },
    );
    const priceOrValue = hasUnits
      ? currentValuation?.price
      : currentValuation?.value;
    return toMeasurementValues(formatters, priceOrValue, heldUnits);
  }

  const { form, validFields, values } = useLiveForm(
    createValueUpdateSchema(schemaContext, hasUnits),
    { date: schemaContext.today, ...getPrefilledValues(schemaContext.today) },
  );
  const { priceOrValue, units } = validFields;
  const date = form.watch('date');
  const {
    currentValuation,
    replacedValuation,
    trade,
    laterUnitsQuestion,
    earlierHistory,
  } = getValueUpdateFacts(snapshot.household, { holdingId, date, units });
  const newValue =
    priceOrValue && units !== undefined
      ? toCents(createMeasurement(priceOrValue, units).value)
      : undefined;
  const input: ValueUpdateInput | undefined = values && {
    ...values,
    holdingId,
    cashFlowAmount: toTradeAmount(trade, values.tradeAmount),
    totalPaidIn: values.isAllGrowth ? 'allGrowth' : values.totalPaidIn,
  };

  function getDateHint() {
    if (!replacedValuation) {
      return undefined;
    }
    const hint = describeReplacement(formatters, replacedValuation);
    return snapshot.kind === 'investment' &&
      hasDerivedCashFlow(snapshot.history, replacedValuation)
      ? `${hint} To fix a typo in it, use Value history.`
      : hint;
  }

  function handleDateChange(newDate: CalendarDate) {
    const prefilledValues = getPrefilledValues(newDate);
    for (const name of ['priceOrValue', 'units'] as const) {
      if (!form.getFieldState(name).isDirty) {
        form.resetField(name, { defaultValue: prefilledValues[name] });
      }
    }
    form.setValue('date', newDate, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <HoldingEditSheet
      title="Update value"
      form={form}
      snapshot={snapshot}
      plan={
        input &&
        ((household, context) => planValueUpdate(household, input, context))
      }
      hasUnansweredQuestion={isAnswerMissing(
        laterUnitsQuestion,
        validFields.updatesLaterUnits,
      )}
      savedMessage="Value saved"
      onClose={onClose}>
      <DateField
        label="Date"
        value={date}
        onChange={handleDateChange}
        error={form.formState.errors.date?.message}
        hint={getDateHint()}
      />
      <MeasurementFields
        hasUnits={hasUnits}
        kind={snapshot.kind}
        // Focus would reveal the prefilled amount.
        autoFocus={!formatters.areAmountsHidden}
      />
      {trade && (
        <TradeAmountField
          trade={trade}
          suggestion={
            priceOrValue ? calculateTradeAmount(trade, priceOrValue) : undefined
          }
        />
      )}
      {laterUnitsQuestion && <LaterUnitsField question={laterUnitsQuestion} />}
      {earlierHistory && snapshot.kind === 'investment' && (
        <EarlierHistoryFields
          facts={earlierHistory}
          newValue={newValue}
          isAllGrowth={validFields.isAllGrowth ?? false}
        />
      )}
      <LargeChangeNotice previous={currentValuation} newValue={newValue} />
    </HoldingEditSheet>
  );
}
