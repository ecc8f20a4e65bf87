import { HoldingEditSheet } from '../../components/HoldingEditSheet/HoldingEditSheet';
import { CashFlowFields } from '../../components/HoldingFields/CashFlowFields';
import { createNewCashFlowSchema } from '../../domain/forms/holdingSchemas';
import {
  findAdjustableValuation,
  planCashFlowCreation,
  type CashFlowInput,
} from '../../domain/holdings/planCashFlow';
import { toCashFlowAmount } from '../../domain/holdings/records';
import {
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import type { HoldingSheetProps } from './holdingSheets';
import {
  TradeFields,
  ValueAnswerField,
  ValueSwitchField,
} from './valueEffectFields';

const LATER_VALUE_HINTS = {
  valued: 'A later value exists, so the value stays as it is.',
  units:
    'A later value exists, so the value stays as it is. To record units bought or sold on this date, use Update value.',
};

export function AddCashFlowSheet({ holdingId, onClose }: HoldingSheetProps) {
  const schemaContext = useSchemaContext();
  const snapshot = useHoldingSnapshot(holdingId);
  const { form, validFields, values } = useLiveForm(
    createNewCashFlowSchema(schemaContext),
    { direction: 'in', amount: '', date: schemaContext.today, note: '' },
  );
  const { mode } = snapshot.holding;
  const date = form.watch('date');
  const isPaidIn = validFields.direction === 'in';
  const valuation = findAdjustableValuation(
    snapshot.household,
    holdingId,
    date,
  );
  const asksAboutValue = mode === 'valued' && valuation?.date === date;
  const { unitCount, price = valuation?.price } = validFields;
  const trade = unitCount && price ? { unitCount, price } : undefined;
  const input: CashFlowInput | undefined = values && {
    holdingId,
    date,
    note: values.note,
    amount: toCashFlowAmount(values.amount, isPaidIn),
    changesValue:
      mode === 'valued' &&
      (asksAboutValue ? !values.isInValue : (values.changesValue ?? true)),
    trade,
  };

  function renderValueEffect() {
    if (!valuation) {
      return null;
    }
    if (mode === 'units') {
      return (
        <TradeFields valuation={valuation} isPaidIn={isPaidIn} trade={trade} />
      );
    }
    return asksAboutValue ? (
      <ValueAnswerField valuation={valuation} isPaidIn={isPaidIn} />
    ) : (
      <ValueSwitchField isPaidIn={isPaidIn} />
    );
  }

  return (
    <HoldingEditSheet
      title={isPaidIn ? 'Add contribution' : 'Add withdrawal'}
      form={form}
      snapshot={snapshot}
      plan={
        input &&
        ((household, context) =>
          planCashFlowCreation(household, input, context))
      }
      hasUnansweredQuestion={
        asksAboutValue && validFields.isInValue === undefined
      }
      savedMessage={isPaidIn ? 'Contribution saved' : 'Withdrawal saved'}
      onClose={onClose}>
      <CashFlowFields
        autoFocus
        amountHint={valuation ? undefined : LATER_VALUE_HINTS[mode]}>
        {renderValueEffect()}
      </CashFlowFields>
    </HoldingEditSheet>
  );
}
