import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { RowGroup } from '../../components/Card/RowGroup';
import {
  TABLE_NAMES,
  type HouseholdTables,
  type TableName,
} from '../../domain/household/household';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles';

const TABLE_LABELS: Record<TableName, string> = {
  people: 'People',
  accounts: 'Accounts',
  holdings: 'Holdings',
  valuations: 'Values',
  cashFlows: 'Contributions',
  views: 'Views',
};

interface CountTableProps {
  /** Null when this phone's database cannot be read. */
  currentTables: HouseholdTables | null;
  restoredTables: HouseholdTables;
  restoredLabel: string;
}

export function CountTable({
  currentTables,
  restoredTables,
  restoredLabel,
}: CountTableProps) {
  const { formatInteger } = useFormatters();

  function renderRow(name: TableName) {
    const current = currentTables && formatInteger(currentTables[name].length);
    const restored = formatInteger(restoredTables[name].length);
    return (
      <View
        key={name}
        accessible
        aria-label={`${TABLE_LABELS[name]}. This phone: ${current ?? 'unknown'}. ${restoredLabel}: ${restored}`}
        style={styles.row}>
        <AppText variant="row" style={styles.name}>
          {TABLE_LABELS[name]}
        </AppText>
        <AppText color="textSecondary" style={styles.count}>
          {current ?? '—'}
        </AppText>
        <AppText variant="amount" style={styles.count}>
          {restored}
        </AppText>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.headings}>
        {['This phone', restoredLabel].map(heading => (
          <AppText
            key={heading}
            variant="label"
            color="textSecondary"
            style={styles.count}>
            {heading}
          </AppText>
        ))}
      </View>
      <RowGroup>{TABLE_NAMES.map(renderRow)}</RowGroup>
    </View>
  );
}
