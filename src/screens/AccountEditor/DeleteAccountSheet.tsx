import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import {
  planAccountDeletion,
  summarizeAccountDeletion,
  type AccountDeletionSummary,
} from '../../domain/accounts/planAccountDeletion';
import {
  formatCount,
  formatList,
} from '../../domain/formatting/textFormatters';
import { planAccountClosure } from '../../domain/holdings/planClosure';
import { isRefusal, type HoldingPlan } from '../../domain/holdings/refusal';
import type { Account, SavedView } from '../../domain/household/entities';
import { useCommitPlan } from '../../hooks/useHoldingEdit';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { createEditContext } from '../../store/createEditContext';
import { selectHousehold } from '../../store/selectors';

function describeRecords(summary: AccountDeletionSummary): string {
  if (summary.holdingCount === 0) {
    return 'It has no holdings, so your totals stay the same.';
  }
  const records = formatList([
    formatCount(summary.holdingCount, 'holding'),
    formatCount(summary.valuationCount, 'value'),
    formatCount(
      summary.cashFlowCount,
      'contribution or withdrawal',
      'contributions or withdrawals',
    ),
  ]);
  return `This deletes ${records}. Their history goes with them, from your chart and gain too.`;
}

function describeDeletedViews(views: readonly SavedView[]): string {
  const names = formatList(views.map(({ name }) => `“${name}”`));
  return views.length === 1
    ? `The view ${names} shows only this account, so it is deleted too.`
    : `The views ${names} show only this account, so they are deleted too.`;
}

interface DeleteAccountSheetProps {
  account: Account;
  /** Called once the account is deleted or its holdings are closed. */
  onSaved: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({
  account,
  onSaved,
  onClose,
}: DeleteAccountSheetProps) {
  const commitPlan = useCommitPlan();
  const services = useServices();
  const household = useAppSelector(selectHousehold);
  // Calculated once, because the sheet is still visible after the deletion.
  const [summary] = useState(() =>
    summarizeAccountDeletion(household, account.id),
  );
  const [canClose] = useState(
    () =>
      summary.openHoldingCount > 0 &&
      !isRefusal(
        planAccountClosure(household, account.id, createEditContext(services)),
      ),
  );

  async function saveEdit(plan: HoldingPlan, message: string) {
    if (await commitPlan(plan, { message, canUndo: true })) {
      onSaved();
    }
  }

  function handleCloseHoldings() {
    return saveEdit(
      (current, context) => planAccountClosure(current, account.id, context),
      `${formatCount(summary.openHoldingCount, 'holding')} closed`,
    );
  }

  function handleDelete() {
    return saveEdit(
      current => planAccountDeletion(current, account.id),
      'Account deleted',
    );
  }

  return (
    <ConfirmationSheet
      title={`Delete ${account.name}?`}
      message={describeRecords(summary)}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleDelete}
      onClose={onClose}>
      {summary.deletedViews.length > 0 && (
        <Notice message={describeDeletedViews(summary.deletedViews)} />
      )}
      {canClose && (
        <Notice
          tone="neutral"
          icon="box-archive"
          title={account.type === 'loan' ? 'Paid off?' : 'Sold or paid out?'}
          message="Close its holdings at today’s value and keep their history."
          actions={
            <Button
              label="Close holdings instead"
              variant="secondary"
              shape="pill"
              onPress={handleCloseHoldings}
            />
          }
        />
      )}
    </ConfirmationSheet>
  );
}
