import { View } from 'react-native';
import { Field } from '../../components/Field/Field';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { BRAND, PERSON_COLORS } from '../../styles/theme';
import { useStyles } from './styles';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const styles = useStyles();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {PERSON_COLORS.map(({ name, value: color }) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={styles.swatchCell}>
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {isSelected && (
                    <Icon name="check" size={14} customColor={BRAND.ink} />
                  )}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
