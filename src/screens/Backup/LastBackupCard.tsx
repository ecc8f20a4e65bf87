import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { formatByteCount } from '../../domain/formatting/formatByteCount';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectBackupProgress,
  selectHasDataToBackUp,
} from '../../store/backup/backupSelectors';
import { sendBackup } from '../../store/backup/sendBackup';
import { selectSettings } from '../../store/selectors';
import { toastShown } from '../../store/toast/toastSlice';
import { styles } from './styles';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.figure}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

function BackupProgress({ fraction }: { fraction: number }) {
  const isEncrypting = fraction < 1;
  const label = isEncrypting ? 'Encrypting…' : 'Sending to Google Drive…';
  return (
    <View style={styles.progress}>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar
        label={label}
        fraction={isEncrypting ? fraction : undefined}
      />
    </View>
  );
}

export function LastBackupCard() {
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const { formatTimestamp } = useFormatters();
  const { lastBackupAt, lastBackupBytes } = useAppSelector(selectSettings);
  const progress = useAppSelector(selectBackupProgress);
  const hasData = useAppSelector(selectHasDataToBackUp);

  async function handleBackUp() {
    if (await dispatch(sendBackup())) {
      dispatch(toastShown({ message: 'Backed up to Google Drive' }));
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure
          label="Last backup"
          value={lastBackupAt ? formatTimestamp(lastBackupAt) : 'None yet'}
        />
        {lastBackupBytes !== null && (
          <Figure
            label="Size"
            value={formatByteCount(lastBackupBytes, region.decimalSeparator)}
          />
        )}
      </View>
      {progress === null ? (
        <Button
          label="Back up now"
          icon="cloud-arrow-up"
          isDisabled={!hasData}
          onPress={handleBackUp}
        />
      ) : (
        <BackupProgress fraction={progress} />
      )}
      {!hasData && (
        <AppText variant="caption" color="textSecondary">
          There is nothing to back up until you add an account.
        </AppText>
      )}
    </Card>
  );
}
