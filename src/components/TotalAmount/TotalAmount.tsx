import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Cents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { FONT, SCREEN_MARGIN } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';

const MAX_FONT_SIZE = 40;
const FRACTION_SCALE = 0.6;
/** A generous average width of a character, relative to the font size. */
const CHARACTER_WIDTH = 0.6;

interface TotalAmountProps {
  amount: Cents;
  /** Spoken before the amount, such as `Total value`. */
  label: string;
}

/** The headline figure of a screen. It shrinks to fit the screen's width. */
export function TotalAmount({ amount, label }: TotalAmountProps) {
  const { whole, fraction } = useFormatters().formatMoneyParts(amount);
  const availableWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
  const characterCount = whole.length + fraction.length * FRACTION_SCALE;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor(availableWidth / (characterCount * CHARACTER_WIDTH)),
  );

  return (
    <AppText
      aria-label={`${label} ${whole}${fraction}`}
      allowFontScaling={false}
      style={[styles.text, { fontSize }]}>
      {whole}
      <AppText
        color="headerTextSecondary"
        allowFontScaling={false}
        style={[styles.text, { fontSize: fontSize * FRACTION_SCALE }]}>
        {fraction}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT.bold, lineHeight: 50, letterSpacing: -0.5 },
});
