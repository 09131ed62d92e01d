import type { ActivityFigures } from '@/api/generated';
import { formatParisDate } from '@/utils/dates';
import { formatNumber, NO_BREAK_SPACE } from '@/utils/locale';
import { formatCents } from '@/utils/money';
import { formatWholeEuros } from '@/utils/wholeEuros';

import { MISSING_VALUE } from '../queries';

export interface Metric {
  name: 'orders' | 'revenue' | 'wait' | 'noDriverRate';
  /** Totals are drawn as bars; averages and rates as a line. */
  chartKind: 'bar' | 'line';
  color: 'accent' | 'warning';
  /** Smallest interval between two ticks of the value axis. */
  minTickStep: number;
  /** Returns null when `figures` has no order to measure. */
  getValue: (figures: ActivityFigures) => number | null;
  formatValue: (value: number) => string;
  /** Defaults to `formatValue`. */
  formatTick?: (value: number) => string;
}

export const metrics: Metric[] = [
  {
    name: 'orders',
    chartKind: 'bar',
    color: 'accent',
    minTickStep: 1,
    getValue: ({ orderCount }) => orderCount,
    formatValue: formatNumber,
  },
  {
    name: 'revenue',
    chartKind: 'bar',
    color: 'accent',
    minTickStep: 100,
    getValue: ({ revenueCents }) => revenueCents,
    formatValue: formatCents,
    formatTick: formatWholeEuros,
  },
  {
    name: 'wait',
    chartKind: 'line',
    color: 'accent',
    minTickStep: 1,
    getValue: ({ averageWaitS }) => (averageWaitS === null ? null : averageWaitS / 60),
    formatValue: (minutes) =>
      `${formatNumber(minutes, { maximumFractionDigits: 1 })}${NO_BREAK_SPACE}min`,
  },
  {
    name: 'noDriverRate',
    chartKind: 'line',
    color: 'warning',
    minTickStep: 0.01,
    getValue: ({ orderCount, noDriverCount }) => (orderCount ? noDriverCount / orderCount : null),
    formatValue: (rate) => formatNumber(rate, { style: 'percent', maximumFractionDigits: 1 }),
  },
];

export function formatMetric(metric: Metric, figures: ActivityFigures): string {
  const value = metric.getValue(figures);
  return value === null ? MISSING_VALUE : metric.formatValue(value);
}

/** `date` is a calendar day ("2027-03-26"); its midnight in UTC falls on the same day in Paris. */
export function formatDay(date: string): string {
  return formatParisDate(date, 'EEE d MMM');
}
