import { Notice } from '../../components/Notice/Notice';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { disconnectBackup } from '../../store/backup/backupSetup';

export function DisconnectSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();

  async function handleConfirm() {
    if (await dispatch(disconnectBackup())) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      title="Disconnect Google Drive?"
      message="This phone stops backing up, signs out of Google and forgets its key. Your backups stay in Drive, and your passphrase still opens them."
      confirmLabel="Disconnect"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}>
      <Notice
        tone="neutral"
        message="To remove access for all your phones, open your Google Account, then Security, then your connections to third-party apps."
      />
    </ConfirmationSheet>
  );
}
