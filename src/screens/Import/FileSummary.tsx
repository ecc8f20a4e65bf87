import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import type { ImportSummary } from '../../csv/import/plan/planImport';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from './styles';

interface FileSummaryProps {
  fileName: string;
  summary: ImportSummary;
}

export function FileSummary({ fileName, summary }: FileSummaryProps) {
  const styles = useStyles();
  const { formatDate, formatInteger } = useFormatters();
  const dates = [...new Set([summary.firstDate, summary.lastDate])];
  const dateRange = dates.flatMap(date => (date ? formatDate(date) : []));
  const counts = [
    { label: 'Holdings', count: summary.holdingCount },
    { label: 'Values', count: summary.valuationCount },
  ];
  if (summary.cashFlowCount > 0) {
    counts.push({ label: 'Contributions', count: summary.cashFlowCount });
  }
  return (
    <Card>
      <View style={styles.fileRow}>
        <IconTile icon="file-csv" tone="positive" />
        <View style={styles.fill}>
          <AppText variant="amount" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {dateRange.join(' – ') || 'No values to import'}
          </AppText>
        </View>
      </View>
      <View style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${formatInteger(count)}`}
            style={styles.count}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="heading">{formatInteger(count)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
