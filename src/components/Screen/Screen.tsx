import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/tokens';
import { OpenSheetCountContext } from '../Sheet/OpenSheetCountContext';
import { Toast } from '../Toast/Toast';
import { useStyles } from './styles';

interface ScreenProps {
  /** Stays in place above the content. Usually a ScreenHeader. */
  header?: ReactNode;
  /** A ScreenScrollView, or a list styled with `useScreenContentStyle`. */
  children: ReactNode;
  /** Stays in place under the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /**
   * The open sheet. A sheet is part of the screen, not a native modal, so that
   * the app lock covers it.
   */
  sheet?: ReactNode;
}

export function Screen({
  header,
  children,
  footer,
  floatingButton,
  sheet,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  const bottomSpace = Math.max(insets.bottom, SPACING.sm) + SPACING.sm;

  useEffect(() => {
    if (hasOpenSheet) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [navigation, hasOpenSheet]);

  return (
    // The keyboard covers the bottom inset, which the content already leaves free.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <View style={styles.fill}>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={styles.fill}>
          {header}
          <View style={styles.fill}>
            {children}
            <View
              style={[
                styles.floatingBar,
                { bottom: footer ? SPACING.md : bottomSpace },
              ]}>
              <Toast />
              {floatingButton}
            </View>
          </View>
          {footer && (
            <View style={[styles.footer, { paddingBottom: bottomSpace }]}>
              {footer}
            </View>
          )}
        </View>
        <OpenSheetCountContext value={setOpenSheetCount}>
          {sheet}
        </OpenSheetCountContext>
      </View>
    </KeyboardAvoidingView>
  );
}
