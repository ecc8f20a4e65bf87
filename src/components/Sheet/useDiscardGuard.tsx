import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from './ConfirmationSheet';

/**
 * Asks before a screen with unsaved input is left. Render `discardSheet`, and
 * call `allowLeaving` after saving.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmationSheet
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
