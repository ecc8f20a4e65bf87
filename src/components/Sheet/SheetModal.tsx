import { useContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { OpenSheetCountContext } from './OpenSheetCountContext';
import { useStyles } from './styles';

const ANIMATION_MS = 200;

interface SheetModalProps {
  label: string;
  children: ReactNode;
  isVisible: boolean;
  isFullHeight: boolean;
  onDismissRequest: () => void;
  onHidden: () => void;
}

/** The backdrop and the sliding panel; the only user of react-native-modal. */
export function SheetModal({
  label,
  children,
  isVisible,
  isFullHeight,
  onDismissRequest,
  onHidden,
}: SheetModalProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const setOpenSheetCount = useContext(OpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Modal
      coverScreen={false}
      isVisible={isVisible}
      useNativeDriver
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      onBackdropPress={onDismissRequest}
      onBackButtonPress={onDismissRequest}
      onModalHide={onHidden}
      style={[styles.modal, { paddingTop: insets.top + SPACING.sm }]}>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onDismissRequest}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          { paddingBottom: Math.max(insets.bottom, SPACING.sm) + SPACING.sm },
        ]}>
        {children}
      </View>
    </Modal>
  );
}
