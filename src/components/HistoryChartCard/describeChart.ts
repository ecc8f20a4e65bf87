import type { ChartPoint } from '../../domain/figures/chartPoints';
import type { Formatters } from '../../hooks/useFormatters';

function describeTrend(first: ChartPoint, last: ChartPoint): string {
  if (first.total === last.total) {
    return 'Unchanged';
  }
  return first.total < last.total ? 'Up' : 'Down';
}

/** Returns what a screen reader says in place of the chart. `last` is today. */
export function describeChart(
  { first, last }: { first: ChartPoint; last: ChartPoint },
  { subject, baselineLabel }: { subject: string; baselineLabel: string | null },
  { formatMoney, formatDate, areAmountsHidden }: Formatters,
): string {
  const sentences = [`${subject} over time`];
  if (first !== last) {
    const startDate = formatDate(first.date);
    sentences.push(
      areAmountsHidden
        ? `${describeTrend(first, last)} since ${startDate}`
        : `${describeTrend(first, last)} from ${formatMoney(first.total)} on ${startDate}`,
    );
  }
  if (!areAmountsHidden) {
    sentences.push(`${formatMoney(last.total)} today`);
    if (baselineLabel !== null) {
      sentences.push(
        `${baselineLabel} ${formatMoney(last.totalExcludingGain)}`,
      );
    }
  }
  return `${sentences.join('. ')}.`;
}
