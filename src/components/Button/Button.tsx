import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSingleFlight, type Action } from '../../hooks/useSingleFlight';
import type { ThemeColor } from '../../styles/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  subtle: 'text',
  destructive: 'onNegative',
  text: 'text',
  destructiveText: 'negative',
} satisfies Record<string, ThemeColor>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores taps. */
  onPress: Action;
  variant?: keyof typeof LABEL_COLORS;
  /** A pill is as wide as its label. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { run, isPending } = useSingleFlight(onPress);
  const color = LABEL_COLORS[variant];
  const isPill = shape === 'pill';
  const showsSpinner = isBusy || isPending;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={isBusy ? undefined : run}
      style={[styles.touchArea, style]}>
      <View style={[styles.content, styles[shape], styles[variant]]}>
        {showsSpinner && (
          <ActivityIndicator size="small" color={colors[color]} />
        )}
        {icon && !showsSpinner && (
          <Icon name={icon} size={isPill ? 12 : 15} color={color} />
        )}
        <AppText
          variant={isPill ? 'bodyStrong' : 'button'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
