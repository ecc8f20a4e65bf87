import { View } from 'react-native';
import type { AccountType } from '../../domain/household/entities';
import { ScreenHeader, type ScreenHeaderProps } from '../Screen/ScreenHeader';
import { useTintStyle } from './styles';

interface TintedHeaderProps extends ScreenHeaderProps {
  accountType: AccountType;
}

/** The fixed bar of a detail screen. A TintedSummary scrolls beneath it. */
export function TintedHeader({
  accountType,
  ...headerProps
}: TintedHeaderProps) {
  return (
    <View style={useTintStyle(accountType)}>
      <ScreenHeader buttonVariant="header" {...headerProps} />
    </View>
  );
}
