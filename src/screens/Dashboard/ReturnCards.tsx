import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge/Badge';
import { RowGroup } from '../../components/Card/RowGroup';
import { Columns } from '../../components/Columns/Columns';
import { Icon } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { Row } from '../../components/Row/Row';
import { toPercent } from '../../domain/returns/annualRate';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectAnnualRate,
  selectSummary,
} from '../../store/figures/figureSelectors';
import { getSignTone } from '../../styles/tones';
import { MetricCard, useMetricLayout } from './MetricCard';

export function ReturnCards({ viewId }: { viewId: string | undefined }) {
  const navigation = useNavigation();
  const { formatMoney, formatSignedMoney, formatSignedPercent } =
    useFormatters();
  const summary = useAppSelector(state => selectSummary(state, { viewId }));
  const rate = useAppSelector(state => selectAnnualRate(state, { viewId }));

  const gain = formatSignedMoney(summary.gain);
  const gainPercent = formatSignedPercent(summary.gainPercent);
  const secondMetric =
    rate === null
      ? {
          label: summary.hasWithdrawals ? 'Net paid in' : 'Paid in',
          value: formatMoney(summary.netContribution),
        }
      : { label: 'Yearly return', value: formatSignedPercent(toPercent(rate)) };
  const { fontSize, minCardWidth } = useMetricLayout([
    gain,
    secondMetric.value,
  ]);

  function handlePress() {
    navigation.navigate('Returns', { viewId });
  }

  if (!summary.hasInvestments) {
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon="chart-pie" />}
          title="Changes and allocation"
          subtitle="Cash and loans have no gain"
          hasChevron
          onPress={handlePress}
        />
      </RowGroup>
    );
  }
  return (
    <Columns minColumnWidth={minCardWidth}>
      <MetricCard
        label="Gain"
        value={gain}
        fontSize={fontSize}
        accessibilityLabel={`Gain, ${gain}, ${gainPercent}`}
        accessory={
          <Badge
            label={gainPercent}
            tone={getSignTone(summary.gainPercent ?? 0)}
          />
        }
        onPress={handlePress}
      />
      <MetricCard
        {...secondMetric}
        fontSize={fontSize}
        accessibilityLabel={`${secondMetric.label}, ${secondMetric.value}`}
        accessory={
          <Icon name="chevron-right" size={12} color="textSecondary" />
        }
        onPress={handlePress}
      />
    </Columns>
  );
}
