import { useState } from 'react';
import { TextField } from '../../components/Field/TextField';
import { Notice } from '../../components/Notice/Notice';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { eraseAllData } from '../../store/session/eraseAllData';

const CONFIRMATION_WORD = 'ERASE';

export function EraseSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ConfirmationSheet
      title="Erase all data?"
      message="This removes every account, holding, person and view from this phone and signs it out of Google. It cannot be undone. Backups in your Google Drive remain there."
      confirmLabel="Erase"
      isDestructive
      isConfirmDisabled={typedText.trim() !== CONFIRMATION_WORD}
      onConfirm={() => dispatch(eraseAllData()).catch(() => setHasFailed(true))}
      onClose={onClose}>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={typedText}
        onChangeText={setTypedText}
      />
      {hasFailed && (
        <Notice
          tone="negative"
          message="Not everything could be erased. Try again."
        />
      )}
    </ConfirmationSheet>
  );
}
