import { AppText } from '../../components/AppText/AppText';
import { FormDateField } from '../../components/Field/formFields';
import { HoldingEditSheet } from '../../components/HoldingEditSheet/HoldingEditSheet';
import { SuggestedNumberField } from '../../components/HoldingFields/suggestedFields';
import type { HoldingKind } from '../../domain/figures/holdingKind';
import { createClosureSchema } from '../../domain/forms/holdingSchemas';
import {
  getLatestRecordDate,
  planHoldingClosure,
} from '../../domain/holdings/planClosure';
import {
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import type { HoldingSheetProps } from './holdingSheets';

const EXPLANATIONS: Record<HoldingKind, string> = {
  investment:
    'For a holding that you sold or that matured. Its gain and history stay, and you can reopen it.',
  cash: 'Its balance becomes zero. Its history stays, and you can reopen it.',
  loan: 'For a loan that is repaid. Its history stays, and you can reopen it.',
};

export function CloseHoldingSheet({ holdingId, onClose }: HoldingSheetProps) {
  const schemaContext = useSchemaContext();
  const { today } = schemaContext;
  const snapshot = useHoldingSnapshot(holdingId);
  const { form, values } = useLiveForm(createClosureSchema(schemaContext), {
    date: today,
  });
  const input = values && { ...values, holdingId };
  const latestRecordDate = getLatestRecordDate(snapshot.history);

  return (
    <HoldingEditSheet
      title="Close holding"
      form={form}
      snapshot={snapshot}
      plan={
        input &&
        ((household, context) => planHoldingClosure(household, input, context))
      }
      saveLabel="Close holding"
      savedMessage="Holding closed"
      onClose={onClose}>
      <AppText color="textSecondary">{EXPLANATIONS[snapshot.kind]}</AppText>
      <FormDateField
        control={form.control}
        name="date"
        label="Date"
        // A restored record can be dated after today, the picker's maximum.
        minimumDate={latestRecordDate < today ? latestRecordDate : today}
      />
      {snapshot.kind === 'investment' && (
        <SuggestedNumberField
          name="proceeds"
          kind="money"
          label="Proceeds"
          hint="What you received. Remember to update the account it went to."
          suggestion={snapshot.history.valuations.at(-1)?.value}
        />
      )}
    </HoldingEditSheet>
  );
}
