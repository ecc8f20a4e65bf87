import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '../Touchable/Touchable';
import { describeRow, RowContent, type RowContentProps } from './RowContent';
import { THUMB_TRAVEL, useStyles } from './styles';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it is one large touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={describeRow(content)}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}
