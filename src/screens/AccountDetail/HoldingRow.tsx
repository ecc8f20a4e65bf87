import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { OwnerChip } from '../../components/Owner/OwnerChip';
import { useOwner } from '../../components/Owner/useOwner';
import { Row } from '../../components/Row/Row';
import {
  describeRow,
  type RowContentProps,
} from '../../components/Row/RowContent';
import { StaleMarker } from '../../components/StaleMarker/StaleMarker';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import { calculateSummary } from '../../domain/figures/summary';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

function describeLastUpdate(
  { holding, latestValuation, isStale }: HoldingFigures,
  { formatAge, formatRecentDate, formatDate }: Formatters,
): string {
  if (!latestValuation) {
    return 'No value yet';
  }
  const { date } = latestValuation;
  if (holding.archived) {
    return `Closed ${formatDate(date)}`;
  }
  return isStale ? formatAge(date) : formatRecentDate(date);
}

/** A closed holding is worth nothing, so its row shows the gain that it left. */
function getAmountProps(
  figures: HoldingFigures,
  formatters: Formatters,
): Partial<RowContentProps> {
  if (!figures.holding.archived) {
    const { units, price } = figures.latestValuation ?? {};
    return {
      amount: formatters.formatMoney(figures.value),
      detail:
        units && price
          ? `${formatters.formatUnits(units)} × ${formatters.formatPrice(price)}`
          : undefined,
    };
  }
  const { hasInvestments, gain, gainPercent } = calculateSummary([figures]);
  return hasInvestments
    ? {
        amount: formatters.formatSignedMoney(gain),
        amountColor: getSignColor(gain),
        detail: `gain, ${formatters.formatSignedPercent(gainPercent)}`,
      }
    : {};
}

interface HoldingRowProps {
  figures: HoldingFigures;
}

function HoldingRowContent({ figures }: HoldingRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { holding, isStale } = figures;
  const owner = useOwner(holding.ownerPersonId);
  const lastUpdate = describeLastUpdate(figures, formatters);
  const content = {
    title: holding.name,
    ...getAmountProps(figures, formatters),
  };

  return (
    <Row
      {...content}
      subtitle={
        <View style={styles.subtitle}>
          <OwnerChip ownerPersonId={holding.ownerPersonId} />
          {isStale ? (
            <StaleMarker label={lastUpdate} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {lastUpdate}
            </AppText>
          )}
        </View>
      }
      accessibilityLabel={describeRow({
        ...content,
        subtitle: owner ? `${owner.name}, ${lastUpdate}` : lastUpdate,
      })}
      onPress={() =>
        navigation.navigate('HoldingDetail', { holdingId: holding.id })
      }
    />
  );
}

export const HoldingRow = memo(HoldingRowContent);

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
