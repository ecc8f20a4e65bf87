import { FAILURE_TEXTS } from '../../components/BackupNotice/failureTexts';
import { Button } from '../../components/Button/Button';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BackupFailure } from '../../store/backup/backupFailure';
import { StepPage } from './StepPage';

/** Repeating the same task cannot fix any other failure. */
const RETRYABLE_FAILURES: readonly BackupFailure[] = [
  'offline',
  'unavailable',
  'denied',
  'damagedTransfer',
  'deviceStorage',
];

const REVOKED_TEXT = {
  title: 'Google Drive access has ended',
  message: 'Go back and choose Google Drive to connect it again.',
};

interface FailureStepProps {
  failure: BackupFailure;
  onRetry?: () => void;
  onBack: () => void;
}

export function FailureStep({ failure, onRetry, onBack }: FailureStepProps) {
  const text = failure === 'revoked' ? REVOKED_TEXT : FAILURE_TEXTS[failure];
  const canRetry = onRetry && RETRYABLE_FAILURES.includes(failure);
  useAnnouncement(text.title);
  return (
    <StepPage
      isCentered
      footer={
        canRetry ? (
          <Button label="Try again" onPress={onRetry} />
        ) : (
          <Button label="Go back" onPress={onBack} />
        )
      }>
      <StatusMessage
        icon={failure === 'offline' ? 'wifi' : 'triangle-exclamation'}
        tone={canRetry ? 'warning' : 'negative'}
        {...text}
      />
    </StepPage>
  );
}
