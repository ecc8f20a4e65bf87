import { AccountDetailScreen } from '../../screens/AccountDetail/AccountDetailScreen';
import { ClosedHoldingsScreen } from '../../screens/AccountDetail/ClosedHoldingsScreen';
import { AccountEditorScreen } from '../../screens/AccountEditor/AccountEditorScreen';
import { DashboardScreen } from '../../screens/Dashboard/DashboardScreen';
import { Stack } from '../Stack';

export const dashboardScreens = (
  <>
    <Stack.Screen name="Dashboard" component={DashboardScreen} />
    <Stack.Screen name="AccountEditor" component={AccountEditorScreen} />
    <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <Stack.Screen name="ClosedHoldings" component={ClosedHoldingsScreen} />
  </>
);
