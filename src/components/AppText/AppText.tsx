import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ThemeColor } from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { minWidth: 0 } });
