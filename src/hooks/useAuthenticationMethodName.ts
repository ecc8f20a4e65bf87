import { useEffect, useState } from 'react';
import type { AuthenticationMethod } from '../services/Authenticator';
import { useServices } from './useServices';

const METHOD_NAMES: Record<AuthenticationMethod, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  biometrics: 'your fingerprint or face',
  passcode: 'your passcode',
};

/** Returns the words that follow "Unlock with". */
export function useAuthenticationMethodName(): string {
  const { authenticator } = useServices();
  const [method, setMethod] = useState<AuthenticationMethod>('passcode');

  useEffect(() => {
    void authenticator.getMethod().then(setMethod);
  }, [authenticator]);

  return METHOD_NAMES[method];
}
