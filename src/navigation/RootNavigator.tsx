import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { AccountDetailScreen } from '../screens/AccountDetail/AccountDetailScreen';
import { ClosedHoldingsScreen } from '../screens/AccountDetail/ClosedHoldingsScreen';
import { AccountEditorScreen } from '../screens/AccountEditor/AccountEditorScreen';
import { AssignOwnersScreen } from '../screens/AssignOwners/AssignOwnersScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { FirstRunScreen } from '../screens/FirstRun/FirstRunScreen';
import { HoldingDetailScreen } from '../screens/HoldingDetail/HoldingDetailScreen';
import { HoldingEditorScreen } from '../screens/HoldingEditor/HoldingEditorScreen';
import { HoldingRecordsScreen } from '../screens/HoldingRecords/HoldingRecordsScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { PeopleScreen } from '../screens/People/PeopleScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { ReturnsScreen } from '../screens/Returns/ReturnsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { OpenFailureScreen } from '../screens/StorageFailure/OpenFailureScreen';
import { UpdateValuesScreen } from '../screens/UpdateValues/UpdateValuesScreen';
import { ViewEditorScreen } from '../screens/ViewEditor/ViewEditorScreen';
import { ViewsScreen } from '../screens/Views/ViewsScreen';
import { selectIsDatabaseUnreadable } from '../store/backup/backupSelectors';
import { selectSettings } from '../store/selectors';
import { toastDismissed } from '../store/toast/toastSlice';
import type { RootState } from '../store/types';
import { useTheme } from '../styles/useTheme';
import type { RouteParams } from './routes';
import { ScreenStoreProvider } from './ScreenStoreProvider';

const Stack = createNativeStackNavigator<RouteParams>();

const householdScreens = (
  <>
    <Stack.Screen name="Dashboard" component={DashboardScreen} />
    <Stack.Screen name="Returns" component={ReturnsScreen} />
    <Stack.Screen name="UpdateValues" component={UpdateValuesScreen} />
    <Stack.Screen name="AccountEditor" component={AccountEditorScreen} />
    <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <Stack.Screen name="ClosedHoldings" component={ClosedHoldingsScreen} />
    <Stack.Screen name="HoldingEditor" component={HoldingEditorScreen} />
    <Stack.Screen name="HoldingDetail" component={HoldingDetailScreen} />
    <Stack.Screen name="HoldingRecords" component={HoldingRecordsScreen} />
    <Stack.Screen name="People" component={PeopleScreen} />
    <Stack.Screen name="AssignOwners" component={AssignOwnersScreen} />
    <Stack.Screen name="Views" component={ViewsScreen} />
    <Stack.Screen name="ViewEditor" component={ViewEditorScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
  </>
);

function selectEntryRoute(state: RootState) {
  if (selectIsDatabaseUnreadable(state)) {
    return 'OpenFailure';
  }
  return selectSettings(state).startedAt === null ? 'FirstRun' : 'Dashboard';
}

function RootNavigatorContent() {
  const dispatch = useAppDispatch();
  const { scheme, colors } = useTheme();
  const entryRoute = useAppSelector(selectEntryRoute);
  const stackIndexRef = useRef(0);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // On a newly opened screen, the toast would seem to be about that screen.
  function handleStateChange(state: NavigationState | undefined) {
    const stackIndex = state?.index ?? 0;
    if (stackIndex > stackIndexRef.current) {
      dispatch(toastDismissed());
    }
    stackIndexRef.current = stackIndex;
  }

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      onStateChange={handleStateChange}>
      <Stack.Navigator
        screenLayout={({ children }) => (
          <ScreenStoreProvider>{children}</ScreenStoreProvider>
        )}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        {entryRoute === 'OpenFailure' && (
          <Stack.Screen name="OpenFailure" component={OpenFailureScreen} />
        )}
        {entryRoute === 'FirstRun' && (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        {entryRoute === 'Dashboard' && householdScreens}
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export const RootNavigator = memo(RootNavigatorContent);
