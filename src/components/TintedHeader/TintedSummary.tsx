import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AccountType } from '../../domain/household/entities';
import { ACCOUNT_TYPE_TINTS, applyOpacity } from '../../styles/theme';
import { ACCOUNT_TYPE_ICONS } from '../AccountTypeTile/AccountTypeTile';
import { Icon } from '../Icon/Icon';
import { useStyles, useTintStyle } from './styles';

interface TintedSummaryProps {
  accountType: AccountType;
  /** A caption, a TotalAmount and a row with a TrendPill. */
  children: ReactNode;
}

export function TintedSummary({ accountType, children }: TintedSummaryProps) {
  const styles = useStyles();
  const tintStyle = useTintStyle(accountType);
  return (
    <View style={styles.container}>
      <View style={[styles.overscroll, tintStyle]} />
      <View style={[styles.summary, tintStyle]}>
        <View style={styles.watermark}>
          <Icon
            name={ACCOUNT_TYPE_ICONS[accountType]}
            size={132}
            customColor={applyOpacity(ACCOUNT_TYPE_TINTS[accountType], 0.2)}
          />
        </View>
        {children}
      </View>
    </View>
  );
}
