import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { ColorDot } from '../ColorDot/ColorDot';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  dotColor?: string;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  dotColor,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {isSelected ? (
        <Icon name="check" size={11} color="onPrimary" />
      ) : (
        dotColor !== undefined && <ColorDot color={dotColor} />
      )}
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}
