import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonList } from '@/components/Skeleton';
import type { CustomerScreenProps } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { spacing } from '@/theme';
import { formatMonth } from '@/utils/dates';

import { OrderRow } from './OrderRow';
import { type HistoryItem, useOrderHistory } from './useOrderHistory';

function HistoryRow({ item }: { item: HistoryItem }) {
  const { t } = useTranslation('orders');
  if (item.kind === 'order') return <OrderRow order={item.order} isUpcoming={item.isUpcoming} />;
  return (
    <SectionTitle>
      {item.kind === 'monthHeader' ? formatMonth(item.date) : t('list.upcoming')}
    </SectionTitle>
  );
}

interface HistoryListProps {
  items: HistoryItem[];
  history: ReturnType<typeof useOrderHistory>;
}

function HistoryList({ items, history }: HistoryListProps) {
  const { t } = useTranslation(['orders', 'common']);
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { hasNextPage, hasNextPageFailed, fetchNextPage } = history;
  const isOutdated = history.error !== null && !hasNextPageFailed && !isOffline;
  const retryLabel = t('common:actions.retry');

  async function refreshList() {
    setIsRefreshing(true);
    await history.refetch();
    setIsRefreshing(false);
  }

  function renderFooter() {
    if (!hasNextPageFailed) return hasNextPage ? <SkeletonList rowCount={1} /> : null;
    return (
      <Notice
        message={t('list.incomplete')}
        action={{ label: retryLabel, onPress: fetchNextPage }}
      />
    );
  }

  return (
    <>
      {isOutdated && (
        <View style={styles.padded}>
          <Notice
            tone="warning"
            message={t('list.outdated')}
            action={{ label: retryLabel, onPress: refreshList }}
          />
        </View>
      )}
      <FlashList
        testID="order-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <HistoryRow item={item} />}
        // By default the list preserves its first row's position, which would hide a new order above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={2}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={styles.padded}
      />
    </>
  );
}

export function OrdersScreen({ navigation }: CustomerScreenProps<'Orders'>) {
  const { t } = useTranslation('orders');
  const history = useOrderHistory();
  const isEmpty = history.data?.length === 0;
  return (
    <Screen testID="orders" title={t('list.title')} isScrollable={!history.data || isEmpty}>
      <QueryState
        query={isEmpty && history.error ? { ...history, data: undefined } : history}
        skeleton={<SkeletonList rowCount={6} />}
      >
        {(items) =>
          isEmpty ? (
            <EmptyState
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('list.emptyAction'), onPress: () => navigation.popTo('Home') }}
            />
          ) : (
            <HistoryList items={items} history={history} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
