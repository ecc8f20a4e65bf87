import ReactNativeBiometrics from 'react-native-biometrics';
import type {
  AuthenticationMethod,
  AuthenticationResult,
  Authenticator,
} from '../services/Authenticator';

const METHOD_BY_BIOMETRY_TYPE = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

// The library reports errors as text: an NSError's description on iOS, and a
// BiometricManager constant's name on Android.
const IOS_PASSCODE_NOT_SET = /Code=-5\b/;
const IOS_SYSTEM_CANCEL = /Code=-4\b/;
const ANDROID_NOT_ENROLLED = /^BIOMETRIC_ERROR_(NONE_ENROLLED|NO_HARDWARE)$/;

async function getMethod(): Promise<AuthenticationMethod> {
  try {
    const sensor = await new ReactNativeBiometrics().isSensorAvailable();
    return sensor.available && sensor.biometryType
      ? METHOD_BY_BIOMETRY_TYPE[sensor.biometryType]
      : 'passcode';
  } catch {
    return 'passcode';
  }
}

/** Android 10 and earlier ignore `allowDeviceCredentials`. */
async function authenticate(
  promptMessage: string,
): Promise<AuthenticationResult> {
  const biometrics = new ReactNativeBiometrics({
    allowDeviceCredentials: true,
  });
  try {
    const { error = '' } = await biometrics.isSensorAvailable();
    if (IOS_PASSCODE_NOT_SET.test(error) || ANDROID_NOT_ENROLLED.test(error)) {
      return 'notEnrolled';
    }
    const { success } = await biometrics.simplePrompt({ promptMessage });
    return success ? 'authenticated' : 'cancelled';
  } catch (error) {
    return IOS_SYSTEM_CANCEL.test(String(error)) ? 'cancelled' : 'failed';
  }
}

export function createAuthenticator(): Authenticator {
  return { getMethod, authenticate };
}
