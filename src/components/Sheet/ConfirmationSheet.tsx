import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useSingleFlight';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Columns } from '../Columns/Columns';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message?: string;
  /** Options or notices between the message and the buttons. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: Action;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  return (
    <Sheet
      title={title}
      hasCloseButton={false}
      onClose={onClose}
      footer={
        <Columns>
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </Columns>
      }>
      {message !== undefined && (
        <AppText color="textSecondary">{message}</AppText>
      )}
      {children}
    </Sheet>
  );
}
