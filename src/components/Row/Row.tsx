import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { describeRow, RowContent, type RowContentProps } from './RowContent';
import { useStyles } from './styles';

interface RowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Defaults to the row's strings, joined with commas. */
  accessibilityLabel?: string;
}

export function Row({
  onPress,
  hasChevron = false,
  isDisabled,
  accessibilityLabel,
  ...content
}: RowProps) {
  const styles = useStyles();
  const label = accessibilityLabel ?? describeRow(content);

  if (!onPress) {
    // A control in `trailing` must stay reachable, so the row is not one element.
    const isOneElement = content.trailing === undefined;
    return (
      <View
        accessible={isOneElement}
        aria-label={isOneElement ? label : undefined}
        style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      <RowContent {...content} />
      {hasChevron && (
        <Icon name="chevron-right" size={12} color="textSecondary" />
      )}
    </Touchable>
  );
}
