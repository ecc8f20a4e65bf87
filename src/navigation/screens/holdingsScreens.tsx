import { HoldingDetailScreen } from '../../screens/HoldingDetail/HoldingDetailScreen';
import { HoldingEditorScreen } from '../../screens/HoldingEditor/HoldingEditorScreen';
import { HoldingRecordsScreen } from '../../screens/HoldingRecords/HoldingRecordsScreen';
import { Stack } from '../Stack';

export const holdingsScreens = (
  <>
    <Stack.Screen name="HoldingDetail" component={HoldingDetailScreen} />
    <Stack.Screen name="HoldingEditor" component={HoldingEditorScreen} />
    <Stack.Screen name="HoldingRecords" component={HoldingRecordsScreen} />
  </>
);
