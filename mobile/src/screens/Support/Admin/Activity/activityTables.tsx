import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ActivityFigures, CityActivity, DayActivity } from '@/api/generated';
import { Text } from '@/components/Text';

import { type Column, DataTable, TwoLineCell } from '../../components/DataTable';
import { ProgressBar } from '../components/ProgressBar';
import { useCityNameLookup } from '../queries';
import { formatDay, formatMetric, metrics } from './metrics';

function buildMetricColumns(t: TFunction<'admin'>): Column<ActivityFigures>[] {
  return metrics.map((metric) => ({
    title: t(`activity.metrics.${metric.name}`),
    align: 'right',
    renderCell: (figures) => formatMetric(metric, figures),
  }));
}

export function DayTable({ days }: { days: DayActivity[] }) {
  const { t } = useTranslation('admin');
  const dayColumn: Column<DayActivity> = {
    title: t('activity.day'),
    renderCell: ({ date }) => <TwoLineCell title={formatDay(date)} />,
  };
  return (
    <DataTable
      label={t('activity.byDay')}
      columns={[dayColumn, ...buildMetricColumns(t)]}
      rows={[...days].reverse()}
      getRowKey={({ date }) => date}
    />
  );
}

export function CityTable({ cities }: { cities: CityActivity[] }) {
  const { t } = useTranslation('admin');
  const getCityName = useCityNameLookup();
  const maxOrderCount = Math.max(...cities.map((city) => city.orderCount));
  const cityColumn: Column<CityActivity> = {
    title: t('city'),
    flex: 2,
    renderCell: ({ cityId, orderCount }) => (
      <>
        <Text variant="label" weight="semibold">
          {getCityName(cityId)}
        </Text>
        <ProgressBar ratio={orderCount / maxOrderCount} />
      </>
    ),
  };
  return (
    <DataTable
      label={t('activity.byCity')}
      columns={[cityColumn, ...buildMetricColumns(t)]}
      rows={cities}
      getRowKey={({ cityId }) => cityId}
    />
  );
}
