import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { describeRow, RowContent, type RowContentProps } from './RowContent';
import { useStyles } from './styles';

interface OptionRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled,
  ...content
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={describeRow(content)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      <RowContent {...content} />
      <View
        style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="check" size={11} color="onPrimary" />}
      </View>
    </Touchable>
  );
}
