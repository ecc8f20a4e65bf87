import { View } from 'react-native';
import type { Cents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

interface TrendPillProps {
  amount: Cents;
  /** Follows the amount, such as `since Dec 31`. */
  caption: string;
}

/** A signed amount with its trend icon, for a gradient or tinted header. */
export function TrendPill({ amount, caption }: TrendPillProps) {
  const styles = useStyles();
  const amountText = useFormatters().formatSignedMoney(amount);
  const color = getSignColor(amount);
  return (
    <View
      accessible
      aria-label={`${amountText} ${caption}`}
      style={styles.pill}>
      {amount !== 0n && (
        <Icon
          name={amount > 0n ? 'arrow-trend-up' : 'arrow-trend-down'}
          size={11}
          color={color}
        />
      )}
      <AppText variant="label" color={color}>
        {amountText}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}
