import { AppState, NativeModules } from 'react-native';
import { createPlatformServices } from '../../src/platform/createPlatformServices';
import { GoogleSignin } from './googleSignInMock';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock(
  '@react-native-google-signin/google-signin',
  () => require('./googleSignInMock').googleSignInModule,
);
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-biometrics', () => ({}));
jest.mock('react-native-config', () => ({
  GOOGLE_IOS_CLIENT_ID: 'test.apps.googleusercontent.com',
}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF', 'EUR'],
  getNumberFormatSettings: () => ({
    decimalSeparator: '.',
    groupingSeparator: '’',
  }),
}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-share', () => ({}));

// Every way to send a request is replaced, so no test can reach a real host.
const mockSendRequest = jest.fn(() => new Promise(() => {}));
jest.mock('axios', () => ({ create: () => ({ request: mockSendRequest }) }));
global.fetch = mockSendRequest;

// NetInfo's own JavaScript runs, because it is what polls. As on iOS, the
// native module does not report `isInternetReachable`.
const { getCurrentState } = NativeModules.RNCNetInfo;

beforeEach(() => {
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

afterEach(() => jest.useRealTimers());

test('reading the connection state sends no request, then or later', async () => {
  jest.useFakeTimers();

  await createPlatformServices().network.isConnected();
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(mockSendRequest).not.toHaveBeenCalled();
});

test("creating the services does not call Google's SDK", () => {
  createPlatformServices();

  expect(
    Object.values(GoogleSignin).flatMap(method => method.mock.calls),
  ).toEqual([]);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'the native connection state %s is read as %s',
  async (isConnected, expected) => {
    const { network } = createPlatformServices();
    await network.isConnected();
    getCurrentState.mockResolvedValue({ type: 'unknown', isConnected });

    expect(await network.isConnected()).toBe(expected);
  },
);

test("the region has the device's first currency and its separators", () => {
  expect(createPlatformServices().region).toEqual({
    regionCode: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: '.',
    groupingSeparator: '’',
  });
});

test('the lifecycle reports only the states that the app knows', () => {
  const listener = jest.fn();
  createPlatformServices().lifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['unknown', 'inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([
    ['inactive'],
    ['background'],
    ['active'],
  ]);
});
