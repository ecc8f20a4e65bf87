import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../styles/tones';
import { useTheme } from '../../styles/useTheme';
import { Icon, type IconName } from '../Icon/Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
  /** Color values that replace those of `tone`. */
  customColors?: { foreground: string; background: string };
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  shape = 'square',
  customColors,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
    backgroundColor: customColors?.background ?? colors[background],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.4)}
        color={foreground}
        customColor={customColors?.foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
