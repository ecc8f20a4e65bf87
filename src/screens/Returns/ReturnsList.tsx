import { FlatList, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card/CardSegment';
import { Notice } from '../../components/Notice/Notice';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectSummary, type Scope } from '../../store/figures/figureSelectors';
import {
  selectGrowthByHolding,
  selectPeriod,
} from '../../store/figures/returnsSelectors';
import { SPACING } from '../../styles/tokens';
import { AllocationSection } from './AllocationSection';
import { BreakdownCard } from './BreakdownCard';
import { HoldingGrowthRow } from './HoldingGrowthRow';
import { PerformanceCard } from './PerformanceCard';
import { SectionHeading } from './SectionHeading';
import { YearGrowthSection } from './YearGrowthSection';

/** Each row solves for its yearly return, so the batches are small. */
const ROWS_PER_RENDER = 5;

/** Every section scrolls as the header of the virtualised list of holdings. */
export function ReturnsList({ scope }: { scope: Scope }) {
  const contentStyle = useScreenContentStyle();
  const { formatDate } = useFormatters();
  const { hasInvestments } = useAppSelector(state =>
    selectSummary(state, scope),
  );
  const period = useAppSelector(state => selectPeriod(state, scope));
  const rows = useAppSelector(state => selectGrowthByHolding(state, scope));

  const sections = (
    <View style={styles.sections}>
      <BreakdownCard scope={scope} />
      {hasInvestments ? (
        <PerformanceCard scope={scope} />
      ) : (
        <Notice
          tone="neutral"
          message="Everyday cash and loans have no growth or yearly return. Those appear once there is an investment here."
        />
      )}
      <AllocationSection scope={scope} />
      <YearGrowthSection scope={scope} />
      {rows.length > 0 && (
        <SectionHeading
          title="Growth by holding"
          explanation={`What each investment earned or lost since ${formatDate(period.start)}, best first.`}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.investment.holding.id}
      initialNumToRender={ROWS_PER_RENDER}
      maxToRenderPerBatch={ROWS_PER_RENDER}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={sections}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <HoldingGrowthRow growth={item} period={period} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg } });
