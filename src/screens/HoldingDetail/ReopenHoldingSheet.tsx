import { AppText } from '../../components/AppText/AppText';
import { HoldingEditSheet } from '../../components/HoldingEditSheet/HoldingEditSheet';
import {
  MeasurementFields,
  toMeasurementValues,
} from '../../components/HoldingFields/MeasurementFields';
import { createMeasurementSchema } from '../../domain/forms/holdingSchemas';
import { getLatestRecordDate } from '../../domain/holdings/planClosure';
import {
  getReopeningDefaults,
  planHoldingReopening,
} from '../../domain/holdings/planReopening';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import type { HoldingSheetProps } from './holdingSheets';

export function ReopenHoldingSheet({ holdingId, onClose }: HoldingSheetProps) {
  const formatters = useFormatters();
  const snapshot = useHoldingSnapshot(holdingId);
  const { priceOrValue, units } = getReopeningDefaults(
    snapshot.household,
    holdingId,
  );
  const hasUnits = units !== null;
  const { form, values } = useLiveForm(
    createMeasurementSchema(useSchemaContext(), hasUnits),
    toMeasurementValues(formatters, priceOrValue, units),
  );
  const input = values && { ...values, holdingId };
  const closingDate = formatters.formatDate(
    getLatestRecordDate(snapshot.history),
  );

  return (
    <HoldingEditSheet
      title="Reopen holding"
      form={form}
      snapshot={snapshot}
      plan={
        input &&
        ((household, context) =>
          planHoldingReopening(household, input, context))
      }
      saveLabel="Reopen"
      savedMessage="Holding reopened"
      onClose={onClose}>
      <AppText color="textSecondary">
        {`This takes back the closing on ${closingDate}. Confirm how it stood on that day.`}
      </AppText>
      <MeasurementFields hasUnits={hasUnits} kind={snapshot.kind} />
    </HoldingEditSheet>
  );
}
