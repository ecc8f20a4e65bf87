import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { GoogleDriveBackupStore } from '../../src/drive/GoogleDriveBackupStore';
import { createGoogleAuthorizer } from '../../src/platform/createGoogleAuthorizer';
import { createNetworkMonitor } from '../../src/platform/createNetworkMonitor';
import fixture from '../fixtures/household.json';
import { GoogleSignin } from '../platform/googleSignInMock';
import {
  DRIVE_SWITCH,
  openBackupScreen,
  pickBackupFile,
  submitPassphrase,
  unlockBackup,
} from '../screens/backup/backupSteps';
import { renderApp } from '../support/renderApp';
import { fill, findControl, press } from '../support/userActions';

jest.mock(
  '@react-native-google-signin/google-signin',
  () => require('../platform/googleSignInMock').googleSignInModule,
);

// Every way to send a request is replaced, so no test can reach a real host.
const mockSendRequest = jest.fn(() => new Promise(() => {}));
jest.mock('axios', () => ({ create: () => ({ request: mockSendRequest }) }));
global.fetch = mockSendRequest;
global.XMLHttpRequest = mockSendRequest;
global.WebSocket = mockSendRequest;

/** Uses the phone's own Drive client, Google sign-in and NetInfo code. */
function renderWithPhoneNetwork() {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
  return renderApp({
    tables: fixture,
    beforeLaunch: services => {
      services.network = createNetworkMonitor();
      services.backupStore = new GoogleDriveBackupStore({
        baseUrl: 'http://localhost',
        authorizer: createGoogleAuthorizer('test-client-id'),
        calculateMd5: () => '',
        timeoutMs: 1000,
        retryDelaysMs: [],
      });
    },
  });
}

function listSignInCalls() {
  return Object.values(GoogleSignin).flatMap(method => method.mock.calls);
}

test('with backup off, the app sends no request and leaves Google alone', async () => {
  const app = await renderWithPhoneNetwork();

  await press('Add account');
  await fill('Name', 'Savings');
  await press('Save');
  await app.leaveFor(3_600_000);
  await app.restart();
  await openBackupScreen();
  await press(/^Save a backup file/);
  await submitPassphrase('Save file');
  await screen.findByText('Backup file created');
  await press('Restore');
  await pickBackupFile(app);
  await unlockBackup();
  await press('Replace with this backup');
  await press('Not now');
  await app.setToday('2027-03-01');
  await app.restart();
  await findControl(/^Family brokerage/);

  expect(mockSendRequest).not.toHaveBeenCalled();
  expect(listSignInCalls()).toEqual([]);
});

test('the Drive switch is what first calls Google', async () => {
  await renderWithPhoneNetwork();
  await openBackupScreen();

  await press(DRIVE_SWITCH);

  expect(GoogleSignin.signIn).toHaveBeenCalledTimes(1);
});
