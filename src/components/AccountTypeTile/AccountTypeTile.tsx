import type { AccountType } from '../../domain/household/entities';
import { ACCOUNT_TYPE_TINTS, applyOpacity } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';

export const ACCOUNT_TYPE_ICONS: Record<AccountType, IconName> = {
  broker: 'chart-line',
  bank: 'building-columns',
  pension: 'umbrella-beach',
  deposit: 'vault',
  property: 'house',
  loan: 'hand-holding-dollar',
  other: 'shapes',
};

interface AccountTypeTileProps {
  type: AccountType;
  size?: number;
}

export function AccountTypeTile({ type, size }: AccountTypeTileProps) {
  const { accountTypeColors } = useTheme();
  return (
    <IconTile
      icon={ACCOUNT_TYPE_ICONS[type]}
      size={size}
      customColors={{
        foreground: accountTypeColors[type],
        background: applyOpacity(ACCOUNT_TYPE_TINTS[type], 0.22),
      }}
    />
  );
}
