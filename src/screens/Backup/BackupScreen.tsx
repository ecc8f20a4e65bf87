import { BackupIssueNotice } from '../../components/BackupNotice/BackupIssueNotice';
import { FAILURE_TEXTS } from '../../components/BackupNotice/failureTexts';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/RowGroup';
import { IconTile } from '../../components/IconTile/IconTile';
import { Notice } from '../../components/Notice/Notice';
import { Row } from '../../components/Row/Row';
import { SwitchRow } from '../../components/Row/SwitchRow';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectBackupIssue,
  selectUndoTimestamps,
} from '../../store/backup/backupSelectors';
import { selectSettings } from '../../store/selectors';
import { DisconnectSheet } from './DisconnectSheet';
import { LastBackupCard } from './LastBackupCard';
import { PassphraseSheet } from './PassphraseSheet';
import { SaveFileRow } from './SaveFileRow';
import { useBackupActions } from './useBackupActions';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { formatTimestamp } = useFormatters();
  const { backupEnabled } = useAppSelector(selectSettings);
  const issue = useAppSelector(selectBackupIssue);
  const [undoTimestamp] = useAppSelector(selectUndoTimestamps);
  const { sheet, failure, fileProgress, isConnecting, ...actions } =
    useBackupActions();

  function renderSheet() {
    if (sheet === 'disconnect') {
      return <DisconnectSheet onClose={actions.closeSheet} />;
    }
    return (
      sheet && (
        <PassphraseSheet
          purpose={sheet}
          onSubmit={actions.submitKey}
          onClose={actions.closeSheet}
        />
      )
    );
  }

  function renderNotice() {
    if (failure) {
      return <Notice tone="negative" {...FAILURE_TEXTS[failure]} />;
    }
    if (issue) {
      const keyButton = issue === 'missingKey' && (
        <Button
          label="Enter passphrase"
          shape="pill"
          onPress={() => actions.openSheet('replaceKey')}
        />
      );
      return <BackupIssueNotice issue={issue} actions={keyButton} />;
    }
    return (
      !backupEnabled && (
        <StatusMessage
          icon="shield-halved"
          tone="positive"
          title="Keep your history safe"
          message="Your data is only on this phone, and the phone’s own backup leaves it out. Keep a copy that only your passphrase can open."
        />
      )
    );
  }

  return (
    <Screen header={<ScreenHeader title="Backup" />} sheet={renderSheet()}>
      <ScreenScrollView>
        {renderNotice()}
        <RowGroup>
          <SwitchRow
            leading={<IconTile icon="google-drive" tone="positive" />}
            title="Google Drive"
            subtitle={
              isConnecting ? 'Connecting…' : 'Encrypted with your passphrase'
            }
            isOn={backupEnabled}
            isDisabled={isConnecting}
            onChange={isOn =>
              isOn ? actions.turnOn() : actions.openSheet('disconnect')
            }
          />
        </RowGroup>
        {backupEnabled && <LastBackupCard />}
        <RowGroup>
          <Row
            icon="clock-rotate-left"
            title="Restore"
            hasChevron
            onPress={() => navigation.navigate('Restore')}
          />
          {undoTimestamp && (
            <Row
              icon="rotate-left"
              title="Undo restore"
              subtitle={`Replaced: ${formatTimestamp(undoTimestamp)}`}
              hasChevron
              onPress={() => navigation.navigate('Restore', { source: 'undo' })}
            />
          )}
          {backupEnabled && (
            <Row
              icon="key"
              title="Change passphrase"
              hasChevron
              onPress={() => actions.openSheet('change')}
            />
          )}
          <SaveFileRow progress={fileProgress} onPress={actions.saveFile} />
        </RowGroup>
        {(backupEnabled || issue === 'revoked') && (
          <Button
            label="Disconnect"
            variant="destructiveText"
            onPress={() => actions.openSheet('disconnect')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
