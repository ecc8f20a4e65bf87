import { ImportScreen } from '../../screens/Import/ImportScreen';
import { Stack } from '../Stack';

export const csvScreens = (
  <Stack.Screen name="Import" component={ImportScreen} />
);
