import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity, DayActivity } from '@/api/generated';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';
import { formatNumber } from '@/utils/locale';

import { DailyChart } from './DailyChart';
import { formatDay, formatMetric, type Metric, metrics } from './metrics';

function findPeakDay(metric: Metric, days: DayActivity[]): DayActivity {
  return days.reduce((peakDay, day) =>
    (metric.getValue(day) ?? -1) > (metric.getValue(peakDay) ?? -1) ? day : peakDay,
  );
}

/** One chart per metric. Pointing at a day in any of them shows that day's value in all. */
export function MetricCharts({ activity: { total, days } }: { activity: Activity }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const activeDay = activeIndex === null ? undefined : days[activeIndex];
  const counts = {
    completedCount: formatNumber(total.completedCount),
    cancelledCount: formatNumber(total.cancelledCount),
    noDriverCount: formatNumber(total.noDriverCount),
  };

  return (
    <View style={styles.grid}>
      {metrics.map((metric) => {
        const title = t(`activity.metrics.${metric.name}`);
        const peakDay = findPeakDay(metric, days);
        return (
          <View key={metric.name} testID={`metric-${metric.name}`} style={styles.card}>
            <View style={styles.header}>
              <View style={styles.total}>
                <Text role="heading" variant="label" weight="medium" color="textSecondary">
                  {title}
                </Text>
                <Text variant="display">{formatMetric(metric, total)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`activity.captions.${metric.name}`, counts)}
                </Text>
              </View>
              {activeDay && (
                <View style={styles.readout}>
                  <Text variant="caption" color="textSecondary" align="right">
                    {formatDay(activeDay.date)}
                  </Text>
                  <Text weight="semibold" align="right" isTabular>
                    {formatMetric(metric, activeDay)}
                  </Text>
                </View>
              )}
            </View>
            <DailyChart
              label={t('activity.chartSummary', {
                metric: title,
                value: formatMetric(metric, peakDay),
                day: formatDay(peakDay.date),
              })}
              metric={metric}
              days={days}
              activeIndex={activeIndex}
              onActiveIndexChange={setActiveIndex}
            />
          </View>
        );
      })}
    </View>
  );
}

export function MetricChartsSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.grid}>
      {metrics.map(({ name }) => (
        <View key={name} style={styles.card}>
          <Skeleton width="25%" />
          <Skeleton width="40%" height={40} />
          <Skeleton height={168} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  total: { flex: 1 },
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
}));
