import { useState } from 'react';
import { FAILURE_TEXTS } from '../../components/BackupNotice/failureTexts';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Field/TextField';
import { usePassphraseInput } from '../../components/PassphraseInput/usePassphraseInput';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { ProgressListener } from '../../services/progress';
import { describeBackup } from './describeBackup';
import { StepPage } from './StepPage';

interface PassphraseStepProps {
  date: CalendarDate | null;
  /** Resolves to false for a wrong passphrase. */
  onSubmit: (
    passphrase: string,
    onProgress: ProgressListener,
  ) => Promise<boolean>;
}

export function PassphraseStep({ date, onSubmit }: PassphraseStepProps) {
  const formatters = useFormatters();
  const { inputProps, visibilityButton } = usePassphraseInput();
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState<string>();
  const [fraction, setFraction] = useState<number>();

  const { run: submit, isPending } = useSingleFlight(async () => {
    if (passphrase === '') {
      setError('Enter the passphrase.');
      return;
    }
    setError(undefined);
    if (!(await onSubmit(passphrase, setFraction))) {
      setError(FAILURE_TEXTS.authenticationFailed.title);
    }
  });

  return (
    <StepPage
      footer={<Button label="Unlock" isBusy={isPending} onPress={submit} />}>
      <StatusMessage
        icon="lock"
        title={describeBackup(date, formatters)}
        message="Enter the passphrase that was set when this backup was made."
      />
      <TextField
        label="Passphrase"
        hint={FAILURE_TEXTS.authenticationFailed.message}
        error={error}
        value={passphrase}
        onChangeText={setPassphrase}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
        trailing={visibilityButton}
        {...inputProps}
      />
      {isPending && (
        <ProgressBar label="Unlocking the backup" fraction={fraction} />
      )}
    </StepPage>
  );
}
