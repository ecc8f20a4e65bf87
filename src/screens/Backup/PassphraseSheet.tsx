import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { BackupKey } from '../../backup/backupKey';
import {
  MIN_PASSPHRASE_LENGTH,
  newPassphraseSchema,
} from '../../backup/newPassphraseSchema';
import { AppText } from '../../components/AppText/AppText';
import { FAILURE_TEXTS } from '../../components/BackupNotice/failureTexts';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/formFields';
import { Notice } from '../../components/Notice/Notice';
import { usePassphraseInput } from '../../components/PassphraseInput/usePassphraseInput';
import { Sheet } from '../../components/Sheet/Sheet';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useAppDispatch } from '../../hooks/useStore';
import { createKey } from '../../store/backup/backupSetup';

const TEXTS_BY_PURPOSE = {
  turnOn: {
    title: 'Choose a passphrase',
    message: 'It encrypts every backup before it leaves this phone.',
    submitLabel: 'Turn on backup',
  },
  change: {
    title: 'Change passphrase',
    message: 'Backups that you already have keep their old passphrase.',
    submitLabel: 'Save passphrase',
  },
  replaceKey: {
    title: 'Enter your passphrase',
    message: 'Use the same one as before, or choose a new one.',
    submitLabel: 'Resume backup',
  },
  saveFile: {
    title: 'Protect the file',
    message: 'You will need this passphrase to restore from the file.',
    submitLabel: 'Save file',
  },
};

export type PassphrasePurpose = keyof typeof TEXTS_BY_PURPOSE;

interface PassphraseSheetProps {
  purpose: PassphrasePurpose;
  onSubmit: (key: BackupKey) => Promise<void>;
  onClose: () => void;
}

export function PassphraseSheet({
  purpose,
  onSubmit,
  onClose,
}: PassphraseSheetProps) {
  const dispatch = useAppDispatch();
  const { title, message, submitLabel } = TEXTS_BY_PURPOSE[purpose];
  const { inputProps, visibilityButton } = usePassphraseInput();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const { run: submit, isPending } = useSingleFlight(
    handleSubmit(({ passphrase }) =>
      dispatch(createKey(passphrase))
        .then(onSubmit)
        .catch(() => setError('root', { type: 'deviceStorage' })),
    ),
  );

  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      isBusy={isPending}
      onClose={onClose}
      footer={
        <Button label={submitLabel} isBusy={isPending} onPress={submit} />
      }>
      <AppText color="textSecondary">{message}</AppText>
      {formState.errors.root && (
        <Notice tone="negative" {...FAILURE_TEXTS.deviceStorage} />
      )}
      <Notice
        title="A lost passphrase cannot be recovered"
        message="Nobody can open the backup without it. Keep it somewhere safe."
      />
      <FormTextField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('confirmation')}
        trailing={visibilityButton}
        {...inputProps}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label="Repeat passphrase"
        returnKeyType="done"
        onSubmitEditing={submit}
        {...inputProps}
      />
    </Sheet>
  );
}
