import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `header` is for a gradient or tinted header; `plain` has no circle. */
  variant?: 'filled' | 'header' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon
        name={icon}
        color={variant === 'plain' ? 'textSecondary' : 'text'}
      />
    </Touchable>
  );
}
