import { View } from 'react-native';
import type { ThemeColor } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface FooterTotalProps {
  label: string;
  amount: string;
  amountColor?: ThemeColor;
}

/** The live result of a form, above its Save button. */
export function FooterTotal({ label, amount, amountColor }: FooterTotalProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${label}, ${amount}`}
      style={styles.footerTotal}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="heading" color={amountColor}>
        {amount}
      </AppText>
    </View>
  );
}
