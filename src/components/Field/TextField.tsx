import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { FocusedFieldContext } from '../KeyboardAwareScrollView/KeyboardAwareScrollView';
import { Field, type FieldLabelProps } from './Field';
import { useStyles } from './styles';

export interface TextFieldProps
  extends FieldLabelProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  onFocus?: () => void;
  onBlur?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a narrow field in a list row, which shows `error` itself. */
  isCompact?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  onFocus,
  onBlur,
  leading,
  trailing,
  isCompact = false,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    setFocusedField(fieldRef.current);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    setFocusedField(null);
    onBlur?.();
  }

  return (
    <Field
      ref={fieldRef}
      label={label}
      isLabelHidden={isLabelHidden}
      isMessageHidden={isCompact}
      isOptional={isOptional}
      hint={hint}
      error={error}>
      <View
        style={[
          styles.box,
          isCompact && styles.compactBox,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.text}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoComplete="off"
          submitBehavior={
            inputProps.returnKeyType === 'next' ? 'submit' : undefined
          }
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            isCompact && styles.compactInput,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
