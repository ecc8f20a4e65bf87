import { SwitchRow } from '../../components/Row/SwitchRow';
import { useAuthenticationMethodName } from '../../hooks/useAuthenticationMethodName';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { AuthenticationResult } from '../../services/Authenticator';
import { setAppLock } from '../../store/lock/lockThunks';
import { selectSettings } from '../../store/selectors';
import { toastShown } from '../../store/toast/toastSlice';

const FAILURE_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  notEnrolled: 'Set up a screen lock in this phone’s settings first.',
  failed: 'The phone could not confirm that it is you. Try again.',
};

export function AppLockRow() {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectSettings(state).appLock);
  const methodName = useAuthenticationMethodName();

  async function handleChange(appLock: boolean) {
    const message = FAILURE_MESSAGES[await dispatch(setAppLock(appLock))];
    if (message) {
      dispatch(toastShown({ message }));
    }
  }

  return (
    <SwitchRow
      icon="fingerprint"
      title="App lock"
      subtitle={`Unlock with ${methodName}`}
      isOn={isOn}
      onChange={handleChange}
    />
  );
}
