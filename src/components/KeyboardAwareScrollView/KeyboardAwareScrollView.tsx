import { createContext, useCallback, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { SPACING } from '../../styles/tokens';

/** A field passes its container when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => {},
);

/** Keeps the focused field, with its label and error, inside the viewport. */
export function KeyboardAwareScrollView({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 }).current;

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const lowestOffset = top + height + SPACING.md - viewport.height;
        const highestOffset = top - SPACING.md;
        const y = Math.max(
          0,
          Math.min(highestOffset, Math.max(lowestOffset, viewport.top)),
        );
        if (y !== viewport.top) {
          scrollViewRef.current?.scrollTo({ y });
        }
      },
    );
  }, [viewport]);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      contentContainerStyle={styles.grow}
      onScroll={event => {
        viewport.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
      {...scrollViewProps}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.grow, contentContainerStyle]}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
