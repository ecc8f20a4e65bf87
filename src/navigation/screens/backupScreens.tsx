import { BackupScreen } from '../../screens/Backup/BackupScreen';
import { RestoreScreen } from '../../screens/Restore/RestoreScreen';
import { Stack } from '../Stack';

export const backupScreens = (
  <Stack.Screen name="Backup" component={BackupScreen} />
);

export const restoreScreen = (
  <Stack.Screen name="Restore" component={RestoreScreen} />
);
