import { RowGroup } from '../../components/Card/RowGroup';
import { IconTile } from '../../components/IconTile/IconTile';
import { Row } from '../../components/Row/Row';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectUndoTimestamps } from '../../store/backup/backupSelectors';
import { UNDO_RETENTION_DAY_COUNT } from '../../store/backup/undoCopies';
import { StepPage } from './StepPage';

interface SourceStepProps {
  onSelectDrive: () => void;
  onSelectFile: () => void;
  onSelectUndoCopy: (replacedAt: string) => void;
}

export function SourceStep({
  onSelectDrive,
  onSelectFile,
  onSelectUndoCopy,
}: SourceStepProps) {
  const { formatTimestamp } = useFormatters();
  const undoTimestamps = useAppSelector(selectUndoTimestamps);
  return (
    <StepPage>
      <StatusMessage
        icon="clock-rotate-left"
        tone="positive"
        title="Where is your backup?"
        message="You will see what it holds before you restore it."
      />
      <RowGroup>
        <Row
          leading={<IconTile icon="google-drive" tone="positive" />}
          title="Restore from Google Drive"
          subtitle="Choose from your backups"
          hasChevron
          onPress={onSelectDrive}
        />
        <Row
          leading={<IconTile icon="file-shield" />}
          title="Restore from a file"
          subtitle="Works without Google"
          hasChevron
          onPress={onSelectFile}
        />
      </RowGroup>
      {undoTimestamps.length > 0 && (
        <RowGroup
          label="Replaced data"
          labelValue={`Kept for ${UNDO_RETENTION_DAY_COUNT} days`}>
          {undoTimestamps.map(replacedAt => (
            <Row
              key={replacedAt}
              leading={<IconTile icon="rotate-left" />}
              title="Undo restore"
              subtitle={formatTimestamp(replacedAt)}
              hasChevron
              onPress={() => onSelectUndoCopy(replacedAt)}
            />
          ))}
        </RowGroup>
      )}
    </StepPage>
  );
}
