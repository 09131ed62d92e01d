import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Activity } from '@/api/generated';
import { getActivityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';

import { CityFilter } from '../../components/CityFilter';
import { PageLayout } from '../../components/PageLayout';
import type { AdminScreenProps } from '../navigation';
import { CityTable, DayTable } from './activityTables';
import { MetricCharts, MetricChartsSkeleton } from './MetricCharts';
import { ReceiptExportDialog } from './ReceiptExportDialog';

const MAX_DAY_COUNT = 90;
const DAY_COUNTS = [7, 30, MAX_DAY_COUNT];
const DEFAULT_DAY_COUNT = 30;
const VIEWS = ['charts', 'table'] as const;

export function ActivityScreen({ navigation, route }: AdminScreenProps<'Activity'>) {
  const { t } = useTranslation('admin');
  const [view, setView] = useState<(typeof VIEWS)[number]>('charts');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { cityId, days } = route.params ?? {};
  const dayCount = DAY_COUNTS.find((count) => count === Number(days)) ?? DEFAULT_DAY_COUNT;
  const query = useQuery({
    ...getActivityOptions({ query: { dayCount, cityId } }),
    placeholderData: keepPreviousData,
  });

  function renderActivity(activity: Activity) {
    if (activity.total.orderCount === 0) {
      const isFiltered = dayCount < MAX_DAY_COUNT || cityId !== undefined;
      const action = {
        label: t('activity.showAll', { dayCount: MAX_DAY_COUNT }),
        onPress: () => navigation.setParams({ days: String(MAX_DAY_COUNT), cityId: undefined }),
      };
      return (
        <EmptyState
          title={t('activity.emptyTitle')}
          message={isFiltered ? t('activity.emptyMessage') : undefined}
          action={isFiltered ? action : undefined}
        />
      );
    }
    return (
      <>
        {view === 'charts' ? (
          <MetricCharts activity={activity} />
        ) : (
          <DayTable days={activity.days} />
        )}
        <SectionTitle>{t('activity.byCity')}</SectionTitle>
        <CityTable cities={activity.cities} />
      </>
    );
  }

  return (
    <PageLayout
      title={t('pages.activity')}
      subtitle={t('activity.subtitle')}
      actions={
        <Button
          label={t('receipts.export')}
          icon="tray-arrow-down"
          variant="tonal"
          size="small"
          onPress={() => setIsExportOpen(true)}
        />
      }
      toolbar={
        <>
          <View style={styles.periods}>
            <SegmentedControl
              label={t('activity.period')}
              options={DAY_COUNTS.map((value) => ({
                value,
                label: t('activity.dayCount', { dayCount: value }),
              }))}
              value={dayCount}
              onChange={(value) => navigation.setParams({ days: String(value) })}
            />
          </View>
          <CityFilter cityId={cityId} onChange={(id) => navigation.setParams({ cityId: id })} />
          <View style={styles.views}>
            <SegmentedControl
              label={t('activity.view')}
              options={VIEWS.map((value) => ({ value, label: t(`activity.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </View>
        </>
      }
    >
      <QueryState query={query} skeleton={<MetricChartsSkeleton />}>
        {renderActivity}
      </QueryState>
      {isExportOpen && <ReceiptExportDialog onClose={() => setIsExportOpen(false)} />}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  periods: { width: 290 },
  views: { width: 232, marginLeft: 'auto' },
});
