import { useDeferredValue, useMemo, useState } from 'react';
import {
  filterChartPoints,
  type ChartPoint,
} from '../../domain/figures/chartPoints';
import type { Summary } from '../../domain/figures/summary';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectChartPoints,
  selectSummary,
  selectTimeRange,
  type Scope,
} from '../../store/figures/figureSelectors';
import { selectToday } from '../../store/selectors';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { TimeRangeControl } from '../TimeRangeControl/TimeRangeControl';
import { ChartHeader } from './ChartHeader';
import { ChartPlot } from './ChartPlot';
import { describeChart } from './describeChart';

/** Without investments there is no gain, so both lines would be the same. */
function getBaselineLabel({ hasInvestments, hasCash, hasLoans }: Summary) {
  if (!hasInvestments) {
    return null;
  }
  return hasCash || hasLoans ? 'Without gain' : 'Paid in';
}

function negateChartPoints(points: readonly ChartPoint[]): ChartPoint[] {
  return points.map(({ date, total, totalExcludingGain }) => ({
    date,
    total: -total,
    totalExcludingGain: -totalExcludingGain,
  }));
}

interface HistoryChartCardProps {
  scope: Scope;
  /** Draws the scope, a loan, as the positive amount owed. */
  showsAmountOwed?: boolean;
}

/**
 * The value of `scope` over time, as wide as the screen's content. Renders
 * nothing when the scope has no valuation.
 */
export function HistoryChartCard({
  scope,
  showsAmountOwed = false,
}: HistoryChartCardProps) {
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const period = useAppSelector(selectTimeRange);
  // Redrawing is the costliest part of a save, so it runs in the background.
  const allPoints = useDeferredValue(
    useAppSelector(state => selectChartPoints(state, scope)),
  );
  const hasLine = allPoints.length > 1;
  const baselineLabel = useAppSelector(state =>
    hasLine ? getBaselineLabel(selectSummary(state, scope)) : null,
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = useMemo(() => {
    const pointsInRange = filterChartPoints(allPoints, period, today);
    return showsAmountOwed ? negateChartPoints(pointsInRange) : pointsInRange;
  }, [allPoints, period, today, showsAmountOwed]);

  const subject = showsAmountOwed ? 'Amount owed' : 'Value';
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return null;
  }
  return (
    <Card>
      <ChartHeader
        baselineLabel={baselineLabel}
        selectedPoint={
          selectedIndex === null ? undefined : points[selectedIndex]
        }
      />
      <ChartPlot
        points={points}
        range={{ start: first.date, end: last.date }}
        hasBaseline={baselineLabel !== null}
        label={describeChart(
          { first, last },
          { subject, baselineLabel },
          formatters,
        )}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {hasLine ? (
        <TimeRangeControl />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          The line starts here and gains a point every month.
        </AppText>
      )}
    </Card>
  );
}
