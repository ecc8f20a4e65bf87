import { AssignOwnersScreen } from '../../screens/AssignOwners/AssignOwnersScreen';
import { PeopleScreen } from '../../screens/People/PeopleScreen';
import { UpdateValuesScreen } from '../../screens/UpdateValues/UpdateValuesScreen';
import { ViewEditorScreen } from '../../screens/ViewEditor/ViewEditorScreen';
import { ViewsScreen } from '../../screens/Views/ViewsScreen';
import { Stack } from '../Stack';

export const householdScreens = (
  <>
    <Stack.Screen name="People" component={PeopleScreen} />
    <Stack.Screen name="AssignOwners" component={AssignOwnersScreen} />
    <Stack.Screen name="Views" component={ViewsScreen} />
    <Stack.Screen name="ViewEditor" component={ViewEditorScreen} />
    <Stack.Screen name="UpdateValues" component={UpdateValuesScreen} />
  </>
);
