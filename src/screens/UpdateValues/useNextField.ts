import { Keyboard } from 'react-native';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { useAppDispatch } from '../../hooks/useStore';
import { activateNextField } from '../../store/bulkUpdate/bulkUpdateThunks';

/** Returns the action of Next, which closes the keyboard after the last field. */
export function useNextField(items: readonly HoldingListItem[]): () => void {
  const dispatch = useAppDispatch();
  return () => {
    if (!dispatch(activateNextField(items))) {
      Keyboard.dismiss();
    }
  };
}
