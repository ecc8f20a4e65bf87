import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Columns } from '../Columns/Columns';
import { KeyboardAwareScrollView } from '../KeyboardAwareScrollView/KeyboardAwareScrollView';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { useStyles } from './styles';

interface SheetProps {
  title: string;
  children?: ReactNode;
  /** Stays in place under the content and above the keyboard. */
  footer?: ReactNode;
  /** Called after the user dismissed the sheet. The parent then unmounts it. */
  onClose: () => void;
  /** Asks before dismissing. */
  isDirty?: boolean;
  /** Ignores every attempt to dismiss. */
  isBusy?: boolean;
  /** Makes the sheet full height, for children that are their own list. */
  hasOwnList?: boolean;
  hasCloseButton?: boolean;
}

/** A bottom sheet, open while mounted. Pass it to Screen as `sheet`. */
export function Sheet({
  title,
  children,
  footer,
  onClose,
  isDirty = false,
  isBusy = false,
  hasOwnList = false,
  hasCloseButton = true,
}: SheetProps) {
  const styles = useStyles();
  const [status, setStatus] = useState<
    'open' | 'confirmingDiscard' | 'closing'
  >('open');
  const isConfirmingDiscard = status === 'confirmingDiscard';
  useAnnouncement(isConfirmingDiscard ? 'Discard your changes?' : title);

  function handleDismissRequest() {
    if (!isBusy && status !== 'closing') {
      Keyboard.dismiss();
      setStatus(isDirty ? 'confirmingDiscard' : 'closing');
    }
  }

  return (
    <SheetModal
      label={title}
      isFullHeight={hasOwnList}
      isVisible={status !== 'closing'}
      onDismissRequest={handleDismissRequest}
      onHidden={onClose}>
      <SheetHeader
        title={title}
        hasCloseButton={hasCloseButton && !isBusy}
        onDismissRequest={handleDismissRequest}
      />
      {hasOwnList ? (
        <View style={[styles.content, styles.fullHeight]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          {children}
        </KeyboardAwareScrollView>
      )}
      {isConfirmingDiscard ? (
        <View style={styles.footer}>
          <AppText variant="button" align="center">
            Discard your changes?
          </AppText>
          <Columns>
            <Button
              label="Keep editing"
              variant="secondary"
              onPress={() => setStatus('open')}
            />
            <Button
              label="Discard"
              variant="destructive"
              onPress={() => setStatus('closing')}
            />
          </Columns>
        </View>
      ) : (
        footer && <View style={styles.footer}>{footer}</View>
      )}
    </SheetModal>
  );
}
