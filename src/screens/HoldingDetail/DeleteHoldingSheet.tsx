import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import {
  formatCount,
  formatList,
} from '../../domain/formatting/textFormatters';
import { planHoldingDeletion } from '../../domain/holdings/planHolding';
import { useCommitPlan, useHoldingSnapshot } from '../../hooks/useHoldingEdit';
import type { HoldingSheetProps } from './holdingSheets';

export function DeleteHoldingSheet({
  holdingId,
  onOpenSheet,
  onClose,
}: HoldingSheetProps) {
  const commitPlan = useCommitPlan();
  const { holding, history, kind } = useHoldingSnapshot(holdingId);
  const counts = [formatCount(history.valuations.length, 'value')];
  if (kind === 'investment' && history.cashFlows.length > 0) {
    counts.push(
      formatCount(
        history.cashFlows.length,
        'contribution or withdrawal',
        'contributions or withdrawals',
      ),
    );
  }

  return (
    <ConfirmationSheet
      title={`Delete ${holding.name}?`}
      message={`This deletes its ${formatList(counts)}. Its history leaves your past totals and charts too.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() =>
        commitPlan(household => planHoldingDeletion(household, holdingId), {
          message: 'Holding deleted',
          canUndo: true,
        })
      }
      onClose={onClose}>
      {!holding.archived && (
        <Notice
          tone="neutral"
          icon="box-archive"
          title={
            kind === 'loan' ? 'Repaid it?' : 'Sold it, or took the money out?'
          }
          message="Close the holding to keep its history."
          actions={
            <Button
              label="Close instead"
              shape="pill"
              onPress={() => onOpenSheet('close')}
            />
          }
        />
      )}
    </ConfirmationSheet>
  );
}
