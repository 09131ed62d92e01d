import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DriverOrder, listDriverOrders } from '@/api/generated';
import {
  listDriverFiguresOptions,
  listDriverOrdersInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SCROLL_VIEW_TAB_INDEX } from '@/components/keyboardAccess';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { radius, spacing } from '@/theme';
import { formatRelativeDay } from '@/utils/dates';

import { useDriverNavigation } from '../navigation';
import { HistoryRow } from './HistoryRow';
import { WeekSummary } from './WeekSummary';

const SUMMARY_HEIGHT = 252;

/** Returns `orders` with the name of each day inserted before its first order. */
function insertDayHeadings(orders: DriverOrder[]): (DriverOrder | string)[] {
  const days = orders.map((order) => formatRelativeDay(order.endedAt ?? order.serviceAt));
  return orders.flatMap((order, index) => {
    const day = days[index];
    return day && day !== days[index - 1] ? [day, order] : [order];
  });
}

export function HistoryScreen() {
  const { t } = useTranslation('driver');
  const navigation = useDriverNavigation();
  const figuresQuery = useQuery({ ...listDriverFiguresOptions(), meta: { persist: true } });
  // Not persisted: a recent order holds contacts that the driver may keep for one hour only.
  const ordersQuery = useInfiniteQuery({
    queryKey: listDriverOrdersInfiniteQueryKey(),
    queryFn: async ({ pageParam, signal }) =>
      (await listDriverOrders({ query: { cursor: pageParam }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = ordersQuery;
  const orders = data?.pages.flatMap((page) => page.items);

  function renderHeader() {
    // When both requests fail, the list reports it.
    if (!figuresQuery.data && figuresQuery.error && !orders) return null;
    return (
      <QueryState
        query={figuresQuery}
        skeleton={<Skeleton height={SUMMARY_HEIGHT} radius={radius.card} />}
      >
        {(days) => <WeekSummary days={days} />}
      </QueryState>
    );
  }

  function retryQueries() {
    void figuresQuery.refetch();
    void (isFetchNextPageError ? fetchNextPage() : ordersQuery.refetch());
  }

  function renderFooter() {
    if (isFetchNextPageError || (error && !orders)) {
      return <ErrorState error={error} onRetry={retryQueries} />;
    }
    return (!orders || hasNextPage) && <SkeletonList rowCount={orders ? 1 : 4} />;
  }

  return (
    <Screen testID="driver-history" title={t('menu.history')} isScrollable={false}>
      {orders?.length === 0 ? (
        <EmptyState
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('backToMap'), onPress: () => navigation.popTo('DriverHome') }}
        />
      ) : (
        <FlashList
          testID="history-list"
          data={insertDayHeadings(orders ?? [])}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <View style={styles.heading}>
                <SectionTitle>{item}</SectionTitle>
              </View>
            ) : (
              <HistoryRow order={item} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={renderHeader()}
          ListFooterComponent={<View style={styles.heading}>{renderFooter()}</View>}
          onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
          tabIndex={SCROLL_VIEW_TAB_INDEX}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.sm },
});
