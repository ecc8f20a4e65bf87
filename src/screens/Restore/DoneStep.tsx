import { useState } from 'react';
import { FAILURE_TEXTS } from '../../components/BackupNotice/failureTexts';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/RowGroup';
import { IconTile } from '../../components/IconTile/IconTile';
import { Notice } from '../../components/Notice/Notice';
import { Row } from '../../components/Row/Row';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { formatCount } from '../../domain/formatting/textFormatters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppSelector } from '../../hooks/useStore';
import {
  toBackupFailure,
  type BackupFailure,
} from '../../store/backup/backupFailure';
import { selectUndoTimestamps } from '../../store/backup/backupSelectors';
import { UNDO_RETENTION_DAY_COUNT } from '../../store/backup/undoCopies';
import { selectSettings } from '../../store/selectors';
import type { DecryptedBackup, RestoreCandidate } from './restoreSteps';
import { StepPage } from './StepPage';

interface DoneStepProps {
  candidate: RestoreCandidate;
  /** Resolves to whether backup was turned on. */
  onTurnOnBackup: (backup: DecryptedBackup) => Promise<boolean>;
  onFinish: () => void;
}

export function DoneStep({
  candidate,
  onTurnOnBackup,
  onFinish,
}: DoneStepProps) {
  const { backupEnabled } = useAppSelector(selectSettings);
  const hasUndoCopy = useAppSelector(selectUndoTimestamps).length > 0;
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const { accounts, holdings } = candidate.content.tables;
  const isUndo = candidate.source === 'undo';
  const offersBackup = !isUndo && !backupEnabled;
  const title = isUndo ? 'Your earlier data is back' : 'Backup restored';
  useAnnouncement(title);
  // After First run no screen is left underneath, so going back would quit.
  useBackButton(onFinish);

  async function handleTurnOn(backup: DecryptedBackup) {
    setFailure(null);
    try {
      if (await onTurnOnBackup(backup)) {
        onFinish();
      }
    } catch (error) {
      setFailure(toBackupFailure(error));
    }
  }

  return (
    <StepPage
      canGoBack={false}
      footer={
        offersBackup ? (
          <>
            <Button
              label="Turn on backup"
              onPress={() => handleTurnOn(candidate)}
            />
            <Button label="Not now" variant="text" onPress={onFinish} />
          </>
        ) : (
          <Button label="Done" onPress={onFinish} />
        )
      }>
      <StatusMessage
        icon="check"
        tone="positive"
        title={title}
        message={`This phone now has ${formatCount(holdings.length, 'holding')} in ${formatCount(accounts.length, 'account')}.`}
      />
      {failure && <Notice tone="negative" {...FAILURE_TEXTS[failure]} />}
      {(offersBackup || hasUndoCopy) && (
        <RowGroup>
          {offersBackup && (
            <Row
              leading={<IconTile icon="google-drive" tone="positive" />}
              title="Keep backing up?"
              subtitle="Send your changes to Google Drive, encrypted with the same passphrase."
            />
          )}
          {hasUndoCopy && (
            <Row
              leading={<IconTile icon="rotate-left" />}
              title="Changed your mind?"
              subtitle={`Replaced data is kept for ${UNDO_RETENTION_DAY_COUNT} days. Find Undo restore in Settings, under Backup.`}
            />
          )}
        </RowGroup>
      )}
    </StepPage>
  );
}
