import { useCallback } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { BackupListStep } from './BackupListStep';
import { DoneStep } from './DoneStep';
import { FailureStep } from './FailureStep';
import { PassphraseStep } from './PassphraseStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { SourceStep } from './SourceStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>) {
  const { step, task, ...flow } = useRestoreFlow(
    route.params?.source === 'undo',
  );
  const handleFinish = useCallback(
    () => navigation.popTo('Dashboard'),
    [navigation],
  );

  if (task) {
    return <ProgressStep task={task} />;
  }
  switch (step?.name) {
    case undefined:
      return null;
    case 'source':
      return (
        <SourceStep
          onSelectDrive={flow.listBackups}
          onSelectFile={flow.pickFile}
          onSelectUndoCopy={flow.previewUndo}
        />
      );
    case 'list':
      return (
        <BackupListStep
          backups={step.backups}
          onSelect={flow.download}
          onSelectFile={flow.pickFile}
        />
      );
    case 'passphrase':
      return (
        <PassphraseStep
          date={step.backup.date}
          onSubmit={(passphrase, onProgress) =>
            flow.unlock(step, passphrase, onProgress)
          }
        />
      );
    case 'preview':
      return (
        <PreviewStep
          candidate={step.candidate}
          onConfirm={() => flow.restore(step.candidate)}
        />
      );
    case 'done':
      return (
        <DoneStep
          candidate={step.candidate}
          onTurnOnBackup={flow.turnOnBackup}
          onFinish={handleFinish}
        />
      );
    case 'failure':
      return (
        <FailureStep
          failure={step.failure}
          onRetry={step.retry}
          onBack={navigation.goBack}
        />
      );
  }
}
