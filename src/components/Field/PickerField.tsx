import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { FocusedFieldContext } from '../KeyboardAwareScrollView/KeyboardAwareScrollView';
import { Touchable } from '../Touchable/Touchable';
import { Field, type FieldLabelProps } from './Field';
import { useStyles } from './styles';

interface PickerFieldProps extends FieldLabelProps {
  /** The current choice, or null to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  isOpen?: boolean;
  onPress: () => void;
  /** Adds a button that clears the choice. */
  onClear?: () => void;
  /** Rendered under the box, such as an inline picker. */
  children?: ReactNode;
}

/** Looks like a text field, and opens a picker when tapped. */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon = 'chevron-right',
  isOpen = false,
  onPress,
  onClear,
  children,
  ...labelProps
}: PickerFieldProps) {
  const styles = useStyles();
  const isClearable = onClear !== undefined && text !== null;
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (isOpen) {
      setFocusedField(fieldRef.current);
      return () => setFocusedField(null);
    }
  }, [isOpen, setFocusedField]);

  return (
    <Field ref={fieldRef} {...labelProps}>
      <View
        style={[
          styles.box,
          isOpen && styles.focusedBox,
          labelProps.error !== undefined && styles.invalidBox,
        ]}>
        <Touchable
          aria-label={`${labelProps.label}, ${text ?? placeholder}`}
          onPress={() => onPress()}
          style={styles.pickerButton}>
          <AppText
            variant="input"
            color={text === null ? 'textSecondary' : 'text'}
            style={styles.pickerText}>
            {text ?? placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} size={14} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <View style={styles.trailingButton}>
            <IconButton
              icon="circle-xmark"
              label={`Clear ${labelProps.label}`}
              variant="plain"
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {children}
    </Field>
  );
}
