import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/Card/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { hasMultiplePeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectScopeHoldings,
  type Scope,
} from '../../store/figures/figureSelectors';
import { selectBalanceSheet } from '../../store/figures/returnsSelectors';
import { selectPeople } from '../../store/selectors';
import { SPACING } from '../../styles/tokens';
import { AllocationRing } from './AllocationRing';
import { AllocationRow } from './AllocationRow';
import {
  listAllocationSlices,
  type AllocationDimension,
} from './allocationSlices';
import { BalanceSheetCard } from './BalanceSheetCard';
import { SectionHeading } from './SectionHeading';

const DIMENSIONS = [
  { value: 'type', label: 'Type' },
  { value: 'account', label: 'Account' },
  { value: 'person', label: 'Person' },
] as const;

export function AllocationSection({ scope }: { scope: Scope }) {
  const [dimension, setDimension] = useState<AllocationDimension>('type');
  const people = useAppSelector(selectPeople);
  const holdings = useAppSelector(state => selectScopeHoldings(state, scope));
  const balance = useAppSelector(state => selectBalanceSheet(state, scope));
  const slices = useMemo(
    () => listAllocationSlices(holdings, dimension, people),
    [holdings, dimension, people],
  );
  const hasAssets = slices.length > 0;

  return (
    <View>
      <SectionHeading
        title="Allocation"
        explanation={
          hasAssets
            ? 'How what you own is spread today.'
            : 'Nothing that you own here has a value today, so there are no shares to show.'
        }
      />
      <View style={styles.cards}>
        {hasAssets && (
          <Card style={styles.shares}>
            <SegmentedControl
              label="Allocation by"
              options={DIMENSIONS.filter(
                ({ value }) => value !== 'person' || hasMultiplePeople(people),
              )}
              value={dimension}
              onChange={setDimension}
            />
            <AllocationRing slices={slices} assets={balance.assets} />
            <RowGroup variant="plain">
              {slices.map(slice => (
                <AllocationRow key={slice.key} slice={slice} />
              ))}
            </RowGroup>
          </Card>
        )}
        {balance.liabilities !== 0n && <BalanceSheetCard balance={balance} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.lg },
  shares: { gap: 0, paddingBottom: 2 },
});
