import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  /** Null selects nothing, for a question without a default. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
