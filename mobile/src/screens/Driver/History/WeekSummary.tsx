import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayFigures } from '@/api/generated';
import { BarChart } from '@/components/BarChart';
import { spacing } from '@/theme';
import { formatRelativeDay, formatWeekday } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { formatWholeEuros } from '@/utils/wholeEuros';

import { Figures } from '../Figures';

export function WeekSummary({ days }: { days: DayFigures[] }) {
  const { t } = useTranslation('driver');
  const sumField = (field: Exclude<keyof DayFigures, 'date'>) =>
    days.reduce((sum, day) => sum + day[field], 0);
  const totals = {
    orderCount: sumField('orderCount'),
    distanceM: sumField('distanceM'),
    revenueCents: sumField('revenueCents'),
  };
  // A date without a time parses as midnight UTC, which is the same day in Paris.
  const bars = days.map(({ date, revenueCents, orderCount }) => ({
    key: date,
    label: formatWeekday(date).replace('.', ''),
    value: revenueCents,
    accessibilityLabel: [
      formatRelativeDay(date),
      formatCents(revenueCents),
      t('figures.orderCount', { count: orderCount }),
    ].join(', '),
  }));
  return (
    <Figures title={t('history.week')} figures={totals}>
      <View style={styles.chart}>
        <BarChart
          label={t('history.chart')}
          bars={bars}
          formatValue={formatWholeEuros}
          height={96}
        />
      </View>
    </Figures>
  );
}

const styles = StyleSheet.create({ chart: { marginTop: spacing.md } });
