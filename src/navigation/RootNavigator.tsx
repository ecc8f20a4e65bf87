import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { memo } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { FirstRunScreen } from '../screens/FirstRun/FirstRunScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { OpenFailureScreen } from '../screens/StorageFailure/OpenFailureScreen';
import { selectIsDatabaseUnreadable } from '../store/backup/backupSelectors';
import { selectSettings } from '../store/selectors';
import type { RootState } from '../store/types';
import { useTheme } from '../styles/useTheme';
import { backupScreens, restoreScreen } from './screens/backupScreens';
import { csvScreens } from './screens/csvScreens';
import { dashboardScreens } from './screens/dashboardScreens';
import { figuresScreens } from './screens/figuresScreens';
import { holdingsScreens } from './screens/holdingsScreens';
import { householdScreens } from './screens/householdScreens';
import { Stack } from './Stack';

function selectEntryRoute(state: RootState) {
  if (selectIsDatabaseUnreadable(state)) {
    return 'OpenFailure';
  }
  return selectSettings(state).startedAt === null ? 'FirstRun' : 'Dashboard';
}

export const RootNavigator = memo(function RootNavigator() {
  const { scheme, colors } = useTheme();
  const entryRoute = useAppSelector(selectEntryRoute);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        {entryRoute === 'OpenFailure' && (
          <Stack.Screen name="OpenFailure" component={OpenFailureScreen} />
        )}
        {entryRoute === 'FirstRun' && (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        {entryRoute === 'Dashboard' && (
          <>
            {dashboardScreens}
            {holdingsScreens}
            {householdScreens}
            {figuresScreens}
            {backupScreens}
            {csvScreens}
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        )}
        {restoreScreen}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
