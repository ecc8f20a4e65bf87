import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { undoLastEdit } from '../../store/household/commitEdit';
import { toastDismissed } from '../../store/toast/toastSlice';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const MESSAGE_TIMEOUT_MS = 5000;
const UNDO_TIMEOUT_MS = 10_000;

/** Shows the store's current toast on the focused screen. */
export function Toast() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector(state => (isFocused ? state.toast : null));
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      toast.undo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <AppText style={styles.message}>{toast.message}</AppText>
      {toast.undo && (
        <Touchable
          aria-label="Undo"
          onPress={() => dispatch(undoLastEdit())}
          style={styles.undoButton}>
          <AppText variant="bodyStrong" style={styles.undoLabel}>
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
