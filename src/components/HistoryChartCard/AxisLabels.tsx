import type { ComponentProps } from 'react';
import { View } from 'react-native';
import {
  getMonth,
  getYear,
  type CalendarDate,
} from '../../domain/dates/calendarDate';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText/AppText';
import {
  calculateDateTicks,
  getDateFraction,
  type DateRange,
} from './chartAxes';
import { DATE_LABEL_WIDTH, useStyles } from './styles';

/** The distance that keeps a centred label clear of the first and last labels. */
const START_CLEARANCE = 70;
const END_CLEARANCE = 54;

// The plot has a fixed size. The card's spoken summary gives the same figures.
function AxisLabel({ style, ...textProps }: ComponentProps<typeof AppText>) {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      allowFontScaling={false}
      style={[styles.axisLabel, style]}
      {...textProps}
    />
  );
}

export function ValueAxisLabels({ ticks }: { ticks: readonly number[] }) {
  const styles = useStyles();
  const { formatCompactNumber } = useFormatters();
  return (
    <View style={styles.valueAxis}>
      {ticks.map(tick => (
        <AxisLabel key={tick}>{formatCompactNumber(tick)}</AxisLabel>
      ))}
    </View>
  );
}

interface DateAxisLabelsProps {
  /** Ends today. */
  range: DateRange;
  plotWidth: number;
}

export function DateAxisLabels({ range, plotWidth }: DateAxisLabelsProps) {
  const styles = useStyles();
  const { formatMonth, formatMonthAndYear } = useFormatters();
  const getX = (date: CalendarDate) => getDateFraction(date, range) * plotWidth;
  const hasLength = range.start !== range.end;
  const ticks = calculateDateTicks(range, plotWidth / DATE_LABEL_WIDTH).filter(
    date =>
      hasLength &&
      getX(date) >= START_CLEARANCE &&
      getX(date) <= plotWidth - END_CLEARANCE,
  );

  return (
    <View style={[styles.dateAxis, { width: plotWidth }]}>
      {hasLength && <AxisLabel>{formatMonthAndYear(range.start)}</AxisLabel>}
      {ticks.map(date => (
        <AxisLabel
          key={date}
          align="center"
          style={[
            styles.dateLabel,
            { left: getX(date) - DATE_LABEL_WIDTH / 2 },
          ]}>
          {getMonth(date) === 1 ? getYear(date) : formatMonth(date)}
        </AxisLabel>
      ))}
      <AxisLabel
        align={hasLength ? 'right' : 'center'}
        style={[styles.dateLabel, { width: plotWidth }]}>
        Today
      </AxisLabel>
    </View>
  );
}
