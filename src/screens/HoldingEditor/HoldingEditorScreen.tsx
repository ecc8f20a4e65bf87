import type { ScreenProps } from '../../navigation/routes';
import { EditHoldingForm } from './EditHoldingForm';
import { NewHoldingForm } from './NewHoldingForm';

export function HoldingEditorScreen({ route }: ScreenProps<'HoldingEditor'>) {
  const { accountId, holdingId } = route.params;
  return holdingId === undefined ? (
    <NewHoldingForm accountId={accountId} />
  ) : (
    <EditHoldingForm holdingId={holdingId} />
  );
}
