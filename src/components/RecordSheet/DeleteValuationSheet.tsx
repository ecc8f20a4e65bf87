import { valuationDeletionSchema } from '../../domain/forms/holdingSchemas';
import { describeRefusal } from '../../domain/holdings/describeRefusal';
import {
  getValuationDeletionFacts,
  isLastValuation,
  planValuationDeletion,
} from '../../domain/holdings/planValuationDeletion';
import { isAnswerMissing } from '../../domain/holdings/unitChange';
import type { Valuation } from '../../domain/household/entities';
import { toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useHoldingSnapshot } from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { HoldingEditSheet } from '../HoldingEditSheet/HoldingEditSheet';
import { SuggestedSwitch } from '../HoldingFields/suggestedFields';
import { LaterUnitsField } from '../HoldingFields/unitChangeFields';
import { Sheet } from '../Sheet/Sheet';

interface DeleteValuationSheetProps {
  valuation: Valuation;
  onClose: () => void;
}

export function DeleteValuationSheet({
  valuation,
  onClose,
}: DeleteValuationSheetProps) {
  const { formatDate, formatMoney, formatSignedMoney } = useFormatters();
  const snapshot = useHoldingSnapshot(valuation.holdingId);
  const { form, validFields: answers } = useLiveForm(
    valuationDeletionSchema,
    {},
  );
  const { cashFlows, suggestsDeletingCashFlows, laterUnitsQuestion } =
    getValuationDeletionFacts(snapshot.household, valuation);

  if (isLastValuation(snapshot.history, valuation)) {
    return (
      <Sheet
        title="This value can’t be deleted"
        onClose={onClose}
        hasCloseButton={false}
        footer={<Button label="OK" onPress={onClose} />}>
        <AppText color="textSecondary">
          {describeRefusal({ reason: 'lastValuation' }, formatDate)}
        </AppText>
      </Sheet>
    );
  }

  return (
    <HoldingEditSheet
      title="Delete this value?"
      form={form}
      snapshot={snapshot}
      plan={household =>
        planValuationDeletion(household, { valuation, ...answers })
      }
      hasUnansweredQuestion={isAnswerMissing(
        laterUnitsQuestion,
        answers.updatesLaterUnits,
      )}
      saveLabel="Delete"
      savedMessage="Value deleted"
      isDestructive
      onClose={onClose}>
      <AppText color="textSecondary">
        {`${formatMoney(toCents(valuation.value))} on ${formatDate(valuation.date)} is removed from the history.`}
      </AppText>
      {cashFlows.length > 0 && snapshot.kind === 'investment' && (
        <SuggestedSwitch
          name="deletesCashFlows"
          title="Delete that day’s money in or out too"
          subtitle={cashFlows
            .map(({ amount }) => formatSignedMoney(toCents(amount)))
            .join(' · ')}
          suggestion={suggestsDeletingCashFlows}
        />
      )}
      {laterUnitsQuestion && <LaterUnitsField question={laterUnitsQuestion} />}
    </HoldingEditSheet>
  );
}
