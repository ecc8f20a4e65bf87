import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectBulkUpdateSummary } from '../../store/bulkUpdate/bulkUpdateSelectors';
import {
  activeFieldChanged,
  bulkUpdateReset,
} from '../../store/bulkUpdate/bulkUpdateSlice';
import { saveBulkUpdate } from '../../store/bulkUpdate/bulkUpdateThunks';
import { selectOpenHoldingItems } from '../../store/figures/selectOpenHoldingItems';
import { UpdateFooter } from './UpdateFooter';
import { ValueList } from './ValueList';

export function UpdateValuesScreen({
  navigation,
  route,
}: ScreenProps<'UpdateValues'>) {
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const items = useAppSelector(state =>
    selectOpenHoldingItems(state, route.params),
  );
  const isDirty = useAppSelector(
    state => selectBulkUpdateSummary(state, region, items).filledCount > 0,
  );
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      dispatch(activeFieldChanged(null)),
    );
    return () => {
      subscription.remove();
      dispatch(bulkUpdateReset());
    };
  }, [dispatch]);

  async function handleSave() {
    if (await dispatch(saveBulkUpdate(items))) {
      Keyboard.dismiss();
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Update values" backButton="close" />}
      footer={<UpdateFooter items={items} onSave={handleSave} />}
      sheet={discardSheet}>
      <ValueList items={items} />
    </Screen>
  );
}
