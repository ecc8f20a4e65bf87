import { useMemo } from 'react';
import { countRows } from '../../backup/backupContent';
import { calculateBackupTotal } from '../../backup/calculateBackupTotal';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { createAmountFormatters } from '../../domain/formatting/amountFormatters';
import { toHouseholdTables } from '../../domain/household/household';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDatabaseUnreadable } from '../../store/backup/backupSelectors';
import { UNDO_RETENTION_DAY_COUNT } from '../../store/backup/undoCopies';
import { selectHousehold, selectToday } from '../../store/selectors';
import { CountTable } from './CountTable';
import { describeBackup } from './describeBackup';
import type { RestoreCandidate } from './restoreSteps';
import { StepPage } from './StepPage';

interface PreviewStepProps {
  candidate: RestoreCandidate;
  onConfirm: () => void;
}

export function PreviewStep({ candidate, onConfirm }: PreviewStepProps) {
  const { content } = candidate;
  const { region } = useServices();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const household = useAppSelector(selectHousehold);
  const isUnreadable = useAppSelector(selectIsDatabaseUnreadable);
  const tables = useMemo(() => toHouseholdTables(household), [household]);
  const total = useMemo(
    () => calculateBackupTotal(content, today),
    [content, today],
  );
  const { formatMoney } = createAmountFormatters(
    region,
    content.baseCurrency,
    formatters.areAmountsHidden,
  );
  const isUndo = candidate.source === 'undo';
  const replacesData = countRows(tables) > 0;
  const restoreLabel = replacesData
    ? 'Replace with this backup'
    : 'Restore this backup';

  return (
    <StepPage
      footer={
        <Button
          label={isUndo ? 'Undo restore' : restoreLabel}
          onPress={onConfirm}
        />
      }>
      <StatusMessage
        icon={isUndo ? 'rotate-left' : 'lock-open'}
        tone="positive"
        title={
          isUndo
            ? 'Your data before the restore'
            : describeBackup(candidate.date, formatters)
        }
        message={`Total ${formatMoney(total)}`}
      />
      {replacesData && (
        <Notice
          title="Restoring replaces everything on this phone."
          message={`You can undo it for ${UNDO_RETENTION_DAY_COUNT} days.`}
        />
      )}
      {isUnreadable && (
        <Notice message="The data that Kinworth could not open is set aside on this phone, not deleted." />
      )}
      <CountTable
        currentTables={isUnreadable ? null : tables}
        restoredTables={content.tables}
        restoredLabel={isUndo ? 'Before' : 'Backup'}
      />
    </StepPage>
  );
}
