import { createCashFlowSchema } from '../../domain/forms/holdingSchemas';
import {
  planCashFlowDeletion,
  planCashFlowEdit,
} from '../../domain/holdings/planCashFlow';
import { toCashFlowAmount } from '../../domain/holdings/records';
import type { CashFlow } from '../../domain/household/entities';
import {
  fromCents,
  getAbsoluteCents,
  toCents,
} from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useCommitPlan,
  useHoldingSnapshot,
  useSchemaContext,
} from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import { HoldingEditSheet } from '../HoldingEditSheet/HoldingEditSheet';
import { CashFlowFields } from '../HoldingFields/CashFlowFields';

interface EditCashFlowSheetProps {
  cashFlow: CashFlow;
  onClose: () => void;
}

export function EditCashFlowSheet({
  cashFlow,
  onClose,
}: EditCashFlowSheetProps) {
  const { formatFieldNumber } = useFormatters();
  const commitPlan = useCommitPlan();
  const snapshot = useHoldingSnapshot(cashFlow.holdingId);
  const storedAmount = toCents(cashFlow.amount);
  const isWithdrawal = storedAmount < 0n;
  const recordName = isWithdrawal ? 'Withdrawal' : 'Contribution';
  const { form, values } = useLiveForm(
    createCashFlowSchema(useSchemaContext()),
    {
      direction: isWithdrawal ? 'out' : 'in',
      amount: formatFieldNumber(
        fromCents(getAbsoluteCents(storedAmount)),
        'money',
      ),
      date: cashFlow.date,
      note: cashFlow.note ?? '',
    },
  );
  const input = values && {
    ...values,
    cashFlow,
    amount: toCashFlowAmount(values.amount, values.direction === 'in'),
  };

  async function handleDelete() {
    const isDeleted = await commitPlan(
      household => planCashFlowDeletion(household, cashFlow),
      { message: `${recordName} deleted`, canUndo: true },
    );
    if (isDeleted) {
      onClose();
    }
  }

  return (
    <HoldingEditSheet
      title={`Edit ${recordName.toLowerCase()}`}
      form={form}
      snapshot={snapshot}
      plan={
        input &&
        ((household, context) => planCashFlowEdit(household, input, context))
      }
      savedMessage={`${recordName} saved`}
      deleteAction={{
        label: `Delete this ${recordName.toLowerCase()}`,
        onPress: handleDelete,
      }}
      onClose={onClose}>
      <CashFlowFields
        hasDirection={!cashFlow.isInitialContribution}
        amountHint="Changing or deleting this changes the gain, not the value."
      />
    </HoldingEditSheet>
  );
}
