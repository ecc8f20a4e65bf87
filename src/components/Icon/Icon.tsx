import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ThemeColor } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

export type IconName = FontAwesome6SolidIconName | 'google-drive';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  /** A color value that replaces `color`. */
  customColor?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({
  name,
  size = 16,
  color = 'text',
  customColor,
}: IconProps) {
  const { colors } = useTheme();
  const glyphProps = {
    size,
    color: customColor ?? colors[color],
    'aria-hidden': true,
  };
  return name === 'google-drive' ? (
    <FontAwesome6 iconStyle="brand" name={name} {...glyphProps} />
  ) : (
    <FontAwesome6 iconStyle="solid" name={name} {...glyphProps} />
  );
}
