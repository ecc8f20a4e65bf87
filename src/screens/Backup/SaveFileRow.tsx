import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Row } from '../../components/Row/Row';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasDataToBackUp } from '../../store/backup/backupSelectors';

interface SaveFileRowProps {
  /** The encrypted fraction of the file; null while none is being written. */
  progress: number | null;
  onPress: () => void;
}

export function SaveFileRow({ progress, onPress }: SaveFileRowProps) {
  const hasData = useAppSelector(selectHasDataToBackUp);
  const hint = hasData
    ? 'Encrypted, works without Google'
    : 'Add an account first';
  return (
    <Row
      icon="file-shield"
      title="Save a backup file"
      subtitle={
        progress === null ? (
          hint
        ) : (
          <ProgressBar label="Encrypting…" fraction={progress} height={6} />
        )
      }
      hasChevron
      isDisabled={!hasData}
      onPress={onPress}
    />
  );
}
