import { useCallback, useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { BrandGradient } from '../../components/BrandGradient/BrandGradient';
import { Button } from '../../components/Button/Button';
import { Logo } from '../../components/Logo/Logo';
import { Notice } from '../../components/Notice/Notice';
import { useAuthenticationMethodName } from '../../hooks/useAuthenticationMethodName';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppDispatch } from '../../hooks/useStore';
import { unlockApp } from '../../store/lock/lockThunks';
import { SPACING } from '../../styles/tokens';
import { useStyles } from './styles';

/** Prompts once when it appears, and again only on request. */
export function LockScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const methodName = useAuthenticationMethodName();
  const [hasFailed, setHasFailed] = useState(false);
  useBackButton(BackHandler.exitApp);

  const handleUnlock = useCallback(async () => {
    setHasFailed((await dispatch(unlockApp())) === 'failed');
  }, [dispatch]);

  useEffect(() => {
    void handleUnlock();
  }, [handleUnlock]);

  return (
    <BrandGradient
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        styles.lockPage,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}>
      <View style={styles.lockMessage}>
        <Logo size={80} />
        <AppText role="heading" variant="heading" align="center">
          Kinworth is locked
        </AppText>
        <AppText color="headerTextSecondary" align="center">
          Unlock with {methodName} to continue.
        </AppText>
      </View>
      {hasFailed && (
        <Notice tone="negative" message="That did not unlock it. Try again." />
      )}
      <Button label="Unlock" icon="lock-open" onPress={handleUnlock} />
    </BrandGradient>
  );
}
