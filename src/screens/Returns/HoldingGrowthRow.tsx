import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { useOwner } from '../../components/Owner/useOwner';
import { Row } from '../../components/Row/Row';
import {
  calculateAnnualRate,
  toPercent,
} from '../../domain/returns/annualRate';
import type { HoldingGrowth } from '../../domain/returns/growth';
import type { Period } from '../../domain/returns/period';
import { useFormatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';

interface HoldingGrowthRowProps {
  growth: HoldingGrowth;
  period: Period;
}

export const HoldingGrowthRow = memo(function HoldingGrowthRowContent({
  growth: { investment, periodGain },
  period,
}: HoldingGrowthRowProps) {
  const navigation = useNavigation();
  const { formatSignedMoney, formatSignedPercent } = useFormatters();
  const { holding, account } = investment;
  const owner = useOwner(holding.ownerPersonId);
  // Solved here, so that only the rows on screen cost time.
  const percent = toPercent(calculateAnnualRate([investment], period));

  return (
    <Row
      leading={<AccountTypeTile type={account.type} />}
      title={holding.name}
      subtitle={[account.name, owner?.name, holding.archived && 'Closed']
        .filter(Boolean)
        .join(' · ')}
      amount={formatSignedMoney(periodGain)}
      amountColor={getSignColor(periodGain)}
      detail={
        percent === null ? undefined : `${formatSignedPercent(percent)} a year`
      }
      onPress={() =>
        navigation.navigate('HoldingDetail', { holdingId: holding.id })
      }
    />
  );
});
