import { createAuthenticator } from '../../src/platform/createAuthenticator';

const mockIsSensorAvailable = jest.fn();
const mockSimplePrompt = jest.fn();

jest.mock(
  'react-native-biometrics',
  () =>
    function Biometrics(options) {
      return {
        isSensorAvailable: mockIsSensorAvailable,
        simplePrompt: prompt => mockSimplePrompt({ ...options, ...prompt }),
      };
    },
);

const authenticator = createAuthenticator();
const describeIosError = code =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "Failed"`;

beforeEach(() => {
  mockIsSensorAvailable.mockReset().mockResolvedValue({ available: true });
  mockSimplePrompt.mockReset().mockResolvedValue({ success: true });
});

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: true, biometryType: 'Biometrics' }, 'biometrics'],
  [{ available: false }, 'passcode'],
])('getMethod maps %j to %s', async (sensor, method) => {
  mockIsSensorAvailable.mockResolvedValue(sensor);

  expect(await authenticator.getMethod()).toBe(method);
});

test('getMethod falls back to the passcode when the sensor fails', async () => {
  mockIsSensorAvailable.mockRejectedValue(new Error('Sensor error'));

  expect(await authenticator.getMethod()).toBe('passcode');
});

test('authenticate prompts with the passcode as fallback', async () => {
  expect(await authenticator.authenticate('Unlock')).toBe('authenticated');
  expect(mockSimplePrompt).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    allowDeviceCredentials: true,
  });
});

test('authenticate reports a dismissed prompt as cancelled', async () => {
  mockSimplePrompt.mockResolvedValue({ success: false });

  expect(await authenticator.authenticate('Unlock')).toBe('cancelled');
});

test('authenticate reports a prompt that iOS interrupted as cancelled', async () => {
  mockSimplePrompt.mockRejectedValue(new Error(describeIosError(-4)));

  expect(await authenticator.authenticate('Unlock')).toBe('cancelled');
});

test.each([
  describeIosError(-5),
  'BIOMETRIC_ERROR_NONE_ENROLLED',
  'BIOMETRIC_ERROR_NO_HARDWARE',
])('authenticate reports %s as not enrolled', async error => {
  mockIsSensorAvailable.mockResolvedValue({ available: false, error });

  expect(await authenticator.authenticate('Unlock')).toBe('notEnrolled');
});

test.each([describeIosError(-8), 'BIOMETRIC_ERROR_HW_UNAVAILABLE', undefined])(
  'authenticate stays locked for the sensor error %s',
  async error => {
    mockIsSensorAvailable.mockResolvedValue({ available: false, error });
    mockSimplePrompt.mockRejectedValue(new Error('Too many attempts'));

    expect(await authenticator.authenticate('Unlock')).toBe('failed');
  },
);
