import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectBackupIssue,
  selectIsBackupReminderDue,
} from '../../store/backup/backupSelectors';
import { disconnectBackup } from '../../store/backup/backupSetup';
import { updatePreferences } from '../../store/preferences/preferenceThunks';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { BackupIssueNotice } from './BackupIssueNotice';

interface NoticeActionsProps {
  label: string;
  onDismiss?: () => void;
}

function NoticeActions({ label, onDismiss }: NoticeActionsProps) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={label}
        shape="pill"
        onPress={() => navigation.navigate('Backup')}
      />
      {onDismiss && (
        <Button
          label="Dismiss"
          accessibilityLabel="Dismiss backup notice"
          shape="pill"
          variant="text"
          onPress={onDismiss}
        />
      )}
    </>
  );
}

/** The Dashboard's notice about backup. Renders nothing while all is well. */
export function BackupNotice() {
  const dispatch = useAppDispatch();
  const issue = useAppSelector(selectBackupIssue);
  const isReminderDue = useAppSelector(selectIsBackupReminderDue);

  if (issue) {
    const handleDismiss =
      issue === 'revoked' ? () => dispatch(disconnectBackup()) : undefined;
    return (
      <BackupIssueNotice
        issue={issue}
        actions={
          <NoticeActions label="Open Backup" onDismiss={handleDismiss} />
        }
      />
    );
  }
  if (!isReminderDue) {
    return null;
  }
  return (
    <Notice
      icon="cloud-arrow-up"
      title="This phone has no backup yet"
      message="Your accounts and their history would be lost with it."
      actions={
        <NoticeActions
          label="Set up backup"
          onDismiss={() =>
            dispatch(updatePreferences({ isBackupReminderDismissed: true }))
          }
        />
      }
    />
  );
}
